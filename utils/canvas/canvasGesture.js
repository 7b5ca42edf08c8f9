// Reduces the touches on a canvas to the pose of one element. Drag, rotation and pinch come from
// the same touches, so fingers can land and lift in any order. See canvasHitTesting.js for `scene`
// and `poses`. A worklet captures its helpers when it is defined, so each precedes its callers.
import { MIN_TARGET_SIZE } from "../../constants/theme";
import { constrainPose, normalizeAngle } from "./canvasGeometry";
import {
  findTargetAtPoint,
  getCenterPoint,
  isPointOnElement,
  isPointOnRotateHandle,
  rotatePoint
} from "./canvasHitTesting";

// A finger that stays within this distance of where it landed is tapping.
const TAP_SLOP = 5;
// The angle and the ratio of a shorter line between two points are mostly noise.
const MIN_SPAN = 8;
const MIN_SWIPE_DISTANCE = 60;

/**
 * `target` is the held element. `pose` follows the fingers past the canvas edge, so that the
 * element returns with them; `getGesturePose` constrains it.
 */
export const IDLE_GESTURE = {
  pointers: [],
  target: null,
  pose: null,
  isUsingHandle: false,
  hasMoved: false,
  translation: { x: 0, y: 0 }
};

function acquireTarget(gesture, touch, scene, poses) {
  "worklet";
  const selected = scene.targets.find(({ id }) => id === scene.selectedId && poses[id]);
  const isFirstTouch = gesture.pointers.length === 0;
  if (isFirstTouch && selected) {
    const pose = poses[selected.id];
    if (isPointOnRotateHandle(touch, pose, selected.size, scene)) {
      return { ...gesture, target: selected, pose, isUsingHandle: true };
    }
  }
  // Two fingers on the bare canvas rotate and scale the selected element.
  const target = findTargetAtPoint(touch, scene, poses) ?? (isFirstTouch ? undefined : selected);
  return target ? { ...gesture, target, pose: poses[target.id] } : gesture;
}

export function addTouch(previousGesture, touch, scene, poses) {
  "worklet";
  const gesture = previousGesture.target
    ? previousGesture
    : acquireTarget(previousGesture, touch, scene, poses);
  const { target, pose } = gesture;
  const point = { x: touch.x, y: touch.y };
  const pointer = {
    ...point,
    id: touch.id,
    start: point,
    isOnElement:
      target !== null && isPointOnElement(point, pose, target.size, scene, MIN_TARGET_SIZE)
  };
  return { ...gesture, pointers: [...gesture.pointers, pointer] };
}

export function removeTouch(gesture, touch) {
  "worklet";
  return { ...gesture, pointers: gesture.pointers.filter(({ id }) => id !== touch.id) };
}

function measureLine(from, to) {
  "worklet";
  return {
    length: Math.hypot(to.x - from.x, to.y - from.y),
    angleDeg: (Math.atan2(to.y - from.y, to.x - from.x) * 180) / Math.PI
  };
}

/** Rotates and scales `pose` as `previousLine` turned and stretched into `line`. */
function applyLineChange(pose, previousLine, line, canvas) {
  "worklet";
  if (Math.min(previousLine.length, line.length) < MIN_SPAN) {
    return pose;
  }
  const { rotationDeg, scale } = constrainPose(
    {
      ...pose,
      rotationDeg: pose.rotationDeg + normalizeAngle(line.angleDeg - previousLine.angleDeg),
      scale: (pose.scale * line.length) / previousLine.length
    },
    canvas
  );
  return { ...pose, rotationDeg, scale };
}

/** Positions `pose` so that the point of the element under `previousPointer` is under `pointer`. */
function followPointer(previousPose, pose, previousPointer, pointer, scene) {
  "worklet";
  const center = getCenterPoint(previousPose, scene);
  const scaleRatio = pose.scale / previousPose.scale;
  const offset = rotatePoint(
    {
      x: (center.x - previousPointer.x) * scaleRatio,
      y: (center.y - previousPointer.y) * scaleRatio
    },
    pose.rotationDeg - previousPose.rotationDeg
  );
  return {
    ...pose,
    x: (pointer.x + offset.x) / scene.width,
    y: (pointer.y + offset.y) / scene.height
  };
}

function calculateNextPose(gesture, pointers, scene) {
  "worklet";
  const { pose: previousPose, pointers: previousPointers } = gesture;
  if (gesture.isUsingHandle) {
    const center = getCenterPoint(previousPose, scene);
    const previousLine = measureLine(center, previousPointers[0]);
    return applyLineChange(
      previousPose,
      previousLine,
      measureLine(center, pointers[0]),
      scene.canvas
    );
  }
  let pose = previousPose;
  if (pointers.length > 1) {
    const previousLine = measureLine(previousPointers[0], previousPointers[1]);
    pose = applyLineChange(pose, previousLine, measureLine(pointers[0], pointers[1]), scene.canvas);
  }
  const index = pointers.findIndex(({ isOnElement }) => isOnElement);
  return index === -1
    ? pose
    : followPointer(previousPose, pose, previousPointers[index], pointers[index], scene);
}

export function moveTouches(gesture, touches, scene) {
  "worklet";
  if (gesture.pointers.length === 0) {
    return gesture;
  }
  const pointers = gesture.pointers.map((pointer) => {
    const touch = touches.find(({ id }) => id === pointer.id) ?? pointer;
    return { ...pointer, x: touch.x, y: touch.y };
  });
  const [{ x, y, start }] = pointers;
  return {
    ...gesture,
    pointers,
    pose: gesture.target ? calculateNextPose(gesture, pointers, scene) : null,
    hasMoved:
      gesture.hasMoved ||
      pointers.some((pointer) => measureLine(pointer.start, pointer).length > TAP_SLOP),
    translation: { x: x - start.x, y: y - start.y }
  };
}

/** Returns the pose that the gesture gives its element, or null if it moves none. */
export function getGesturePose(gesture, scene) {
  "worklet";
  const isMovingElement = gesture.target !== null && gesture.hasMoved && scene.isEditable;
  return isMovingElement ? constrainPose(gesture.pose, scene.canvas) : null;
}

/** Returns 1 for a swipe to the left across the bare canvas, -1 to the right, and otherwise 0. */
export function getSwipeDirection({ target, translation: { x, y } }) {
  const isSwipe = target === null && Math.abs(x) > Math.max(MIN_SWIPE_DISTANCE, 2 * Math.abs(y));
  return isSwipe ? -Math.sign(x) : 0;
}
