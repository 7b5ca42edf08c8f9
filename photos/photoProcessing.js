// Turns a picked photo into a preview and into a stamp's two JPEGs. The image manipulator applies
// the EXIF orientation while decoding, so every size and crop here refers to the upright photo.
import { MAX_PHOTO_SIDE_PX, THUMBNAIL_SIDE_PX } from "../constants/limits";
import { decodeBase64, encodeBase64 } from "../utils/base64";
import { calculateCropPixels } from "../utils/cropGeometry";
import { removeJpegMetadata } from "./jpegMetadata";
import { compositeOnPaper, hasTransparentPixels } from "./transparency";

const JPEG_OPTIONS = { format: "jpeg", compress: 0.86 };
const PNG_OPTIONS = { format: "png" };
const CAMERA_MIME_TYPE_PATTERN = /^image\/(jpe?g|hei[cf])$/;
// The texture limit of older phones.
const MAX_PREVIEW_LONG_SIDE_PX = 4096;

function canBeTransparent(photo) {
  return !CAMERA_MIME_TYPE_PATTERN.test(photo.mimeType);
}

/** Renders `source` after `addSteps(context)`, and frees the bitmap once `readImage` is done. */
async function processImage({ imageManipulator }, source, addSteps, readImage) {
  const context = imageManipulator.manipulate(source);
  let image;
  try {
    addSteps(context);
    image = await context.renderAsync();
    return await readImage(image);
  } finally {
    image?.release();
    context.release();
  }
}

/** Never upscales. Android's bilinear filter aliases beyond a factor of 2, so this takes steps. */
function addDownscaleSteps(context, { width, height }, targetScale) {
  for (let scale = 1; scale > targetScale;) {
    scale = Math.max(scale / 2, targetScale);
    context.resize({
      width: Math.max(1, Math.round(width * scale)),
      height: Math.max(1, Math.round(height * scale))
    });
  }
}

// On a full disk Android leaves a truncated file without an error; `base64` is encoded in memory.
async function encodeImage({ photoStorage }, image, options) {
  const { uri, base64 } = await image.saveAsync({ ...options, base64: true });
  await photoStorage.deleteTemporaryFile(uri);
  return decodeBase64(base64);
}

function encodeThumbnail(services, image, options, widthPx = THUMBNAIL_SIDE_PX) {
  return processImage(
    services,
    image,
    (context) => addDownscaleSteps(context, image, widthPx / image.width),
    (thumbnail) => encodeImage(services, thumbnail, options)
  );
}

async function encodeJpegs(services, image) {
  return {
    photoBytes: removeJpegMetadata(await encodeImage(services, image, JPEG_OPTIONS)),
    thumbnailBytes: removeJpegMetadata(await encodeThumbnail(services, image, JPEG_OPTIONS))
  };
}

async function encodeJpegsOnPaper(services, image) {
  // Checking the thumbnail skips the full-size pass for opaque PNGs, such as screenshots.
  if (!hasTransparentPixels(await encodeThumbnail(services, image, PNG_OPTIONS))) {
    return encodeJpegs(services, image);
  }
  const bmpBytes = compositeOnPaper(await encodeImage(services, image, PNG_OPTIONS));
  return processImage(
    services,
    `data:image/bmp;base64,${encodeBase64(bmpBytes)}`,
    () => {},
    (opaqueImage) => encodeJpegs(services, opaqueImage)
  );
}

/**
 * Resolves to { uri, width, height }: a temporary downscaled copy, and the size of the original,
 * which is measured here because the picker's values ignore some orientations.
 */
export function createPhotoPreview(services, photo) {
  async function savePreview(original) {
    const { width, height } = original;
    const scale = Math.min(
      MAX_PHOTO_SIDE_PX / Math.min(width, height),
      MAX_PREVIEW_LONG_SIDE_PX / Math.max(width, height)
    );
    const { uri } = await processImage(
      services,
      original,
      (context) => addDownscaleSteps(context, original, scale),
      (preview) => preview.saveAsync(canBeTransparent(photo) ? PNG_OPTIONS : JPEG_OPTIONS)
    );
    return { uri, width, height };
  }
  return processImage(services, photo.uri, () => {}, savePreview);
}

/** Crops the original before resizing it. Resolves to { photoBytes, thumbnailBytes }. */
export function renderStampPhoto(services, photo, photoSize, crop) {
  const cropPixels = calculateCropPixels(crop, photoSize);
  const encodeSquare = canBeTransparent(photo) ? encodeJpegsOnPaper : encodeJpegs;
  return processImage(
    services,
    photo.uri,
    (context) => {
      context.crop(cropPixels);
      addDownscaleSteps(context, cropPixels, MAX_PHOTO_SIDE_PX / cropPixels.width);
    },
    (image) => encodeSquare(services, image)
  );
}

/** Resolves to the stored photo at `path` as JPEG bytes without metadata, at most `widthPx` wide. */
export async function renderScaledJpeg(services, path, widthPx) {
  const bytes = await processImage(
    services,
    services.photoStorage.resolveUri(path),
    () => {},
    (image) => encodeThumbnail(services, image, JPEG_OPTIONS, widthPx)
  );
  return removeJpegMetadata(bytes);
}
