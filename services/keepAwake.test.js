import { deactivateKeepAwake } from "expo-keep-awake";
import { runWhileAwake } from "./keepAwake";

jest.mock("expo-keep-awake", () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {})
}));

test("lets the screen sleep again after a task fails", async () => {
  await expect(runWhileAwake(() => Promise.reject(new Error("failed")))).rejects.toThrow("failed");

  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});

test("keeps the result of the task when deactivation fails", async () => {
  deactivateKeepAwake.mockRejectedValueOnce(new Error("activity is gone"));

  expect(await runWhileAwake(async () => "result")).toBe("result");
});
