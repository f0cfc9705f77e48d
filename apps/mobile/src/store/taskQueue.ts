type Enqueue = <Result>(task: () => Result | Promise<Result>) => Promise<Result>;

/** Runs tasks one at a time, in call order. A task that fails does not stop the later ones. */
export function createTaskQueue(): Enqueue {
  let lastTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = lastTask.then(task);
    lastTask = Promise.allSettled([result]);
    return result;
  };
}
