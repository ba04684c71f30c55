import fc from 'fast-check';

import { SCAN_ABSENCE_MS, ScanRepeatFilter } from './scanRepeat';

type Read = [key: string, timeMs: number];

function listCountedKeys(reads: Read[]): string[] {
  const filter = new ScanRepeatFilter();
  return reads.filter(read => filter.countRead(...read)).map(([key]) => key);
}

test('a box held in view for five seconds counts once', () => {
  const reads = Array.from({ length: 150 }, (_, i): Read => ['box', i * 33]);
  expect(listCountedKeys(reads)).toEqual(['box']);
});

test('a box counts again after it has been out of view', () => {
  const actual = listCountedKeys([
    ['box', 0],
    ['box', SCAN_ABSENCE_MS],
  ]);
  expect(actual).toEqual(['box', 'box']);
});

test('two products alternating in view count once each', () => {
  const reads = Array.from({ length: 20 }, (_, index): Read => [
    index % 2 ? 'right' : 'left',
    index * 300,
  ]);
  expect(listCountedKeys(reads)).toEqual(['left', 'right']);
});

test('a read that arrives late does not shorten the presence', () => {
  const actual = listCountedKeys([
    ['box', 1000],
    ['box', 0],
    ['box', 1500],
  ]);
  expect(actual).toEqual(['box']);
});

test('a box that stays in view through a pause does not count again', () => {
  const filter = new ScanRepeatFilter();
  filter.countRead('box', 0);
  filter.extendPresence('box', 1000);
  expect(filter.countRead('box', 2000)).toBe(false);
});

test('a box first seen during a pause counts after it', () => {
  const filter = new ScanRepeatFilter();
  filter.extendPresence('box', 0);
  expect(filter.countRead('box', 100)).toBe(true);
});

test('the count is one more than the number of absences', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(2 * SCAN_ABSENCE_MS)), gaps => {
      let timeMs = 0;
      const reads = [0, ...gaps].map((gap): Read => ['box', (timeMs += gap)]);
      const expected = 1 + gaps.filter(gap => gap >= SCAN_ABSENCE_MS).length;
      expect(listCountedKeys(reads)).toHaveLength(expected);
    }),
    { seed: 17 },
  );
});
