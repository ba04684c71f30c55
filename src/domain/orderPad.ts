import {
  getItemKey,
  isSamePartNumber,
  MAX_QUANTITY,
  MIN_QUANTITY,
  type OrderItem,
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

/** The line that `item` merges into. A re-created product has a new id and the same part number. */
export function findItemLine(pad: Pad, item: OrderItem): PadLine | undefined {
  if (item.productId === undefined) {
    const key = getItemKey(item);
    return pad.find(line => getItemKey(line) === key);
  }
  return (
    pad.find(line => line.productId === item.productId) ??
    pad.find(
      line => line.productId !== undefined && isSamePartNumber(line, item),
    )
  );
}

/** Merges all of `lines` into `pad`, or none when they exceed MAX_LINE_COUNT. */
export function mergeLines(pad: Pad, lines: Pad): PadEdit {
  let mergedLines = pad;
  let reachedLimit: PadEdit['reachedLimit'];
  for (const line of lines) {
    const existing = findItemLine(mergedLines, line);
    const quantity = clampQuantity(
      (existing?.quantity ?? 0) + clampQuantity(line.quantity),
    );
    mergedLines = mergedLines
      .filter(otherLine => otherLine !== existing)
      .concat({
        ...(existing ?? line),
        productId: line.productId,
        quantity,
        note: existing?.note || line.note,
      });
    if (quantity === MAX_QUANTITY) {
      reachedLimit = 'quantity';
    }
  }
  if (mergedLines.length > MAX_LINE_COUNT) {
    return { lines: pad, reachedLimit: 'lineCount' };
  }
  return { lines: sortLines(mergedLines), reachedLimit };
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

/**
 * Takes back the addition that raised a line to `line.quantity`. After a later
 * decrease, the line keeps at least the boxes that it had before the addition.
 */
export function revertAddition(
  pad: Pad,
  line: PadLine,
  addedQuantity: number,
): PadEdit {
  const previousQuantity = line.quantity - addedQuantity;
  const currentQuantity = pad.find(({ id }) => id === line.id)?.quantity ?? 0;
  const remainingAddition = Math.max(0, currentQuantity - previousQuantity);
  return subtractQuantities(pad, [
    { id: line.id, quantity: Math.min(addedQuantity, remainingAddition) },
  ]);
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
