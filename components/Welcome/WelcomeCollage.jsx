import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import dandelionPhoto from "../../assets/photos/dandelion.jpg";
import dogsPhoto from "../../assets/photos/dogs.jpg";
import figPhoto from "../../assets/photos/fig.jpg";
import mountainsPhoto from "../../assets/photos/mountains.jpg";
import sunsetPhoto from "../../assets/photos/sunset.jpg";
import { RADII } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";
import { useToday } from "../../hooks/useToday";
import StampCollage from "../Stamp/StampCollage";

function buildLayout(dayDate) {
  const postmark = { dayDate, city: "Lisbon" };
  return {
    width: 390,
    height: 410,
    stamps: [
      { photo: mountainsPhoto, x: 92, y: 104, size: 148, rotationDeg: -11 },
      { photo: figPhoto, x: 303, y: 90, size: 138, rotationDeg: 9 },
      { photo: dandelionPhoto, x: 80, y: 316, size: 118, rotationDeg: 8 },
      { photo: sunsetPhoto, x: 311, y: 312, size: 122, rotationDeg: -7 },
      { photo: dogsPhoto, x: 194, y: 204, size: 204, rotationDeg: -3, postmark }
    ]
  };
}

/** The rose band of Welcome. It takes the height that the text below it leaves. */
export default function WelcomeCollage() {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const today = useToday();
  const [area, setArea] = useState(null);
  return (
    <View style={[styles.band, { backgroundColor: colors.header }]}>
      <View
        onLayout={({ nativeEvent }) => setArea(nativeEvent.layout)}
        style={[styles.area, { top: insets.top + 6 }]}
      >
        {area && (
          <StampCollage layout={buildLayout(today)} maxWidth={area.width} maxHeight={area.height} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  band: {
    flexGrow: 1,
    minHeight: 190,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card
  },
  area: {
    position: "absolute",
    right: 0,
    bottom: 10,
    left: 0,
    alignItems: "center",
    justifyContent: "center"
  }
});
