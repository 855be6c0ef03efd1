/** Gives `enqueue(task)`, which runs tasks one at a time and gives each one's result or error. */
export function createSerialQueue() {
  let last = Promise.resolve();
  return function enqueue(task) {
    const result = last.then(task);
    last = Promise.allSettled([result]);
    return result;
  };
}
