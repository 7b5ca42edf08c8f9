// Each builder resolves to a `title` and the props of an OffscreenPicture, or to null if its
// subject is empty.
import { listPageElements } from "../../db/pages";
import { getScrapbook } from "../../db/scrapbooks";
import { getSignatureStrokes } from "../../db/signature";
import { getStamp } from "../../db/stampQueries";
import { getWall } from "../../db/walls";
import { getLargestPhotoPath, resolveLocalPhoto } from "../../print/localPhotos";
import PagePicture from "../Canvas/PagePicture";
import WallPicture from "../Canvas/WallPicture";
import StampPicture, { STAMP_PICTURE_WIDTH_PX } from "./StampPicture";

const CANVAS_WIDTH_PX = 1800;
// A JPEG has no transparency, so a canvas fills its corners.
const SQUARE_CORNERS = {
  borderTopLeftRadius: 0,
  borderTopRightRadius: 0,
  borderBottomLeftRadius: 0,
  borderBottomRightRadius: 0
};

export async function buildStampPicture(database, photoStorage, stampId) {
  const stamp = await resolveLocalPhoto(photoStorage, await getStamp(database, stampId), true);
  return {
    title: `Stamp ${stamp.dayDate}`,
    format: "png",
    widthPx: STAMP_PICTURE_WIDTH_PX,
    photoIds: getLargestPhotoPath(stamp) ? [stamp.id] : [],
    renderPicture: (width, onPhotoLoadEnd) => (
      <StampPicture stamp={stamp} width={width} onPhotoLoadEnd={onPhotoLoadEnd} />
    )
  };
}

async function buildCanvasPicture(photoStorage, title, storedElements, renderCanvas) {
  if (storedElements.length === 0) {
    return null;
  }
  const elements = await Promise.all(
    storedElements.map(async (element) => ({
      ...element,
      stamp: element.stamp && (await resolveLocalPhoto(photoStorage, element.stamp))
    }))
  );
  const photoElements = elements.filter(({ stamp }) => stamp && getLargestPhotoPath(stamp));
  return {
    title,
    format: "jpg",
    widthPx: CANVAS_WIDTH_PX,
    photoIds: photoElements.map(({ id }) => id),
    renderPicture: (width, onPhotoLoadEnd) =>
      renderCanvas(elements, { width, onPhotoLoadEnd, style: SQUARE_CORNERS })
  };
}

export async function buildWallPicture(database, photoStorage, wallId) {
  const wall = await getWall(database, wallId);
  return buildCanvasPicture(photoStorage, wall.name, wall.items, (items, props) => (
    <WallPicture items={items} {...props} />
  ));
}

export async function buildPagePicture(database, photoStorage, scrapbookId, pageId) {
  const { title, pageIds } = await getScrapbook(database, scrapbookId);
  const signatureStrokes = await getSignatureStrokes(database);
  return buildCanvasPicture(
    photoStorage,
    `${title} ${pageIds.indexOf(pageId) + 1}`,
    await listPageElements(database, pageId),
    (elements, props) => (
      <PagePicture elements={elements} signatureStrokes={signatureStrokes} {...props} />
    )
  );
}
