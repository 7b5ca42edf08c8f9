import { addTestDevice, addTestStamp, createTestDiary } from "./diary";
import { syncTestDiary } from "./sync";
import { interceptRequests } from "./syncRequests";

export const BOTH_VARIANTS = ["photos", "thumbnails"];

/**
 * Switches to fake timers and returns { phone, tablet, server, requests, stampId }: two devices of
 * one account that have both synced one stamp, and the interceptor of the requests that follow.
 */
export async function createSyncedPair() {
  const phone = await createTestDiary();
  const tablet = await addTestDevice(phone);
  jest.useFakeTimers();
  const stampId = await addTestStamp(phone, { caption: "Original" });
  await syncTestDiary(phone, tablet);
  const { server } = phone.services;
  return { phone, tablet, server, stampId, requests: interceptRequests(server) };
}

/** Runs every promise that does not wait for a timer or a held response. */
export function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}
