import { describeStamp } from "../stampLabels";
import { constrainPose } from "./canvasGeometry";

const MOVE_STEP = 0.05;
const ROTATION_STEP_DEG = 5;
const SCALE_STEP = 0.1;

const POSE_ACTIONS = [
  { name: "moveLeft", label: "Move left", field: "x", step: -MOVE_STEP },
  { name: "moveRight", label: "Move right", field: "x", step: MOVE_STEP },
  { name: "moveUp", label: "Move up", field: "y", step: -MOVE_STEP },
  { name: "moveDown", label: "Move down", field: "y", step: MOVE_STEP },
  { name: "rotateLeft", label: "Rotate left", field: "rotationDeg", step: -ROTATION_STEP_DEG },
  { name: "rotateRight", label: "Rotate right", field: "rotationDeg", step: ROTATION_STEP_DEG },
  { name: "enlarge", label: "Make larger", field: "scale", step: SCALE_STEP },
  { name: "shrink", label: "Make smaller", field: "scale", step: -SCALE_STEP }
];

export function describeElement({ kind, stamp, text }) {
  if (kind === "stamp") {
    return describeStamp(stamp);
  }
  return kind === "text" ? `Caption: ${text}` : "Your mark";
}

export function describePose({ x, y, rotationDeg, scale }) {
  const formatPercentage = (fraction) => `${Math.round(fraction * 100)}%`;
  const position = `${formatPercentage(x)} across, ${formatPercentage(y)} down`;
  const size = scale === 1 ? "" : `, size ${formatPercentage(scale)}`;
  return `${position}, turned ${Math.round(rotationDeg)} degrees${size}`;
}

/** Returns the screen reader actions { name, label } of an element of `kind` on `canvas`. */
export function listElementActions(kind, canvas) {
  const isScalable = canvas.maxScale > canvas.minScale;
  return [
    { name: "activate", label: "Select" },
    ...POSE_ACTIONS.filter(({ field }) => field !== "scale" || isScalable),
    { name: "bringToFront", label: "Bring to front" },
    ...(kind === "text" ? [{ name: "editText", label: "Edit caption" }] : []),
    { name: "remove", label: "Remove" }
  ].map(({ name, label }) => ({ name, label }));
}

/** Returns `pose` after the move, rotate or scale action named `actionName`. */
export function applyPoseAction(pose, actionName, canvas) {
  const { field, step } = POSE_ACTIONS.find(({ name }) => name === actionName);
  return constrainPose({ ...pose, [field]: pose[field] + step }, canvas);
}
