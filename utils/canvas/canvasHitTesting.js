// Points are { x, y } in layout points from the canvas's top left corner. A scene is
// { canvas, width, height, selectedId, isEditable, targets }, and `targets` holds { id, size } for
// each element from back to front. `poses` maps an element's id to its pose.
//
// A worklet captures its helpers when it is defined, so each helper precedes its callers.
import { MIN_TARGET_SIZE } from "../../constants/theme";
import { clampNumber } from "../numbers";

// The distance between an element and its selection frame.
const FRAME_PADDING = 7;
// Keeps the handles of a very small element clear of it and of one another.
const MIN_FRAME_SIDE = 60;
const HANDLE_EDGE_MARGIN = 20;
// A handle this far from the element's center on one axis leaves that center free for a drag.
const MIN_HANDLE_DISTANCE = 28;

/** Each handle's corner of the selection frame, as the signs of its offset from the center. */
export const HANDLE_CORNERS = {
  remove: { x: -1, y: -1 },
  rotate: { x: 1, y: -1 },
  edit: { x: 1, y: 1 }
};

export function rotatePoint({ x, y }, angleDeg) {
  "worklet";
  const cosine = Math.cos((angleDeg * Math.PI) / 180);
  const sine = Math.sin((angleDeg * Math.PI) / 180);
  return { x: x * cosine - y * sine, y: x * sine + y * cosine };
}

export function getCenterPoint(pose, scene) {
  "worklet";
  return { x: pose.x * scene.width, y: pose.y * scene.height };
}

export function calculateFrameSize(pose, size, scene) {
  "worklet";
  const pointsPerUnit = scene.width * pose.scale;
  return {
    width: Math.max(MIN_FRAME_SIDE, size.width * pointsPerUnit + 2 * FRAME_PADDING),
    height: Math.max(MIN_FRAME_SIDE, size.height * pointsPerUnit + 2 * FRAME_PADDING)
  };
}

/** Moves `handle` vertically until its target does not cover `center`. */
function moveHandleOffCenter(handle, center, scene) {
  "worklet";
  if (
    Math.max(Math.abs(handle.x - center.x), Math.abs(handle.y - center.y)) >= MIN_HANDLE_DISTANCE
  ) {
    return handle;
  }
  const direction = handle.y > center.y ? 1 : -1;
  const y = center.y + direction * MIN_HANDLE_DISTANCE;
  const isOnCanvas = y >= HANDLE_EDGE_MARGIN && y <= scene.height - HANDLE_EDGE_MARGIN;
  // The opposite side can have a handle of its own, so this one goes beyond it.
  const oppositeY = center.y - direction * (MIN_HANDLE_DISTANCE + MIN_TARGET_SIZE);
  return { x: handle.x, y: isOnCanvas ? y : oppositeY };
}

/** Returns the center of a handle, which stays on the canvas when its corner does not. */
export function calculateHandlePoint(corner, pose, size, scene) {
  "worklet";
  const frame = calculateFrameSize(pose, size, scene);
  const center = getCenterPoint(pose, scene);
  const offset = rotatePoint(
    { x: (corner.x * frame.width) / 2, y: (corner.y * frame.height) / 2 },
    pose.rotationDeg
  );
  const handle = {
    x: clampNumber(center.x + offset.x, HANDLE_EDGE_MARGIN, scene.width - HANDLE_EDGE_MARGIN),
    y: clampNumber(center.y + offset.y, HANDLE_EDGE_MARGIN, scene.height - HANDLE_EDGE_MARGIN)
  };
  return moveHandleOffCenter(handle, center, scene);
}

/** Tests `point` against the element's rotated box, enlarged to at least `minSide`. */
export function isPointOnElement(point, pose, size, scene, minSide) {
  "worklet";
  const center = getCenterPoint(pose, scene);
  const offset = rotatePoint({ x: point.x - center.x, y: point.y - center.y }, -pose.rotationDeg);
  const pointsPerUnit = scene.width * pose.scale;
  return (
    2 * Math.abs(offset.x) <= Math.max(minSide, size.width * pointsPerUnit) &&
    2 * Math.abs(offset.y) <= Math.max(minSide, size.height * pointsPerUnit)
  );
}

export function isPointOnRotateHandle(point, pose, size, scene) {
  "worklet";
  const handle = calculateHandlePoint(HANDLE_CORNERS.rotate, pose, size, scene);
  return (
    Math.max(Math.abs(point.x - handle.x), Math.abs(point.y - handle.y)) <= MIN_TARGET_SIZE / 2
  );
}

/** Returns the frontmost target under `point`, else a small one near it, else undefined. */
export function findTargetAtPoint(point, scene, poses) {
  "worklet";
  for (const minSide of [0, MIN_TARGET_SIZE]) {
    for (let index = scene.targets.length - 1; index >= 0; index -= 1) {
      const { id, size } = scene.targets[index];
      if (poses[id] && isPointOnElement(point, poses[id], size, scene, minSide)) {
        return scene.targets[index];
      }
    }
  }
  return undefined;
}
