/** Calls made while the task runs share one more run, which starts when that one has ended. */
export function oneAtATime(task: () => Promise<void>): () => Promise<void> {
  let running: Promise<void> | null = null;
  let waiting: Promise<void> | null = null;

  function start(): Promise<void> {
    waiting = null;
    running = task().finally(() => (running = null));
    return running;
  }

  return () => {
    if (waiting) return waiting;
    if (!running) return start();
    waiting = Promise.allSettled([running]).then(start);
    return waiting;
  };
}
