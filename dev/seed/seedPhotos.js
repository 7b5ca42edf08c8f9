import { Asset } from "expo-asset";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { THUMBNAIL_SIDE_PX } from "../../constants/limits";
import { CROP_RECTS } from "./seedContent";

const SOURCE_SIDE_PX = 720;
const photoContext = require.context("../../assets/photos", false, /\.jpg$/);

async function renderJpeg(sourceUri, { x, y, w }, sidePx) {
  const cropSidePx = Math.floor(w * SOURCE_SIDE_PX);
  const originX = Math.floor(x * SOURCE_SIDE_PX);
  const originY = Math.floor(y * SOURCE_SIDE_PX);
  const context = ImageManipulator.manipulate(sourceUri);
  context.crop({ originX, originY, width: cropSidePx, height: cropSidePx });
  if (sidePx) {
    context.resize({ width: sidePx, height: sidePx });
  }
  const image = await context.renderAsync();
  return (await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.85 })).uri;
}

/** Writes one crop of a bundled photo, and its thumbnail, to `paths`. */
export async function storeSeedPhoto(photoStorage, { photoName, cropIndex }, paths) {
  const { localUri } = await Asset.fromModule(photoContext(`./${photoName}.jpg`)).downloadAsync();
  const cropRect = CROP_RECTS[cropIndex];
  await photoStorage.importFile(await renderJpeg(localUri, cropRect), paths.photoLocalUri);
  const thumbnailUri = await renderJpeg(localUri, cropRect, THUMBNAIL_SIDE_PX);
  await photoStorage.importFile(thumbnailUri, paths.thumbnailLocalUri);
}
