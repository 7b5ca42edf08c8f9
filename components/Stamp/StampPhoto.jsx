import { Image } from "expo-image";
import { StyleSheet } from "react-native";
import { useServices } from "../../contexts/ServicesContext";
import PhotoPlaceholder from "./PhotoPlaceholder";

// Up to this size in points, the 400 px thumbnail is sharp on a 3x screen.
const MAX_THUMBNAIL_STAMP_SIZE = 160;

/** The photo of a stored stamp, from the smallest local file that is sharp at `size`. */
export default function StampPhoto({ stamp, size, onLoadEnd }) {
  const { photoStorage } = useServices();
  const path =
    size > MAX_THUMBNAIL_STAMP_SIZE
      ? (stamp.photoLocalUri ?? stamp.thumbnailLocalUri)
      : (stamp.thumbnailLocalUri ?? stamp.photoLocalUri);
  if (!path) {
    return <PhotoPlaceholder />;
  }
  return (
    <Image
      accessibilityLabel=""
      source={{ uri: photoStorage.resolveUri(path) }}
      recyclingKey={stamp.id}
      // A disk cache would keep copies of photos that the user has deleted.
      cachePolicy="memory"
      onLoadEnd={onLoadEnd}
      style={styles.photo}
    />
  );
}

const styles = StyleSheet.create({
  photo: { flex: 1 }
});
