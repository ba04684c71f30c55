import { SCAN_ABSENCE_MS } from '../domain/scanRepeat';
import { ScanClock } from './scanClock';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('follows the wall clock while the thread is responsive', () => {
  const clock = new ScanClock();
  clock.start();
  jest.advanceTimersByTime(2000);

  expect(clock.getTimeMs()).toBe(2000);
});

test('a blocked thread does not amount to an absence', () => {
  const clock = new ScanClock();
  clock.start();
  jest.spyOn(performance, 'now').mockReturnValueOnce(performance.now() + 5000);
  jest.advanceTimersToNextTimer();

  expect(clock.getTimeMs()).toBeLessThan(SCAN_ABSENCE_MS / 2);
});
