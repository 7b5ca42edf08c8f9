import PinIcon from "lucide-react-native/icons/pin";
import { StyleSheet, View } from "react-native";
import { PAPER_COLORS, RADII, SHADOWS } from "../../constants/theme";
import { listWallItems } from "../../db/walls";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useTheme } from "../../hooks/useTheme";
import { formatCount } from "../../utils/text";
import WallPicture from "../Canvas/WallPicture";
import AppText from "../common/AppText";
import Touchable from "../common/Touchable";
import GalleryMenuButton from "../Gallery/GalleryMenuButton";

const CARD_PADDING = 6;

/** A live miniature of a wall, with its name. `detail` replaces the stamp count. */
export default function WallCard({ record: { id, name }, width, detail, onPress, onMenuPress }) {
  const { colors } = useTheme();
  const items = useLiveQuery(listWallItems, id);
  const detailText = detail ?? (items ? formatCount(items.length, "stamp") : " ");
  return (
    <View style={[styles.card, { backgroundColor: colors.surface }]}>
      <Touchable aria-label={`${name}, ${detailText}`} onPress={onPress} style={styles.button}>
        <View style={styles.miniature}>
          <WallPicture
            items={items ?? []}
            width={width - 2 * CARD_PADDING}
            style={styles.picture}
          />
          {items?.length === 0 && (
            <PinIcon
              size={32}
              strokeWidth={1.5}
              color={PAPER_COLORS.inkMuted}
              style={styles.icon}
            />
          )}
        </View>
        <AppText variant="heading" numberOfLines={2} style={styles.name}>
          {name}
        </AppText>
        <AppText
          variant="detail"
          color="textMuted"
          style={[styles.detail, onMenuPress && styles.detailBesideMenu]}
        >
          {detailText}
        </AppText>
      </Touchable>
      {onMenuPress && <GalleryMenuButton name={name} onPress={onMenuPress} />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, borderRadius: RADII.input + CARD_PADDING, boxShadow: SHADOWS.card },
  button: { flexGrow: 1, padding: CARD_PADDING },
  miniature: { alignItems: "center", justifyContent: "center" },
  icon: { position: "absolute" },
  picture: { borderRadius: RADII.input },
  name: { flexGrow: 1, marginTop: 10, marginHorizontal: 10, fontSize: 17, lineHeight: 22 },
  detail: { marginHorizontal: 10, marginTop: 2, marginBottom: 6 },
  detailBesideMenu: { marginRight: 36 }
});
