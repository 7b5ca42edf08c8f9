import { StyleSheet, View } from "react-native";
import { getCoverStamp } from "../../db/scrapbooks";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { formatCount } from "../../utils/text";
import AppText from "../common/AppText";
import Touchable from "../common/Touchable";
import GalleryMenuButton from "../Gallery/GalleryMenuButton";
import BookCover from "./BookCover";

export default function ScrapbookCard({
  record: { id, title, pageCount },
  width,
  onPress,
  onMenuPress
}) {
  const stamp = useLiveQuery(getCoverStamp, id);
  const detail = formatCount(pageCount, "page");
  return (
    <View>
      <Touchable aria-label={`${title}, ${detail}`} onPress={onPress}>
        <BookCover id={id} title={title} stamp={stamp} width={width} />
        <AppText variant="detail" color="textMuted" style={styles.detail}>
          {detail}
        </AppText>
      </Touchable>
      <GalleryMenuButton name={title} onPress={onMenuPress} />
    </View>
  );
}

const styles = StyleSheet.create({
  detail: { marginVertical: 12, marginLeft: 6, marginRight: 44 }
});
