/** Gives a function that starts each task once the one before has ended, well or badly. */
export function createQueue() {
  let last: Promise<unknown> = Promise.resolve();
  return <Result>(task: () => Promise<Result>): Promise<Result> => {
    const running = last.then(task, task);
    last = running;
    return running;
  };
}
