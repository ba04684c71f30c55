import { act, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { openUserDatabase } from '../src/database/user/openUserDatabase';
import { listSentOrders } from '../src/database/user/orderRepository';
import { getPad } from '../src/database/user/padRepository';
import { saveList } from '../src/database/user/savedListRepository';
import type { Order, SavedList } from '../src/domain/order';
import type { OrderLine } from '../src/domain/orderLine';
import { fakeMailModules } from './fakes/fakeMailModules';
import { interceptSqlDriver } from './fakes/interceptSqlDriver';
import { createNodeSqlDriver } from './fakes/nodeSqlDriver';
import { buildLine, sampleHeader, seedHistory, seedPad } from './orderFixtures';
import { pressButton, renderApp } from './renderApp';

export const threeLines = [
  buildLine('AZ-MC050', { quantity: 4 }),
  buildLine('AZ-MC125', { quantity: 2, note: 'Rush' }),
  buildLine('FS-ST025'),
];

type RenderOrderPadOptions = Parameters<typeof renderApp>[0] & {
  lines?: readonly OrderLine[];
  orders?: readonly Order[];
  lists?: readonly SavedList[];
};

/** Launches the app on the Order Pad tab, with stored data and a default recipient. */
export async function renderOrderPad({
  lines = [],
  orders = [],
  lists = [],
  sqlDriver = createNodeSqlDriver(),
  settings,
  ...options
}: RenderOrderPadOptions = {}) {
  const database = await openUserDatabase(sqlDriver);
  await seedHistory(database, orders);
  await seedPad(database, lines);
  for (const list of lists) {
    await saveList(database, list);
  }

  let isDiskFull = false;
  const app = await renderApp({
    ...options,
    tab: 'Order Pad',
    settings: {
      shopName: sampleHeader.shopName,
      defaultRecipient: sampleHeader.recipientEmail,
      ...settings,
    },
    sqlDriver: interceptSqlDriver(sqlDriver, ({ sql }, execute) =>
      isDiskFull && sql === 'COMMIT'
        ? Promise.reject(new Error('database or disk is full'))
        : execute(),
    ),
  });
  await screen.findByRole('button', { name: 'Send by email' });

  return {
    ...app,
    getStoredLines: () => getPad(database),
    getStoredOrders: () => listSentOrders(database, 100),
    setDiskFull(value: boolean) {
      isDiskFull = value;
    },
  };
}

/** Waits for the newest composer that the mail module has opened. */
function findComposer() {
  return waitFor(() => {
    const composer = fakeMailModules.composers.at(-1);
    if (!composer) {
      throw new Error('composeAsync has not been called');
    }
    return composer;
  });
}

export async function openComposer() {
  await pressButton('Send by email');
  await pressButton('Open in mail app');
  return findComposer();
}

/** Does what a user does to send or cancel, on the platform under test. */
export async function finishComposer(choice: 'sent' | 'cancelled') {
  const composer = await findComposer();
  if (Platform.OS === 'ios') {
    await act(async () => composer.close(choice));
    return;
  }
  await act(async () => composer.close('sent'));
  await pressButton(choice === 'sent' ? 'Yes, sent' : 'No, keep it');
}
