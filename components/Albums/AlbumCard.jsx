import { router } from "expo-router";
import { StyleSheet, View } from "react-native";
import { MIN_TARGET_SIZE } from "../../constants/theme";
import { formatCount } from "../../utils/text";
import AppText from "../common/AppText";
import Touchable from "../common/Touchable";
import GalleryMenuButton from "../Gallery/GalleryMenuButton";
import AlbumCover from "./AlbumCover";

export default function AlbumCard({ album, width, onShowMenu }) {
  const countText = formatCount(album.stampCount, "stamp");
  return (
    <View>
      <Touchable
        aria-label={`${album.name}, ${countText}`}
        onPress={() => router.navigate(`/albums/${album.id}`)}
      >
        <AlbumCover albumId={album.id} size={width} />
        <View style={styles.text}>
          <AppText variant="heading" style={styles.name}>
            {album.name}
          </AppText>
          <AppText variant="label" color="textMuted" style={styles.count}>
            {countText}
          </AppText>
        </View>
      </Touchable>
      <GalleryMenuButton name={album.name} onPress={onShowMenu} />
    </View>
  );
}

const styles = StyleSheet.create({
  text: { gap: 2, paddingTop: 10, paddingBottom: 12, paddingHorizontal: 8 },
  name: { fontSize: 17, lineHeight: 22 },
  count: { marginRight: MIN_TARGET_SIZE - 12 }
});
