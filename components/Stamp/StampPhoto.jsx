import { Image } from "expo-image";
import { useEffect } from "react";
import { StyleSheet } from "react-native";
import { useServices } from "../../contexts/ServicesContext";
import { useSyncActions } from "../../contexts/SyncContext";
import MissingPhoto from "./MissingPhoto";
import PhotoPlaceholder from "./PhotoPlaceholder";

// Up to this size in points, the 400 px thumbnail is sharp on a 3x screen.
const MAX_THUMBNAIL_STAMP_SIZE = 160;

/** The photo of a stored stamp, from the smallest local file that is sharp at `size`. */
export default function StampPhoto({ stamp, size, onLoadEnd }) {
  const { photoStorage } = useServices();
  const { requestPhoto, reportUnreadablePhoto } = useSyncActions();
  const { id, photoLocalUri, thumbnailLocalUri, photoRemoteKey } = stamp;
  const isLarge = size > MAX_THUMBNAIL_STAMP_SIZE;
  const needsDownload = isLarge && photoLocalUri === null && photoRemoteKey !== null;

  useEffect(
    () => (needsDownload ? requestPhoto(id) : undefined),
    [id, needsDownload, requestPhoto]
  );

  const path = isLarge
    ? (photoLocalUri ?? thumbnailLocalUri)
    : (thumbnailLocalUri ?? photoLocalUri);
  if (!path) {
    return photoRemoteKey ? <PhotoPlaceholder /> : <MissingPhoto stamp={stamp} size={size} />;
  }
  const buildSource = (filePath) => ({ uri: photoStorage.resolveUri(filePath) });
  return (
    <Image
      accessibilityLabel=""
      source={buildSource(path)}
      // The thumbnail shows while the full photo is decoded.
      placeholder={isLarge && thumbnailLocalUri ? buildSource(thumbnailLocalUri) : null}
      placeholderContentFit="cover"
      recyclingKey={id}
      // A disk cache would keep copies of photos that the user has deleted.
      cachePolicy="memory"
      onError={() => reportUnreadablePhoto(id)}
      onLoadEnd={onLoadEnd}
      style={styles.photo}
    />
  );
}

const styles = StyleSheet.create({
  photo: { flex: 1 }
});
