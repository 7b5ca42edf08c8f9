import { useCallback, useEffect, useRef, useState } from "react";
import { useDatabase } from "../../contexts/DatabaseContext";
import { useServices } from "../../contexts/ServicesContext";
import { createStamp } from "../../db/stamps";
import { createPhotoPreview, renderStampPhoto } from "../../photos/photoProcessing";
import { calculateCropRect, INITIAL_CROP } from "../../utils/cropGeometry";

const PRERENDER_DELAY_MS = 400;

/** Loads the preview of `photo`, and deletes both temporary files when the editor closes. */
function usePhotoPreview(photo) {
  const services = useServices();
  const [state, setState] = useState({ preview: null, hasFailed: false });

  useEffect(() => {
    const loading = createPhotoPreview(services, photo).catch(() => null);
    loading.then((preview) => setState({ preview, hasFailed: preview === null }));
    return () => {
      loading.then((preview) => {
        const uris = preview ? [photo.uri, preview.uri] : [photo.uri];
        return Promise.allSettled(uris.map(services.photoStorage.deleteTemporaryFile));
      });
    };
  }, [services, photo]);

  return state;
}

/**
 * Holds the crop of a picked `photo`. `saveStamp(fields)` stores the stamp and resolves to its id;
 * if it rejects, nothing was stored and it can be called again.
 */
export function usePhotoDraft(photo) {
  const services = useServices();
  const database = useDatabase();
  const { preview, hasFailed } = usePhotoPreview(photo);
  const [crop, setCrop] = useState(INITIAL_CROP);
  const lastRenderRef = useRef(null);

  // Renders run one at a time, because each holds the full-size bitmap in memory.
  const renderCrop = useCallback(() => {
    const lastRender = lastRenderRef.current;
    if (lastRender?.crop === crop) {
      return lastRender.result;
    }
    const render = { crop };
    render.result = Promise.allSettled([lastRender?.result]).then(() =>
      lastRenderRef.current === render ? renderStampPhoto(services, photo, preview, crop) : null
    );
    render.result.catch(() => {
      render.crop = null;
    });
    lastRenderRef.current = render;
    return render.result;
  }, [services, photo, preview, crop]);

  // Rendering while the user writes the caption leaves Save only the file writes.
  useEffect(() => {
    const timeout = preview && setTimeout(renderCrop, PRERENDER_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [preview, renderCrop]);

  async function saveStamp(fields) {
    const { photoStorage } = services;
    const { photoBytes, thumbnailBytes } = await renderCrop();
    let writtenPaths = [];
    async function storeFiles({ photoLocalUri, thumbnailLocalUri }) {
      writtenPaths = [photoLocalUri, thumbnailLocalUri];
      await photoStorage.writeBytes(photoLocalUri, photoBytes);
      await photoStorage.writeBytes(thumbnailLocalUri, thumbnailBytes);
    }
    const cropRect = calculateCropRect(crop, preview);
    try {
      return await createStamp(database, { ...fields, cropRect }, storeFiles);
    } catch (error) {
      await Promise.allSettled(writtenPaths.map((path) => photoStorage.deleteFile(path)));
      throw error;
    }
  }

  return { preview, hasFailed, crop, setCrop, saveStamp };
}
