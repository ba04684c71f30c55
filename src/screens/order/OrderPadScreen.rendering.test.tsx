import { fireEvent, screen } from '@testing-library/react-native';

import {
  interceptSqlDriver,
  type SqlCall,
} from '../../../test/fakes/interceptSqlDriver';
import { createNodeSqlDriver } from '../../../test/fakes/nodeSqlDriver';
import {
  buildLines,
  buildOrder,
  seedHistory,
} from '../../../test/orderFixtures';
import { pressButton, renderApp } from '../../../test/renderApp';
import { renderOrderPad } from '../../../test/renderOrderPad';
import * as textModule from '../../components/ui/Text';
import {
  openUserDatabase,
  USER_DATABASE_FILE,
} from '../../database/user/openUserDatabase';

const ROW_HEIGHT = 80;

/** PART-n has n boxes and the note "Note n". */
const numberedLines = buildLines(200).map((line, index) => ({
  ...line,
  quantity: index + 1,
  note: `Note ${index + 1}`,
}));

async function scrollToRow(rowNumber: number) {
  fireEvent.scroll(screen.getByTestId('pad-lines'), {
    nativeEvent: {
      contentOffset: { x: 0, y: (rowNumber - 1) * ROW_HEIGHT },
      contentSize: { width: 390, height: 200 * ROW_HEIGHT },
      layoutMeasurement: { width: 390, height: 844 },
    },
  });
  await screen.findByText(`Weight PART-${rowNumber}`);
}

function listLabels(pattern: RegExp): string[] {
  return screen
    .getAllByRole('button', { name: pattern })
    .map(button => button.props.accessibilityLabel);
}

describe('when the list recycles its rows', () => {
  it('keeps each note and quantity with its part', async () => {
    await renderOrderPad({ lines: numberedLines });

    await scrollToRow(100);

    expect(screen.queryByText('Weight PART-1')).toBeNull();
    const partNumbers = screen
      .getAllByText(/^Weight PART-/)
      .map(name => String(name.props.children).replace('Weight PART-', ''));
    expect(listLabels(/^Edit note for/)).toEqual(
      partNumbers.map(n => `Edit note for PART-${n}: Note ${n}`),
    );
    expect(listLabels(/^Quantity of/)).toEqual(
      partNumbers.map(n => `Quantity of PART-${n}: ${n}`),
    );
  });

  it('opens the swipe of no other row', async () => {
    await renderOrderPad({ lines: numberedLines });
    fireEvent(screen.getByText('Weight PART-2'), 'swipeableWillOpen');
    expect(listLabels(/^Delete PART/)).toEqual(['Delete PART-2']);

    await scrollToRow(100);

    expect(screen.queryByRole('button', { name: /^Delete PART/ })).toBeNull();
  });
});

it('re-renders only the row and the totals on a stepper tap', async () => {
  const textSpy = jest.spyOn(textModule, 'Text');
  await renderOrderPad({ lines: numberedLines });
  // These products are not in the catalog, so the badges follow the first sync.
  await screen.findAllByText('Discontinued');
  await pressButton('Increase PART-1');
  await screen.findByText('200 lines · 20,101 boxes');
  textSpy.mockClear();

  await pressButton('Increase PART-3');
  await screen.findByText('200 lines · 20,102 boxes');

  const actual = new Set(textSpy.mock.calls.map(([props]) => props.children));
  expect(actual).toEqual(
    new Set([
      ...[
        'Weight PART-3',
        'Discontinued',
        'PART-3',
        'Edit note',
        '“Note 3”',
        4,
      ],
      ...['200 lines · 20,102 boxes', 'Clear pad'],
    ]),
  );
});

it('reads at most 50 of 2,000 orders, by index, from launch to the pad', async () => {
  const driver = createNodeSqlDriver();
  const database = await openUserDatabase(driver);
  await database.read(executor => executor.exec('PRAGMA synchronous = OFF'));
  await seedHistory(
    database,
    Array.from({ length: 2000 }, (_, index) => buildOrder({ id: `${index}` })),
  );
  const reads: (SqlCall & { rowCount: number })[] = [];
  const sqlDriver = interceptSqlDriver(driver, async (call, execute) => {
    const result = await execute();
    if (call.fileName === USER_DATABASE_FILE && Array.isArray(result)) {
      reads.push({ ...call, rowCount: result.length });
    }
    return result;
  });

  await renderApp({ sqlDriver, tab: 'Order Pad' });
  await screen.findByText('Order again');

  const orderReads = reads.filter(({ sql }) => sql.includes('FROM orders'));
  const plans = await Promise.all(
    orderReads.map(({ sql, parameters }) =>
      database.read(executor =>
        executor.getAll<{ detail: string }>(
          `EXPLAIN QUERY PLAN ${sql}`,
          parameters,
        ),
      ),
    ),
  );
  expect(new Set(plans.flat().map(step => step.detail))).toEqual(
    new Set(['SEARCH orders USING INDEX orders_by_status (status=?)']),
  );
  expect(Math.max(...reads.map(read => read.rowCount))).toBe(50);
});
