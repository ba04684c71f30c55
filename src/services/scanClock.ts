const TICK_INTERVAL_MS = 100;
/** The most that one tick can add, however late it fires. */
const MAX_TICK_MS = 200;

/**
 * Measures the time during which camera reads could arrive. None arrives while
 * the JavaScript thread is blocked, by a large sync for example, and on a wall
 * clock that gap would look like a box leaving the view and returning.
 */
export class ScanClock {
  private elapsedMs = 0;

  /** Returns the function that stops the clock. */
  start(): () => void {
    let previousTickTime = performance.now();
    const timer = setInterval(() => {
      const tickTime = performance.now();
      this.elapsedMs += Math.min(tickTime - previousTickTime, MAX_TICK_MS);
      previousTickTime = tickTime;
    }, TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }

  getTimeMs(): number {
    return this.elapsedMs;
  }
}
