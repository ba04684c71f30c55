import fc from 'fast-check';

import { buildLine, buildLines } from '../../test/orderFixtures';
import { createFreeTextItem, getItemKey, getTotals } from './orderLine';
import {
  adjustLineQuantity,
  appendLines,
  mergeLines,
  type Pad,
  removeLine,
  revertAddition,
  setLineQuantity,
  subtractQuantities,
} from './orderPad';

const createPad = (lines = buildLines(3)) => appendLines([], lines).lines;
const listQuantities = (pad: Pad) => pad.map(line => line.quantity);
const buildFreeTextLine = (text: string) =>
  buildLine(text, { ...createFreeTextItem(text), productId: undefined });

describe('appendLines', () => {
  it('adds to the quantity of a product that is on the pad', () => {
    const actual = appendLines(createPad(), [
      buildLine('PART-2', { id: 'new', quantity: 4 }),
    ]);
    expect(listQuantities(actual.lines)).toEqual([1, 5, 1]);
  });

  it('keeps the part number and name that the line was added with', () => {
    const [actual] = appendLines(createPad(), [
      buildLine('RENAMED', { productId: 'part-1' }),
    ]).lines;
    expect(actual).toMatchObject({
      partNumber: 'PART-1',
      name: 'Weight PART-1',
    });
  });

  it('merges a re-created product into the line with its part number', () => {
    const actual = appendLines(createPad([buildLine('A')]), [
      buildLine('A', { id: 'new', productId: 'new-id' }),
    ]).lines;
    expect(actual).toMatchObject([
      { id: 'line-A', productId: 'new-id', quantity: 2 },
    ]);
  });

  it('keeps the note on the pad when a merged line has another', () => {
    const pad = createPad([buildLine('A', { note: 'Rush' })]);
    const [actual] = appendLines(pad, [buildLine('A', { note: 'Old' })]).lines;
    expect(actual?.note).toBe('Rush');
  });

  it.each([
    ['Valve caps', '  valve   CAPS '],
    ['040000000129', '0040000000129'],
    ['válvula', 'va\u0301lvula'],
  ])('merges the free text %j with %j', (first, second) => {
    const actual = createPad([first, second].map(buildFreeTextLine));
    expect(listQuantities(actual)).toEqual([2]);
  });

  it('refuses the 201st line', () => {
    const pad = createPad(buildLines(200));
    const actual = appendLines(pad, [buildLine('EXTRA')]);
    expect(actual).toEqual({ lines: pad, reachedLimit: 'lineCount' });
  });

  it('lets an existing line grow at 200 lines', () => {
    const actual = appendLines(createPad(buildLines(200)), buildLines(1));
    expect(getTotals(actual.lines)).toEqual({
      lineCount: 200,
      totalBoxes: 201,
    });
  });

  it('merges nothing of a batch that would pass 200 lines', () => {
    const pad = createPad(buildLines(199));
    const actual = appendLines(pad, buildLines(201));
    expect(actual.lines).toBe(pad);
  });

  it('stops at 999 boxes and reports the limit', () => {
    const pad = createPad([buildLine('A', { quantity: 990 })]);
    const actual = appendLines(pad, [buildLine('A', { quantity: 20 })]);
    expect(actual).toMatchObject({
      lines: [{ quantity: 999 }],
      reachedLimit: 'quantity',
    });
  });
});

describe('setLineQuantity', () => {
  it.each([
    [0, 1],
    [-4, 1],
    [2.9, 2],
    [1000, 999],
  ])('stores %d as %d', (quantity, expected) => {
    const [actual] = setLineQuantity(
      createPad(),
      'line-PART-1',
      quantity,
    ).lines;
    expect(actual?.quantity).toBe(expected);
  });

  it('rejects NaN', () => {
    expect(() => setLineQuantity(createPad(), 'line-PART-1', NaN)).toThrow(
      'quantity is NaN',
    );
  });
});

describe('revertAddition of 10 boxes to a line of 2', () => {
  it.each([
    [12, 2],
    [15, 5],
    [5, 2],
    [1, 1],
  ])('turns a quantity of %d into %d', (currentQuantity, expected) => {
    const pad = createPad([buildLine('A', { quantity: 12 })]);
    const editedPad = setLineQuantity(pad, 'line-A', currentQuantity).lines;
    const actual = revertAddition(editedPad, pad[0]!, 10).lines;
    expect(listQuantities(actual)).toEqual([expected]);
  });
});

describe('pad arithmetic', () => {
  const parameters = { seed: 20260302, numRuns: 200 };
  const createLinesArbitrary = (idPrefix: string, maxQuantity: number) =>
    fc
      .array(
        fc.record({
          part: fc.integer({ min: 1, max: 12 }),
          quantity: fc.integer({ min: 1, max: maxQuantity }),
        }),
        { minLength: 1, maxLength: 20 },
      )
      .map(entries =>
        entries.map(({ part, quantity }, index) =>
          buildLine(`PART-${part}`, { id: `${idPrefix}-${index}`, quantity }),
        ),
      );
  const mapQuantitiesByKey = (pad: Pad) =>
    new Map(pad.map(line => [getItemKey(line), line.quantity]));

  it('gives each product one line with its clamped sum', () => {
    fc.assert(
      fc.property(createLinesArbitrary('a', 999), lines => {
        const expected = new Map<string, number>();
        for (const line of lines) {
          const sum = (expected.get(getItemKey(line)) ?? 0) + line.quantity;
          expected.set(getItemKey(line), Math.min(999, sum));
        }
        const actual = createPad(lines).map(line => [
          getItemKey(line),
          line.quantity,
        ]);
        expect(actual).toEqual([...expected]);
      }),
      parameters,
    );
  });

  it('keeps a quantity within 1 to 999 under any steps', () => {
    fc.assert(
      fc.property(fc.array(fc.integer({ min: -1200, max: 1200 })), deltas => {
        let pad = createPad(buildLines(1));
        let expected = 1;
        for (const delta of deltas) {
          pad = adjustLineQuantity(pad, 'line-PART-1', delta).lines;
          expected = Math.min(999, Math.max(1, expected + delta));
        }
        expect(listQuantities(pad)).toEqual([expected]);
      }),
      parameters,
    );
  });

  it('leaves exactly the later additions after a sent order is subtracted', () => {
    fc.assert(
      fc.property(
        createLinesArbitrary('sent', 20),
        createLinesArbitrary('later', 20),
        (sentLines, laterLines) => {
          const sentPad = createPad(sentLines);
          const grownPad = appendLines(sentPad, laterLines).lines;
          const actual = subtractQuantities(grownPad, sentPad).lines;
          expect(mapQuantitiesByKey(actual)).toEqual(
            mapQuantitiesByKey(createPad(laterLines)),
          );
        },
      ),
      parameters,
    );
  });

  it('restores a removed line at its former index', () => {
    fc.assert(
      fc.property(createLinesArbitrary('a', 999), lines => {
        const expected = createPad(lines);
        for (const line of expected) {
          const shortenedPad = removeLine(expected, line.id).lines;
          expect(mergeLines(shortenedPad, [line]).lines).toEqual(expected);
        }
      }),
      parameters,
    );
  });
});
