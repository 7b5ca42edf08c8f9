import { StyleSheet, useWindowDimensions, View } from "react-native";
import dogsPhoto from "../../assets/photos/dogs.jpg";
import figPhoto from "../../assets/photos/fig.jpg";
import mountainsPhoto from "../../assets/photos/mountains.jpg";
import { GUTTERS, RADII } from "../../constants/theme";
import { useContentWidth } from "../../hooks/useContentWidth";
import { useTheme } from "../../hooks/useTheme";
import StampCollage from "../Stamp/StampCollage";

const LAYOUT = {
  width: 350,
  height: 186,
  stamps: [
    { photo: mountainsPhoto, x: 86, y: 102, size: 108, rotationDeg: -10 },
    { photo: figPhoto, x: 264, y: 102, size: 108, rotationDeg: 10 },
    { photo: dogsPhoto, x: 175, y: 92, size: 140, rotationDeg: 0 }
  ]
};
// The height that the Paywall needs for its header, text, both plans and its button.
const RESERVED_HEIGHT = 640;
const MIN_CARD_HEIGHT = 90;

/** Takes the height that the Paywall can spare, and is absent on a short screen. */
export default function MembershipCollage() {
  const { colors } = useTheme();
  const contentWidth = useContentWidth();
  const maxHeight = useWindowDimensions().height - RESERVED_HEIGHT;
  if (maxHeight < MIN_CARD_HEIGHT) {
    return null;
  }
  return (
    <View style={[styles.card, { backgroundColor: colors.sheet }]}>
      <StampCollage
        layout={LAYOUT}
        maxWidth={contentWidth - 2 * GUTTERS.card}
        maxHeight={maxHeight}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: "center",
    marginBottom: 20,
    marginHorizontal: GUTTERS.card,
    borderRadius: RADII.card
  }
});
