// JPEG has no alpha channel: Android encodes transparent pixels as black, and the image manipulator
// cannot fill a background on a phone. So the pixels are composited here. The input is the
// non-interlaced PNG that a platform encoder wrote, never the user's own file.
import { unzlibSync } from "fflate";
import { PAPER_COLORS } from "../constants/theme";

const PNG_SIGNATURE_LENGTH = 8;
const IDAT_CHUNK_TYPE = 0x49444154;
// By PNG color type: grayscale with alpha, and RGB with alpha.
const ALPHA_CHANNEL_COUNTS = { 4: 2, 6: 4 };
const BMP_HEADER_LENGTH = 54;
const PAPER_RGB = [1, 3, 5].map((index) =>
  parseInt(PAPER_COLORS.stamp.slice(index, index + 2), 16)
);

function inflateImageData(pngBytes, view) {
  const compressedBytes = new Uint8Array(pngBytes.length);
  let compressedLength = 0;
  for (let offset = PNG_SIGNATURE_LENGTH; offset < pngBytes.length;) {
    const dataLength = view.getUint32(offset);
    if (view.getUint32(offset + 4) === IDAT_CHUNK_TYPE) {
      compressedBytes.set(pngBytes.subarray(offset + 8, offset + 8 + dataLength), compressedLength);
      compressedLength += dataLength;
    }
    offset += dataLength + 12;
  }
  return unzlibSync(compressedBytes.subarray(0, compressedLength));
}

function predictPaeth(left, above, aboveLeft) {
  const leftError = Math.abs(above - aboveLeft);
  const aboveError = Math.abs(left - aboveLeft);
  const aboveLeftError = Math.abs(left + above - 2 * aboveLeft);
  if (leftError <= aboveError && leftError <= aboveLeftError) {
    return left;
  }
  return aboveError <= aboveLeftError ? above : aboveLeft;
}

// By PNG filter type.
const PREDICTORS = [
  () => 0,
  (left) => left,
  (_left, above) => above,
  (left, above) => (left + above) >> 1,
  predictPaeth
];

/** Returns the unfiltered rows and their layout, or null if the PNG has no alpha channel. */
function decodeAlphaPng(pngBytes) {
  const view = new DataView(pngBytes.buffer, pngBytes.byteOffset, pngBytes.length);
  const channelCount = ALPHA_CHANNEL_COUNTS[pngBytes[25]];
  if (!channelCount) {
    return null;
  }
  const width = view.getUint32(16);
  const channelLength = pngBytes[24] / 8;
  const pixelLength = channelCount * channelLength;
  const rowLength = width * pixelLength;
  const imageData = inflateImageData(pngBytes, view);
  const rows = [];
  let previousRow = new Uint8Array(rowLength);
  for (let offset = 0; offset < imageData.length; offset += rowLength + 1) {
    const predictByte = PREDICTORS[imageData[offset]];
    const row = imageData.subarray(offset + 1, offset + 1 + rowLength);
    for (let index = 0; index < rowLength; index += 1) {
      const leftIndex = index - pixelLength;
      row[index] +=
        leftIndex < 0
          ? predictByte(0, previousRow[index], 0)
          : predictByte(row[leftIndex], previousRow[index], previousRow[leftIndex]);
    }
    rows.push(row);
    previousRow = row;
  }
  return {
    rows,
    width,
    pixelLength,
    // A 16-bit channel is read by its high byte, and grayscale has one channel for all three colors.
    colorStride: channelCount === 4 ? channelLength : 0,
    alphaOffset: pixelLength - channelLength
  };
}

export function hasTransparentPixels(pngBytes) {
  const image = decodeAlphaPng(pngBytes);
  const isRowTransparent = (row) => {
    for (let index = image.alphaOffset; index < row.length; index += image.pixelLength) {
      if (row[index] < 255) {
        return true;
      }
    }
    return false;
  };
  return image !== null && image.rows.some(isRowTransparent);
}

function createBmp(width, height, rowLength) {
  const bytes = new Uint8Array(BMP_HEADER_LENGTH + rowLength * height);
  const header = new DataView(bytes.buffer);
  header.setUint16(0, 0x424d); // "BM"
  header.setUint32(2, bytes.length, true);
  header.setUint32(10, BMP_HEADER_LENGTH, true); // Offset of the pixels
  header.setUint32(14, 40, true); // Length of the info header
  header.setInt32(18, width, true);
  header.setInt32(22, height, true);
  header.setUint16(26, 1, true); // Plane count
  header.setUint16(28, 24, true); // Bits per pixel
  return bytes;
}

/** Composites a PNG with alpha over stamp paper. Returns a BMP, which needs no compression. */
export function compositeOnPaper(pngBytes) {
  const { rows, width, pixelLength, colorStride, alphaOffset } = decodeAlphaPng(pngBytes);
  // BMP stores rows bottom-up, padded to 4 bytes, with each pixel as blue, green, red.
  const bmpRowLength = Math.ceil((width * 3) / 4) * 4;
  const bmpBytes = createBmp(width, rows.length, bmpRowLength);
  rows.reverse().forEach((row, rowIndex) => {
    let bmpOffset = BMP_HEADER_LENGTH + rowIndex * bmpRowLength;
    for (let offset = 0; offset < row.length; offset += pixelLength) {
      const opacity = row[offset + alphaOffset] / 255;
      for (let channel = 2; channel >= 0; channel -= 1) {
        const color = row[offset + channel * colorStride];
        bmpBytes[bmpOffset] = color * opacity + PAPER_RGB[channel] * (1 - opacity) + 0.5;
        bmpOffset += 1;
      }
    }
  });
  return bmpBytes;
}
