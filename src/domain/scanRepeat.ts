/**
 * How long a subject must be out of view before it counts again. expo-camera
 * drops identical reads for 500 ms, so this allows one missed read.
 */
export const SCAN_ABSENCE_MS = 1200;

/**
 * Turns the camera's per-frame reads into counts. A `key` identifies a product,
 * whichever of its codes was read, or an unknown code.
 */
export class ScanRepeatFilter {
  private readonly lastReadTimes = new Map<string, number>();

  /** Records a read and returns whether it counts. */
  countRead(key: string, timeMs: number): boolean {
    const isRepeat = this.extendPresence(key, timeMs);
    if (!isRepeat) {
      this.lastReadTimes.set(key, timeMs);
    }
    return !isRepeat;
  }

  /**
   * Records a read that must not count: a subject that was already counted
   * stays in view, and a new one can still count later. Returns whether `key`
   * was in view.
   */
  extendPresence(key: string, timeMs: number): boolean {
    const lastReadTime = this.lastReadTimes.get(key);
    if (
      lastReadTime === undefined ||
      timeMs - lastReadTime >= SCAN_ABSENCE_MS
    ) {
      return false;
    }
    // Reads of two codes can finish their product lookups out of order.
    this.lastReadTimes.set(key, Math.max(lastReadTime, timeMs));
    return true;
  }
}
