import {
  getItemKey,
  MAX_QUANTITY,
  MIN_QUANTITY,
  type OrderLine,
} from './orderLine';

export const MAX_LINE_COUNT = 200;

export interface PadLine extends OrderLine {
  /** The sort key. A restored line keeps it and returns to its former index. */
  sequenceNumber: number;
}

export type Pad = readonly PadLine[];

/** The result of an edit. Lines that it did not change keep their identity. */
export interface PadEdit {
  lines: Pad;
  /**
   * `lineCount`: the edit was refused and `lines` is unchanged.
   * `quantity`: the edit was applied and a line reached MAX_QUANTITY.
   */
  reachedLimit?: 'lineCount' | 'quantity';
}

function clampQuantity(quantity: number): number {
  if (Number.isNaN(quantity)) {
    throw new RangeError('quantity is NaN');
  }
  return Math.min(MAX_QUANTITY, Math.max(MIN_QUANTITY, Math.trunc(quantity)));
}

/** Merges all of `lines` into `pad`, or none when they exceed MAX_LINE_COUNT. */
export function mergeLines(pad: Pad, lines: Pad): PadEdit {
  const linesByKey = new Map(pad.map(line => [getItemKey(line), line]));
  let reachedLimit: PadEdit['reachedLimit'];
  for (const line of lines) {
    const key = getItemKey(line);
    const existing = linesByKey.get(key);
    const quantity = clampQuantity(
      (existing?.quantity ?? 0) + clampQuantity(line.quantity),
    );
    const note = existing?.note || line.note;
    linesByKey.set(key, { ...(existing ?? line), quantity, note });
    if (quantity === MAX_QUANTITY) {
      reachedLimit = 'quantity';
    }
  }
  if (linesByKey.size > MAX_LINE_COUNT) {
    return { lines: pad, reachedLimit: 'lineCount' };
  }
  return { lines: sortLines([...linesByKey.values()]), reachedLimit };
}

/** Merges `lines` into `pad`; new parts go to the end. */
export function appendLines(pad: Pad, lines: readonly OrderLine[]): PadEdit {
  const firstNumber = (pad.at(-1)?.sequenceNumber ?? 0) + 1;
  return mergeLines(
    pad,
    lines.map((line, index) => ({
      ...line,
      sequenceNumber: firstNumber + index,
    })),
  );
}

export function sortLines(lines: Pad): Pad {
  return [...lines].sort(
    (first, second) =>
      first.sequenceNumber - second.sequenceNumber ||
      (first.id < second.id ? -1 : 1),
  );
}

export function setLineQuantity(
  pad: Pad,
  lineId: string,
  requestedQuantity: number,
): PadEdit {
  const quantity = clampQuantity(requestedQuantity);
  return {
    lines: pad.map(line => (line.id === lineId ? { ...line, quantity } : line)),
    reachedLimit: quantity === MAX_QUANTITY ? 'quantity' : undefined,
  };
}

export function adjustLineQuantity(
  pad: Pad,
  lineId: string,
  delta: number,
): PadEdit {
  const line = pad.find(({ id }) => id === lineId);
  return line
    ? setLineQuantity(pad, lineId, line.quantity + delta)
    : { lines: pad };
}

export function setLineNote(pad: Pad, lineId: string, note: string): PadEdit {
  return {
    lines: pad.map(line => (line.id === lineId ? { ...line, note } : line)),
  };
}

export function removeLine(pad: Pad, lineId: string): PadEdit {
  return { lines: pad.filter(line => line.id !== lineId) };
}

/** Subtracts each quantity from the line with that id; an emptied line goes. */
export function subtractQuantities(
  pad: Pad,
  subtractions: readonly Pick<OrderLine, 'id' | 'quantity'>[],
): PadEdit {
  const quantitiesById = new Map(
    subtractions.map(({ id, quantity }) => [id, quantity]),
  );
  const lines = pad.map(line => {
    const quantity = quantitiesById.get(line.id);
    return quantity ? { ...line, quantity: line.quantity - quantity } : line;
  });
  return { lines: lines.filter(line => line.quantity >= MIN_QUANTITY) };
}
