/** Creates a function that runs its tasks one at a time, in call order. A rejection reaches only that task's caller. */
export function createSerialExecutor() {
  let previousTask: Promise<unknown> = Promise.resolve();
  return function runExclusively<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = previousTask.then(task);
    previousTask = Promise.allSettled([result]);
    return result;
  };
}
