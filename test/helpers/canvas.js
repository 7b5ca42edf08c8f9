import { act, fireEvent, screen } from "@testing-library/react-native";
import { DeviceEventEmitter } from "react-native";
import { State } from "react-native-gesture-handler";
import { getByGestureTestId } from "react-native-gesture-handler/jest-utils";

const CANVAS_WIDTH = 360;
// The values of gesture-handler's TouchEventType, which it does not export.
const TOUCH_EVENT_TYPES = { down: 1, move: 2, up: 3 };

/** Waits for the canvas's stage and gives it the layout that Jest does not compute. */
export async function layOutCanvas() {
  const nativeEvent = { layout: { width: CANVAS_WIDTH, height: 1000 } };
  const stage = await screen.findByTestId("canvas-stage");
  await act(async () => fireEvent(stage, "layout", { nativeEvent }));
}

/** Returns the point on the laid-out `canvas` at the center of `element`. */
export function getElementPoint({ x, y }, canvas) {
  return { x: x * CANVAS_WIDTH, y: (y * CANVAS_WIDTH) / canvas.aspectRatio };
}

/** Performs one gesture. Each finger is [startPoint, endPoint], or [point] if it stays still. */
export async function touchCanvas(...fingers) {
  const { handlerTag } = getByGestureTestId("canvas");
  function emitTouches(phase, pointIndex) {
    DeviceEventEmitter.emit("onGestureHandlerEvent", {
      handlerTag,
      eventType: TOUCH_EVENT_TYPES[phase],
      changedTouches: fingers.map((points, id) => ({ id, ...points.at(pointIndex) }))
    });
  }
  await act(async () => {
    emitTouches("down", 0);
    emitTouches("move", -1);
    emitTouches("up", -1);
    const stateChange = { handlerTag, oldState: State.ACTIVE, state: State.END };
    DeviceEventEmitter.emit("onGestureHandlerStateChange", stateChange);
    // The worklets mock delivers the result in a microtask, which the fake timers hold back.
    jest.runAllTicks();
  });
}

export function dragElement(element, destination, canvas) {
  return touchCanvas([getElementPoint(element, canvas), getElementPoint(destination, canvas)]);
}

/** Holds the element's center, and moves a second finger around it from 100 points to its right. */
export function rotateAndScaleElement(element, { rotationDeg, scale = 1 }, canvas) {
  const center = getElementPoint(element, canvas);
  const angle = (rotationDeg * Math.PI) / 180;
  const endPoint = {
    x: center.x + 100 * scale * Math.cos(angle),
    y: center.y + 100 * scale * Math.sin(angle)
  };
  return touchCanvas([center], [{ x: center.x + 100, y: center.y }, endPoint]);
}

export async function runAccessibilityAction(role, name, actionName) {
  const element = await screen.findByRole(role, { name });
  expect(element.props.accessibilityActions.map((action) => action.name)).toContain(actionName);
  await act(async () => {
    fireEvent(element, "accessibilityAction", { nativeEvent: { actionName } });
  });
}
