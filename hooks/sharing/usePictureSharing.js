import {
  buildPagePicture,
  buildStampPicture,
  buildWallPicture
} from "../../components/Sharing/pictureBuilders";
import { useDatabase } from "../../contexts/DatabaseContext";
import { useFileSharing } from "../../contexts/FileSharingContext";
import { useServices } from "../../contexts/ServicesContext";
import { buildFileName } from "../../utils/fileNames";

const MIME_TYPES = { png: "image/png", jpg: "image/jpeg" };

/** Returns `shareStamp(stampId)`, `shareWall(wallId)` and `sharePage(scrapbookId, pageId)`. */
export function usePictureSharing() {
  const database = useDatabase();
  const { photoStorage } = useServices();
  const prepareAndShareFile = useFileSharing();

  function sharePicture(buildPicture, ...ids) {
    return prepareAndShareFile("picture", async ({ capturePicture }) => {
      const picture = await buildPicture(database, photoStorage, ...ids);
      return (
        picture && {
          uri: await capturePicture(picture),
          fileName: buildFileName(picture.title, picture.format),
          mimeType: MIME_TYPES[picture.format]
        }
      );
    });
  }

  return {
    shareStamp: (stampId) => sharePicture(buildStampPicture, stampId),
    shareWall: (wallId) => sharePicture(buildWallPicture, wallId),
    sharePage: (scrapbookId, pageId) => sharePicture(buildPagePicture, scrapbookId, pageId)
  };
}
