import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  createFakeCatalogApi,
  sampleSnapshot,
} from '../../../test/fakes/fakeCatalogApi';
import { interceptSqlDriver } from '../../../test/fakes/interceptSqlDriver';
import { createNodeSqlDriver } from '../../../test/fakes/nodeSqlDriver';
import { buildLine, buildOrder } from '../../../test/orderFixtures';
import { fillField, pressButton } from '../../../test/renderApp';
import { renderOrderPad, threeLines } from '../../../test/renderOrderPad';
import { CATALOG_FILE_NAME } from '../../database/catalog/openCatalogDatabase';

const findQuantity = (part: string, quantity: number) =>
  screen.findByRole('button', { name: `Quantity of ${part}: ${quantity}` });

describe('editing', () => {
  it('counts every one of 20 rapid taps', async () => {
    await renderOrderPad({ lines: threeLines });
    const button = screen.getByRole('button', { name: 'Increase AZ-MC050' });

    await act(async () => {
      for (let tapCount = 0; tapCount < 20; tapCount++) {
        fireEvent.press(button);
      }
    });

    expect(await screen.findByText('3 lines · 27 boxes')).toBeOnTheScreen();
  });

  it('says when a line reaches 999', async () => {
    await renderOrderPad({ lines: [buildLine('AZ-MC050', { quantity: 998 })] });

    await pressButton('Increase AZ-MC050');

    expect(
      await screen.findByText('999 boxes is the most for one line'),
    ).toBeOnTheScreen();
  });

  it('restores a swiped-away line with its note on Undo', async () => {
    const { getStoredLines } = await renderOrderPad({ lines: threeLines });
    fireEvent(screen.getByText('Weight AZ-MC125'), 'swipeableWillOpen');
    await pressButton('Delete AZ-MC125');
    await screen.findByText('2 lines · 5 boxes');

    await pressButton('Undo');

    await screen.findByText('3 lines · 7 boxes');
    expect(await getStoredLines()).toMatchObject(threeLines);
  });

  it.each([
    ['Clear', 'Your order pad is empty.'],
    ['Cancel', '3 lines · 7 boxes'],
  ])('follows "%s" in the Clear pad question', async (answer, expected) => {
    await renderOrderPad({ lines: threeLines });

    await pressButton('Clear pad');
    await pressButton(answer);

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  it('adds a free-text line', async () => {
    await renderOrderPad();

    await pressButton('Type a part');
    await fillField('Part number or description', ' Valve  caps ');
    await pressButton('Add');

    expect(await findQuantity('Valve caps', 1)).toBeOnTheScreen();
  });
});

describe('typed text', () => {
  it('keeps a note through a restart without Done', async () => {
    const { restartApp } = await renderOrderPad({ lines: threeLines });
    await pressButton('Add note for AZ-MC050');
    await fillField('Note', 'Bin is empty');

    await restartApp('Order Pad');

    expect(await screen.findByText('“Bin is empty”')).toBeOnTheScreen();
  });

  it('keeps a pasted note without its invisible characters', async () => {
    const app = await renderOrderPad({ lines: threeLines });
    await pressButton('Add note for AZ-MC050');

    await fillField('Note', 'Bay\u0000 2 🚚\ud83d');

    await waitFor(async () =>
      expect((await app.getStoredLines())[0]?.note).toBe('Bay 2 🚚'),
    );
  });

  it('keeps a header field through a restart', async () => {
    const { restartApp } = await renderOrderPad({ lines: threeLines });
    fireEvent.changeText(screen.getByLabelText('PO reference'), 'PO-77');
    await act(async () => {});

    await restartApp('Order Pad');

    expect(await screen.findByLabelText('PO reference')).toHaveDisplayValue(
      'PO-77',
    );
  });
});

describe('the recipient', () => {
  it.each([
    ['', 'Type an email address or choose a contact.'],
    ['orders@example', 'Enter one email address, like name@example.com.'],
  ])('%j stops the order with a message', async (recipient, expected) => {
    await renderOrderPad({ lines: threeLines });
    await fillField('Send to', recipient);

    await pressButton('Send by email');

    expect(await screen.findByText(expected)).toBeOnTheScreen();
    expect(screen.queryByText('Review order')).toBeNull();
  });

  it('can be picked from the contacts', async () => {
    await renderOrderPad({ lines: threeLines });

    await pressButton('Choose a contact');
    await pressButton(/Regional sales, Midwest/);

    expect(screen.getByLabelText('Send to')).toHaveDisplayValue(
      'sales.midwest@example.com',
    );
  });

  it('cannot be a contact without an email', async () => {
    await renderOrderPad({ lines: threeLines });

    await pressButton('Choose a contact');

    await screen.findByText('Regional sales, Midwest');
    expect(screen.queryByText(/Technical hotline/)).toBeNull();
  });
});

describe('on a full disk', () => {
  it.each(['Increase AZ-MC050', 'Remove FS-ST025'])(
    '"%s" shows an error and no change',
    async button => {
      const { setDiskFull } = await renderOrderPad({ lines: threeLines });
      setDiskFull(true);

      await pressButton(button);

      await screen.findByText("Couldn't save");
      expect(screen.getByText('3 lines · 7 boxes')).toBeOnTheScreen();
    },
  );

  it('asks before it drops a note that was not stored', async () => {
    const { setDiskFull } = await renderOrderPad({ lines: threeLines });
    await pressButton('Add note for AZ-MC050');
    setDiskFull(true);
    await fillField('Note', 'Bin is empty');

    await pressButton('Close');
    await screen.findByText('Discard this note?');
    await pressButton('Cancel');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Bin is empty');
  });

  it('marks a header field as not saved, then stores it with the order', async () => {
    const { setDiskFull } = await renderOrderPad({ lines: threeLines });
    setDiskFull(true);
    await fillField('PO reference', 'PO-77');
    await screen.findByText('Not saved. Free up space on your phone.');

    setDiskFull(false);
    await pressButton('Send by email');

    expect(
      await screen.findByText('Wheel weight order – Northside Tire – PO-77'),
    ).toBeOnTheScreen();
  });
});

describe('the catalog', () => {
  const product = sampleSnapshot.products.find(({ id }) => id === 'az-mc125')!;

  it.each([
    ['deleted', { deleted: { productIds: [product.id] } }],
    [
      'renamed and inactive',
      { products: [{ ...product, name: 'New name', active: false }] },
    ],
  ])('marks a line whose product is %s and keeps its text', async (_, edit) => {
    const catalogApi = createFakeCatalogApi();
    catalogApi.publish(edit);

    await renderOrderPad({ lines: threeLines, catalogApi });

    expect(await screen.findByText('Discontinued')).toBeOnTheScreen();
    expect(screen.getByText('Weight AZ-MC125')).toBeOnTheScreen();
  });

  it('marks no line while it is still downloading', async () => {
    const catalogApi = createFakeCatalogApi();
    const resumeDownloads = catalogApi.pauseDownloads();
    const lines = [...threeLines, buildLine('FL-P100')];
    await renderOrderPad({ lines, catalogApi });
    await pressButton('Increase AZ-MC050');
    await findQuantity('AZ-MC050', 5);

    expect(screen.queryByText('Discontinued')).toBeNull();
    resumeDownloads();
    await screen.findByText(/lead/i);
    expect(screen.queryByText('Discontinued')).toBeNull();
  });

  it('does not hold up the pad while a sync is writing', async () => {
    let isSyncBlocked = false;
    const sqlDriver = interceptSqlDriver(
      createNodeSqlDriver(),
      ({ fileName, sql }, execute) => {
        if (fileName === CATALOG_FILE_NAME && /^\s*INSERT/.test(sql)) {
          isSyncBlocked = true;
          return new Promise(() => {});
        }
        return execute();
      },
    );
    await renderOrderPad({ lines: threeLines, sqlDriver });
    await waitFor(() => expect(isSyncBlocked).toBe(true));

    await pressButton('Increase AZ-MC050');
    await pressButton('Send by email');

    expect(await screen.findByText(/5 × AZ-MC050/)).toBeOnTheScreen();
  });

  it('flags lead in a lead-free shop', async () => {
    await renderOrderPad({
      lines: [buildLine('FL-P100')],
      settings: { leadFreeOnly: true },
    });

    expect(
      await screen.findByText('Lead, in a lead-free shop'),
    ).toBeOnTheScreen();
  });
});

describe('Order again', () => {
  it('adds a product with its usual quantity', async () => {
    await renderOrderPad({ orders: [buildOrder({ lines: threeLines })] });
    await screen.findByText('Usually 4 boxes');

    await pressButton('Add AZ-MC050');

    expect(await findQuantity('AZ-MC050', 4)).toBeOnTheScreen();
  });

  it('keeps offering the other products after the first', async () => {
    await renderOrderPad({ orders: [buildOrder({ lines: threeLines })] });

    await pressButton('Add AZ-MC050');
    await findQuantity('AZ-MC050', 4);
    await pressButton('Add AZ-MC125');

    expect(await screen.findByText('2 lines · 6 boxes')).toBeOnTheScreen();
  });

  it('omits discontinued products, and lead in a lead-free shop', async () => {
    const lines = ['AZ-AW300', 'FL-P100', 'AZ-MC050'].map(part =>
      buildLine(part),
    );
    await renderOrderPad({
      orders: [buildOrder({ lines })],
      settings: { leadFreeOnly: true },
    });

    await screen.findByText('MC coated zinc clip-on, 0.50 oz');

    expect(screen.getAllByText('Usually 1 box')).toHaveLength(1);
  });
});
