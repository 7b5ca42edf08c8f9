/** Returns `enqueueTask(task)`, which runs `task` once every earlier task has settled. */
export function createTaskQueue() {
  let queueTail = Promise.resolve();
  return function enqueueTask(task) {
    const result = queueTail.then(task);
    queueTail = result.catch(() => {});
    return result;
  };
}
