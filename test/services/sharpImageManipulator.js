import { randomUUID } from "node:crypto";
import sharp from "sharp";

async function renderPixels(pipeline) {
  const { data, info } = await pipeline.raw().toBuffer({ resolveWithObject: true });
  return { data, raw: { width: info.width, height: info.height, channels: info.channels } };
}

// sharp has no BMP decoder.
function openBmp(bytes) {
  const [width, height] = [bytes.readInt32LE(18), bytes.readInt32LE(22)];
  const pixels = bytes.subarray(bytes.readUInt32LE(10));
  const rowLength = pixels.length / height;
  const rows = Array.from({ length: height }, (_, y) =>
    pixels.subarray(y * rowLength, y * rowLength + width * 3)
  );
  // Reversing the bytes turns BGR into RGB and the rows top-down, and mirrors each row.
  return sharp(Buffer.concat(rows).reverse(), { raw: { width, height, channels: 3 } }).flop();
}

/**
 * expo-image-manipulator on real pixels, with the worst traits of both platforms: as on Android,
 * transparency turns black in a JPEG; as on iOS, a JPEG gets an EXIF segment.
 */
export function createSharpImageManipulator({ temporaryFiles }) {
  function openSource(source) {
    if (typeof source !== "string") {
      return sharp(source.data, { raw: source.raw });
    }
    return source.startsWith("data:image/bmp;base64,")
      ? openBmp(Buffer.from(source.split(",")[1], "base64"))
      : sharp(temporaryFiles.get(source)).autoOrient();
  }

  function createImage(pixels) {
    async function saveAsync({ format }) {
      const image = openSource(pixels);
      const encoder =
        format === "png"
          ? image.png({ adaptiveFiltering: true })
          : image
              .flatten({ background: "black" })
              .withExif({ IFD0: { Software: "encoder" } })
              .jpeg();
      const bytes = await encoder.toBuffer();
      const uri = `file:///cache/${randomUUID()}.${format}`;
      temporaryFiles.set(uri, bytes);
      return { uri, base64: bytes.toString("base64") };
    }
    return {
      ...pixels,
      width: pixels.raw.width,
      height: pixels.raw.height,
      saveAsync,
      release() {}
    };
  }

  return {
    manipulate(source) {
      let task = renderPixels(openSource(source));
      function addStep(transformImage) {
        task = task.then((pixels) => renderPixels(transformImage(openSource(pixels))));
      }
      return {
        crop: ({ originX: left, originY: top, width, height }) =>
          addStep((image) => image.extract({ left, top, width, height })),
        resize: (size) => addStep((image) => image.resize({ ...size, fit: "fill" })),
        renderAsync: () => task.then(createImage),
        release() {}
      };
    }
  };
}
