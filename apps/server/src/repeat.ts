export interface Repeating {
  /** Runs the task now, or again as soon as the run in progress ends. */
  wake(): void;
  /** Resolves once no run is in progress. */
  stop(): Promise<void>;
}

/** Runs `task` now and then every `intervalMs`, never two runs at once. */
export function repeat(
  intervalMs: number,
  task: () => Promise<void>,
  onError: (error: unknown) => void,
): Repeating {
  let timer: NodeJS.Timeout | undefined;
  let running: Promise<void> | undefined;
  let [again, stopped] = [false, false];

  function wake(): void {
    if (stopped) return;
    again = running !== undefined;
    if (running) return;
    clearTimeout(timer);
    running = task()
      .catch(onError)
      .finally(() => {
        running = undefined;
        if (!stopped) timer = setTimeout(wake, again ? 0 : intervalMs);
      });
  }

  wake();
  return {
    wake,
    async stop() {
      stopped = true;
      clearTimeout(timer);
      await running;
    },
  };
}
