import { millisecondsInDay } from "date-fns/constants";
import { useCallback, useEffect, useRef, useState } from "react";
import { useAppLock } from "../../contexts/AppLockContext";
import { FileSharingContext } from "../../contexts/FileSharingContext";
import { useServices } from "../../contexts/ServicesContext";
import { useToast } from "../../contexts/ToastContext";
import { PhotoNotDownloadedError } from "../../print/localPhotos";
import CoveredContent from "../common/CoveredContent";
import OffscreenPicture from "./OffscreenPicture";
import PreparationOverlay from "./PreparationOverlay";

function describeFailure(error, noun) {
  if (error instanceof PhotoNotDownloadedError) {
    return "A photo hasn’t reached this phone yet. Stay online for a moment, then try again.";
  }
  console.warn(`Sharing a ${noun} failed:`, error);
  return `We couldn’t make that ${noun}. Check your phone’s free space and try again.`;
}

/** Prepares one picture or PDF at a time, over whichever screen asked for it. */
export default function FileSharingHost({ children }) {
  const { clock, photoStorage, sharing } = useServices();
  const { runWithoutLocking } = useAppLock();
  const showToast = useToast();
  const controllerRef = useRef(null);
  const [task, setTask] = useState(null);

  // Android's shared files outlive the share sheet; see `releaseFile`. Sign-out deletes them all.
  useEffect(() => {
    const deleteFilesBefore = (instant) => sharing.deleteFilesBefore(instant).catch(console.warn);
    deleteFilesBefore(clock.now() - millisecondsInDay);
    return () => {
      controllerRef.current?.abort();
      deleteFilesBefore(Infinity);
    };
  }, [clock, sharing]);

  const prepareAndShareFile = useCallback(
    async (noun, createFile) => {
      if (controllerRef.current?.signal.aborted === false) {
        return;
      }
      const controller = new AbortController();
      const { signal } = controller;
      controllerRef.current = controller;
      signal.addEventListener("abort", () => setTask(null));
      setTask({ noun });

      function capturePicture(picture) {
        return new Promise((onCaptured, onError) => {
          if (!signal.aborted) {
            setTask({ noun, picture: { ...picture, onCaptured, onError } });
          }
        });
      }

      try {
        const file = await createFile({ signal, capturePicture });
        if (file === null) {
          showToast("There’s nothing here yet. Add a stamp first.");
        } else if (signal.aborted) {
          await photoStorage.deleteTemporaryFile(file.uri);
        } else {
          setTask(null);
          const uri = await sharing.importFile(file.uri, file.fileName);
          await runWithoutLocking(() => sharing.shareFile(uri, file.mimeType)).finally(() =>
            sharing.releaseFile(uri)
          );
        }
      } catch (error) {
        if (!signal.aborted) {
          showToast(describeFailure(error, noun));
        }
      }
      controller.abort();
    },
    [photoStorage, runWithoutLocking, sharing, showToast]
  );

  return (
    <FileSharingContext value={prepareAndShareFile}>
      {task?.picture && <OffscreenPicture {...task.picture} />}
      <CoveredContent isCovered={task !== null}>{children}</CoveredContent>
      {task && (
        <PreparationOverlay
          label={`Making your ${task.noun}…`}
          onCancel={() => controllerRef.current.abort()}
        />
      )}
    </FileSharingContext>
  );
}
