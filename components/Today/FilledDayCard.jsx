import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useStampViewer } from "../../contexts/StampViewerContext";
import { useTheme } from "../../hooks/useTheme";
import { formatStampNumber } from "../../utils/stampLabels";
import Touchable from "../common/Touchable";
import StampFace from "../Stamp/StampFace";
import FeaturedStamp from "./FeaturedStamp";
import TodayCard from "./TodayCard";

const THUMBNAIL_SIZE = 40;

/** Shows one of today's `stamps`: the one that the user chose or has just saved, else the latest. */
export default function FilledDayCard({ stamps, savedStampId, stampSize }) {
  const { colors } = useTheme();
  const { openStamps } = useStampViewer();
  const [chosenStampId, setChosenStampId] = useState(null);
  const stamp = stamps.find(({ id }) => id === (chosenStampId ?? savedStampId)) ?? stamps.at(-1);

  function openViewer(faceRef) {
    const otherIds = stamps.map(({ id }) => id).filter((id) => id !== stamp.id);
    openStamps([stamp.id, ...otherIds], faceRef);
  }

  return (
    <TodayCard
      title={stamp.caption || "Today’s stamp"}
      detail={[formatStampNumber(stamp), stamp.albumName].filter(Boolean).join(" · ")}
      stamp={
        <FeaturedStamp
          key={stamp.id}
          stamp={stamp}
          size={stampSize}
          isNew={chosenStampId === null && stamp.id === savedStampId}
          onPress={openViewer}
        />
      }
    >
      {stamps.length > 1 && (
        <View role="radiogroup" aria-label="Today’s stamps" style={styles.thumbnails}>
          {stamps.map((option, index) => (
            <Touchable
              key={option.id}
              role="radio"
              aria-label={`Stamp ${index + 1} of ${stamps.length}`}
              aria-checked={option === stamp}
              onPress={() => setChosenStampId(option.id)}
              style={[styles.thumbnail, option === stamp && { borderColor: colors.primary }]}
            >
              <StampFace stamp={option} size={THUMBNAIL_SIZE} hasPostmark={false} />
            </Touchable>
          ))}
        </View>
      )}
    </TodayCard>
  );
}

const styles = StyleSheet.create({
  thumbnails: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    gap: 2,
    marginTop: 12,
    marginBottom: -6,
    marginHorizontal: 16
  },
  thumbnail: { padding: 3, borderWidth: 2, borderColor: "transparent", borderRadius: 9 }
});
