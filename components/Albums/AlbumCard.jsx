import { router } from "expo-router";
import EllipsisIcon from "lucide-react-native/icons/ellipsis";
import { StyleSheet, View } from "react-native";
import { MIN_TARGET_SIZE } from "../../constants/theme";
import { formatCount } from "../../utils/text";
import AppText from "../common/AppText";
import IconAction from "../common/IconAction";
import Touchable from "../common/Touchable";
import AlbumCover from "./AlbumCover";

export default function AlbumCard({ album, width, onShowMenu }) {
  const countText = formatCount(album.stampCount, "stamp");
  return (
    <View style={[styles.card, { width }]}>
      <Touchable
        aria-label={`${album.name}, ${countText}`}
        onPress={() => router.navigate(`/albums/${album.id}`)}
      >
        <AlbumCover albumId={album.id} size={width} />
        <View style={styles.text}>
          <AppText variant="heading" numberOfLines={2} style={styles.name}>
            {album.name}
          </AppText>
          <AppText variant="label" color="textMuted">
            {countText}
          </AppText>
        </View>
      </Touchable>
      <View style={[styles.menu, { top: width }]}>
        <IconAction
          icon={EllipsisIcon}
          label={`Options for ${album.name}`}
          color="textMuted"
          onPress={() => onShowMenu(album)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { alignSelf: "center", marginBottom: 22 },
  text: { gap: 2, paddingTop: 10, paddingLeft: 8, paddingRight: MIN_TARGET_SIZE - 4 },
  name: { fontSize: 17, lineHeight: 22 },
  menu: { position: "absolute", right: 0 }
});
