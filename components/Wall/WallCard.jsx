import { StyleSheet, View } from "react-native";
import { GUTTERS, MIN_TARGET_SIZE, RADII, SHADOWS } from "../../constants/theme";
import { listWallItems } from "../../db/walls";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useTheme } from "../../hooks/useTheme";
import { formatCount } from "../../utils/text";
import AppText from "../common/AppText";
import Touchable from "../common/Touchable";
import GalleryMenuButton from "../Gallery/GalleryMenuButton";
import WallPreview from "./WallPreview";

export const MIN_WALL_CARD_WIDTH = 300;

/** A preview of a wall, with its name. `detail` replaces the stamp count. */
export default function WallCard({ record: { id, name }, width, detail, onPress, onMenuPress }) {
  const { colors } = useTheme();
  const items = useLiveQuery(listWallItems, id);
  const detailText = detail ?? (items ? formatCount(items.length, "stamp") : " ");
  return (
    <View style={[styles.card, { backgroundColor: colors.surface }]}>
      <Touchable aria-label={`${name}, ${detailText}`} onPress={onPress} style={styles.button}>
        <WallPreview items={items} width={width} />
        <View style={styles.footer}>
          <AppText variant="heading" style={styles.name}>
            {name}
          </AppText>
          <AppText
            variant="detail"
            color="textMuted"
            style={onMenuPress && styles.detailBesideMenu}
          >
            {detailText}
          </AppText>
        </View>
      </Touchable>
      {onMenuPress && <GalleryMenuButton name={name} onPress={onMenuPress} style={styles.menu} />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, borderRadius: RADII.card, boxShadow: SHADOWS.card },
  button: { flexGrow: 1, overflow: "hidden", borderRadius: RADII.card },
  footer: {
    flexGrow: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: 12,
    paddingHorizontal: GUTTERS.card,
    paddingVertical: 14
  },
  detailBesideMenu: { marginRight: MIN_TARGET_SIZE - 8 },
  name: { maxWidth: "100%" },
  menu: { right: 10, bottom: 4 }
});
