import { act, screen } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

/** Draws through `points` on the signature pad. A single point is a touch that never moves. */
export async function drawStroke([firstPoint, ...points]) {
  await screen.findByRole("img", { name: /Drawing pad/ });
  const events = [
    { ...firstPoint, state: State.BEGAN },
    { ...firstPoint, state: State.ACTIVE },
    ...points,
    { state: State.END }
  ];
  await act(async () => {
    fireGestureHandler(getByGestureTestId("signature-pad"), events);
    // The worklets mock delivers scheduleOnRN through queueMicrotask, which fake timers control.
    jest.runAllTicks();
  });
}
