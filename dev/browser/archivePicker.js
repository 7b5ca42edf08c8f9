import { archivePicker as devicePicker } from "../../services/archivePicker";

/** The document picker works in a browser, where it returns an object URL. */
export const archivePicker = {
  ...devicePicker,
  async openArchive(uri) {
    const blob = await (await fetch(uri)).blob();
    return {
      size: blob.size,
      readBytes: async (offset, length) =>
        new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
      close: () => URL.revokeObjectURL(uri)
    };
  }
};
