/** Resolves once the microtask queue is empty. In-memory queries need no other kind of task. */
export function flushMicrotasks() {
  return new Promise((resolve) => setImmediate(resolve));
}
