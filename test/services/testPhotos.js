import { randomUUID } from "node:crypto";

const EMPTY_JPEG = Buffer.from([0xff, 0xd8, 0xff, 0xda, 0xff, 0xd9]);

function createTemporaryFile(photoStorage) {
  const uri = `file:///cache/${randomUUID()}.jpg`;
  photoStorage.temporaryFiles.set(uri, EMPTY_JPEG);
  return uri;
}

/** A picker whose user grants the camera permission and always picks a photo. */
export function createTestPhotoPicker(photoStorage) {
  return {
    requestCameraPermission: jest.fn(async () => true),
    pickPhoto: jest.fn(async () => ({
      uri: createTemporaryFile(photoStorage),
      mimeType: "image/jpeg"
    })),
    getPendingPhoto: jest.fn(async () => null)
  };
}

/**
 * expo-image-manipulator without pixels, for tests on fake timers: every file is 4000 × 3000, and
 * only the dimensions change.
 */
export function createTestImageManipulator(photoStorage) {
  function createImage({ width, height }) {
    const saveAsync = async () => ({
      uri: createTemporaryFile(photoStorage),
      width,
      height,
      base64: EMPTY_JPEG.toString("base64")
    });
    return { width, height, saveAsync, release() {} };
  }

  return {
    manipulate: jest.fn((source) => {
      let size = typeof source === "string" ? { width: 4000, height: 3000 } : source;
      const setSize = (nextSize) => {
        size = nextSize;
      };
      return {
        crop: setSize,
        resize: setSize,
        renderAsync: async () => createImage(size),
        release() {}
      };
    })
  };
}
