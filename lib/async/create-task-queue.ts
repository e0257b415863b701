type TaskQueue = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Runs tasks one at a time, in order. A task that awaits a task on its own queue deadlocks. */
export function createTaskQueue(): TaskQueue {
  let lastTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    // The caller of the previous task receives its rejection; this task runs regardless.
    const result = lastTask.then(task, task);
    lastTask = result;
    return result;
  };
}
