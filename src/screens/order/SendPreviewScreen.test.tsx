import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { fakeMailModules } from '../../../test/fakes/fakeMailModules';
import { buildLine, buildOrder } from '../../../test/orderFixtures';
import { fillField, pressButton } from '../../../test/renderApp';
import {
  finishComposer,
  openComposer,
  renderOrderPad,
  threeLines,
} from '../../../test/renderOrderPad';

type App = Awaited<ReturnType<typeof renderOrderPad>>;

const question = 'Did you send the order?';
const noMailTitle = 'No mail account on this phone';
const keptState = { lineCount: 3, orderCount: 0 };
const sentState = { lineCount: 0, orderCount: 1 };

async function getStoredState(app: App) {
  return {
    lineCount: (await app.getStoredLines()).length,
    orderCount: (await app.getStoredOrders()).length,
  };
}

it('hands the previewed recipient, subject, body and CSV to the composer', async () => {
  await renderOrderPad({ lines: threeLines });
  await fillField('PO reference', 'PO-1182');

  const { options } = await openComposer();

  expect(options).toEqual({
    recipients: ['orders@example.com'],
    subject: 'Wheel weight order – Northside Tire – PO-1182',
    body: expect.stringContaining('2 × AZ-MC125 Weight AZ-MC125 Rush\n'),
    attachments: [expect.stringMatching(/\/order-PO-1182\.csv$/)],
  });
  for (const line of options.body?.split(/\n+/) ?? []) {
    expect(screen.getByText(line)).toBeOnTheScreen();
  }
  expect(
    fakeMailModules.fileContentsByUri.get(options.attachments?.[0] ?? ''),
  ).toContain('AZ-MC125,Weight AZ-MC125,2,Rush\r\n');
});

describe(`the composer's result on ${Platform.OS}`, () => {
  const resultsByPlatform = {
    ios: [
      ['sent', 'Order sent', sentState],
      ['cancelled', 'Order not sent', keptState],
      ['saved', 'Order not sent', keptState],
      ['undetermined', question, keptState],
      ['error', "Couldn't send the order", keptState],
    ],
    android: [
      ['sent', question, keptState],
      ['cancelled', question, keptState],
      ['error', noMailTitle, keptState],
    ],
  } as const;
  type Result = (typeof resultsByPlatform)['ios' | 'android'][number];
  const results: readonly Result[] =
    resultsByPlatform[Platform.OS as 'ios' | 'android'];

  it.each(results)('%s shows "%s"', async (status, text, expected) => {
    const app = await renderOrderPad({ lines: threeLines });
    const composer = await openComposer();

    await act(async () =>
      status === 'error'
        ? composer.fail(new Error('composeAsync failed'))
        : composer.close(status),
    );

    await screen.findByText(text);
    expect(await getStoredState(app)).toEqual(expected);
  });
});

describe('without a mail account', () => {
  async function openFallback() {
    fakeMailModules.isMailAvailable = false;
    const app = await renderOrderPad({ lines: threeLines });
    await pressButton('Send by email');
    await pressButton('Open in mail app');
    await screen.findByText(noMailTitle);
    return app;
  }

  it('copies the body and shares the CSV', async () => {
    await openFallback();

    await pressButton('Copy and share');

    await screen.findByText(question);
    expect(fakeMailModules.clipboardText).toContain('4 × AZ-MC050');
    expect(fakeMailModules.sharedUris).toEqual([
      expect.stringMatching(/\.csv$/),
    ]);
  });

  it.each([
    ['Yes, sent', 'Order sent', sentState],
    ['No, keep it', 'Review order', keptState],
  ])('follows the answer "%s"', async (answer, heading, expected) => {
    const app = await openFallback();
    await pressButton('Copy and share');

    await pressButton(answer);

    await screen.findByRole('heading', { name: heading });
    expect(await getStoredState(app)).toEqual(expected);
  });

  it('keeps the pad when the fallback is declined', async () => {
    const app = await openFallback();

    await pressButton('Cancel');

    await screen.findByText('Order not sent');
    expect(await getStoredState(app)).toEqual(keptState);
  });

  it('still asks when only the text could be copied', async () => {
    fakeMailModules.shareError = new Error('shareAsync failed');
    await openFallback();

    await pressButton('Copy and share');

    expect(await screen.findByText(question)).toBeOnTheScreen();
  });
});

describe('after a restart with the composer open', () => {
  it('saves the order and empties the pad on Yes', async () => {
    const app = await renderOrderPad({ lines: threeLines });
    await openComposer();
    await app.restartApp();

    await pressButton('Yes, sent');

    await screen.findByRole('heading', { name: 'Order sent' });
    expect(await getStoredState(app)).toEqual(sentState);
  });

  it('keeps the pad on No and does not ask again', async () => {
    const app = await renderOrderPad({ lines: threeLines });
    await openComposer();
    await app.restartApp();

    await pressButton('No, keep it');
    await app.restartApp('Order Pad');

    await screen.findByText('3 lines · 7 boxes');
    expect(screen.queryByText(question)).toBeNull();
  });
});

it('keeps what was added before the answer', async () => {
  const app = await renderOrderPad({ lines: threeLines });
  await openComposer();
  await pressButton('Back');
  await pressButton('Increase AZ-MC050');

  await finishComposer('sent');

  await screen.findByText('1 line that you added later is still on the pad.');
  expect(await app.getStoredLines()).toMatchObject([
    { partNumber: 'AZ-MC050', quantity: 1 },
  ]);
  expect(await app.getStoredOrders()).toMatchObject([{ lines: threeLines }]);
});

it('never overwrites an attachment that a mail app may still read', async () => {
  await renderOrderPad({ lines: threeLines });
  await openComposer();
  await finishComposer('cancelled');

  await pressButton('Open in mail app');

  await waitFor(() => expect(fakeMailModules.fileContentsByUri.size).toBe(2));
});

it('sends once on a double tap', async () => {
  await renderOrderPad({ lines: threeLines });
  await pressButton('Send by email');
  const button = await screen.findByRole('button', {
    name: 'Open in mail app',
  });

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await finishComposer('sent');

  await screen.findByRole('heading', { name: 'Order sent' });
  expect(fakeMailModules.composers).toHaveLength(1);
});

it('clears the PO reference and keeps the account number for the next order', async () => {
  await renderOrderPad({ lines: threeLines });
  await fillField('Account number', '40217');
  await fillField('PO reference', 'PO-1182');
  await openComposer();
  await finishComposer('sent');

  await pressButton('View order');
  await pressButton('Copy to pad');

  expect(await screen.findByLabelText('PO reference')).toHaveDisplayValue('');
  expect(screen.getByLabelText('Account number')).toHaveDisplayValue('40217');
});

describe('on a full disk', () => {
  it('opens no composer for an order that could not be stored', async () => {
    const app = await renderOrderPad({ lines: threeLines });
    await pressButton('Send by email');
    app.setDiskFull(true);

    await pressButton('Open in mail app');

    await screen.findByText("Couldn't save");
    expect(fakeMailModules.composers).toEqual([]);
  });

  it('keeps the pad when the CSV cannot be written', async () => {
    fakeMailModules.writeError = new Error('no space left on device');
    const app = await renderOrderPad({ lines: threeLines });
    await pressButton('Send by email');

    await pressButton('Open in mail app');

    await screen.findByText("Couldn't send the order");
    expect(await getStoredState(app)).toEqual(keptState);
  });

  it('asks about an unrecorded order instead of sending it again', async () => {
    const app = await renderOrderPad({ lines: threeLines });
    await openComposer();
    app.setDiskFull(true);
    await finishComposer('sent');
    await pressButton('Later');
    app.setDiskFull(false);

    await pressButton('Open in mail app');
    await pressButton('Yes, sent');

    await screen.findByRole('heading', { name: 'Order sent' });
    expect(fakeMailModules.composers).toHaveLength(1);
  });

  it('records a sent order on a retry', async () => {
    const app = await renderOrderPad({ lines: threeLines });
    await openComposer();
    app.setDiskFull(true);
    await finishComposer('sent');
    await screen.findByText('Sent, but not saved to history');

    app.setDiskFull(false);
    await pressButton('Retry');

    await screen.findByRole('heading', { name: 'Order sent' });
    expect(await getStoredState(app)).toEqual(sentState);
  });
});

describe('the checks before sending', () => {
  const justNow = new Date().toISOString();

  it.each([
    [
      'a discontinued line',
      { lines: [buildLine('AZ-AW300')] },
      'AZ-AW300 is no longer in the catalog and may not ship.',
    ],
    [
      'an unusual quantity',
      {
        lines: [buildLine('AZ-MC125', { quantity: 25 })],
        orders: [buildOrder()],
      },
      /AZ-MC125: 25 boxes, usually 1/,
    ],
    [
      'a repeated order',
      {
        lines: threeLines,
        orders: [buildOrder({ lines: threeLines, sentAt: justNow })],
      },
      'You already sent this order',
    ],
    [
      'lead in a lead-free shop',
      { lines: [buildLine('FL-P100')], settings: { leadFreeOnly: true } },
      '1 part contains lead',
    ],
  ])('point out %s without blocking', async (_, options, expected) => {
    await renderOrderPad(options);

    await openComposer();

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });
});
