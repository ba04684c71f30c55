import sampleCatalog from '../../../dev/catalog.json';
import { saveList } from '../../../src/database/user/savedListRepository';
import { MAX_LINE_COUNT } from '../../../src/domain/orderPad';
import type { AppPage } from '../../browser/AppPage';
import {
  buildLine,
  buildOrder,
  sampleHeader,
  seedHistory,
  seedPad,
} from '../../orderFixtures';
import type { Scene } from '../scene';
import { seedUserData } from '../seedUserData';

const DAY_MS = 24 * 60 * 60 * 1000;

function buildCatalogLine(partNumber: string, quantity: number, note = '') {
  const name = sampleCatalog.products.find(
    product => product.partNumber === partNumber,
  )?.name;
  return buildLine(partNumber, { name, quantity, note });
}

const usualLines = [
  buildCatalogLine('AZ-MC050', 4),
  buildCatalogLine('AZ-MC125', 2, 'Rush, bin is empty'),
  buildCatalogLine('FS-ST025', 1),
];

const flaggedLines = [
  buildCatalogLine('AZ-MC125', 25),
  buildCatalogLine('AZ-AW300', 1),
  buildCatalogLine('FL-P100', 2),
  buildCatalogLine('FS-RACK96', 998),
  buildLine('Valve caps, black', { productId: undefined, name: '' }),
];

const pastOrders = [0.1, 7, 14, 28, 45].map((ageInDays, index) =>
  buildOrder({
    id: `order-${index}`,
    header: { ...sampleHeader, poReference: `PO-${1181 - index}` },
    lines: index % 2 === 0 ? usualLines : flaggedLines.slice(1, 3),
    sentAt: new Date(Date.now() - ageInDays * DAY_MS).toISOString(),
  }),
);

const settings = {
  shopName: sampleHeader.shopName,
  accountNumber: sampleHeader.accountNumber,
  defaultRecipient: 'sales.midwest@example.com',
};

async function openComposer(app: AppPage) {
  await app.press(app.t('order.pad.send'));
  await app.press(app.t('order.preview.openMail'));
}

export const orderScenes: Scene[] = [
  {
    name: 'order-empty',
    async run(app, capture) {
      const { t } = app;
      await app.openTab('OrderPadTab');
      await capture('pad', t('order.pad.emptyTitle'));
      await app.press(t('order.history.title'));
      await capture('history', t('order.history.emptyTitle'));
      await app.press(t('order.backToPad'));
      await app.press(t('order.lists.title'));
      await capture('lists', t('order.lists.emptyTitle'));
      await app.press(t('order.backToPad'));
      await app.press(t('order.freeText.action'));
      await app.fill(t('order.freeText.field'), 'Valve caps, black');
      await capture('free-text', t('order.freeText.title'));
      await app.press(t('order.add'));
      await app.press(t('order.pad.send'));
      await capture('no-recipient', t('order.recipient.missing'));
      await app.press(t('order.recipient.pick'));
      await capture('contacts', 'orders@example.com');
    },
  },
  {
    name: 'order-send',
    settings,
    async run(app, capture) {
      const { t } = app;
      await seedUserData(app, database => seedPad(database, usualLines));
      await app.openTab('OrderPadTab');
      await capture('pad', 'AZ-MC050');
      await app.press(t('order.line.addNoteFor', { part: 'AZ-MC050' }));
      await capture('note', t('order.line.noteHint'));
      await app.press(t('order.line.remove'));
      await capture('removed', t('order.pad.removed'));
      await app.press(t('common.undo'));
      await app.press(t('order.pad.clear'));
      await capture('clear', t('order.pad.clearTitle'));
      await app.press(t('common.cancel'));
      await app.waitUntilOverlayCloses();
      await app.fill(t('order.header.poReference'), sampleHeader.poReference);
      await app
        .getText(t('order.header.title'))
        .evaluate(node => node.scrollIntoView());
      await capture('details', t('order.header.title'));
      await app.press(t('order.pad.send'));
      await capture('preview', t('order.preview.openMail'));
      await app.press(t('order.preview.openMail'));
      await capture('composer', 'New message');
      await app.page.reload();
      await capture('question', t('order.question.title'));
      await app.press(t('order.question.yes'));

      await capture('sent', sampleHeader.poReference);
    },
  },
  {
    name: 'order-no-mail',
    settings,
    prepare: dependencies => {
      dependencies.mailComposer = { compose: async () => 'unavailable' };
    },
    async run(app, capture) {
      await seedUserData(app, database => seedPad(database, usualLines));
      await app.openTab('OrderPadTab');
      await openComposer(app);
      await capture('fallback', app.t('order.sending.noMailTitle'));
      await app.press(app.t('common.cancel'));
      await capture('not-sent', app.t('order.sending.cancelled'));
    },
  },
  {
    name: 'order-flagged',
    settings: { ...settings, leadFreeOnly: true },
    async run(app, capture) {
      const { t } = app;
      await seedUserData(app, async database => {
        await seedHistory(database, pastOrders);
        await seedPad(database, flaggedLines);
      });
      await app.openTab('OrderPadTab');
      await capture('pad', t('order.line.discontinued'));
      const row = await app.getText('AZ-MC125').boundingBox();
      const y = row?.y ?? 0;
      await app.page.mouse.move(180, y - 10);
      await app.page.mouse.down();
      await app.page.mouse.move(40, y - 10, { steps: 10 });
      await app.page.mouse.up();
      await capture(
        'swipe',
        app.getControl(t('order.line.removePart', { part: 'AZ-MC125' })),
      );
      await app.press(t('common.stepper.increase', { subject: 'FS-RACK96' }));
      await capture(
        'quantity-limit',
        t('order.limits.quantity', { limit: 999 }),
      );

      await app.press(t('order.pad.send'));
      await capture('checks', t('order.checks.quantityTitle'));
    },
  },
  {
    name: 'order-reorder',
    settings,
    async run(app, capture) {
      const { t } = app;
      await seedUserData(app, async database => {
        await seedHistory(database, pastOrders);
        await saveList(database, {
          id: 'list-1',
          name: 'Weekly restock',
          createdAt: new Date().toISOString(),
          items: [...usualLines, ...flaggedLines.slice(1)],
        });
      });
      await app.openTab('OrderPadTab');
      await capture('suggestions', t('order.again.title'));
      await app.press(t('order.lists.title'));
      await capture('lists', 'Weekly restock');
      await app.press(/^Weekly restock/);
      await capture('list', t('order.lists.addToPad'));
      await app.press(t('order.lists.delete'));
      await capture('delete-list', t('order.lists.deleteMessage'));
      await app.press(t('common.cancel'));
      await app.press(t('common.back'));
      await app.press(t('common.back'));
      await app.press(t('order.history.title'));
      await capture('history', 'PO-1181');
      await app.press(/PO-1181/);
      await capture('order', t('order.detail.copy'));
      await app.press(t('order.lists.save'));
      await capture('name-list', t('order.lists.saveMessage'));
      await app.press(t('common.cancel'));
      await app.press(t('order.detail.copy'));
      await capture(
        'copied',
        t('order.pad.copied', { count: usualLines.length }),
      );
      await app.openTab('SettingsTab');
      await app.press(t('settings.history.clear'));
      await capture('clear-history', t('settings.history.confirmTitle'));
    },
  },
  {
    name: 'order-full',
    async run(app, capture) {
      const { t } = app;
      const lines = sampleCatalog.products
        .slice(0, MAX_LINE_COUNT)
        .map(product => buildCatalogLine(product.partNumber, 2));
      await seedUserData(app, database => seedPad(database, lines));
      await app.openTab('CatalogTab');
      await app.fill(t('catalog.searchLabel'), 'AZ-GAUGE');
      await app.press(t('order.addPart', { part: 'AZ-GAUGE' }));
      await capture('refused', t('order.limits.lineCountMessage'));
      await app.openTab('OrderPadTab');
      await capture('pad', t('order.pad.clear'));
      await app.press(t('order.pad.send'));

      await capture('no-recipient', t('order.recipient.missing'));
    },
  },
  {
    name: 'order-disk-full',
    settings,
    async run(app, capture) {
      const { t } = app;
      await seedUserData(app, async database => {
        await seedPad(database, usualLines.slice(0, 1));
        for (const table of ['pad_lines', 'pad_header_entries']) {
          await database.write(executor =>
            executor.exec(`CREATE TRIGGER fail_${table} BEFORE INSERT ON ${table}
              BEGIN SELECT RAISE(FAIL, 'database or disk is full'); END`),
          );
        }
      });
      await app.openTab('OrderPadTab');
      await app.fill(t('order.header.shopName'), 'Northside Tire & Auto');
      await app.press(t('common.stepper.increase', { subject: 'AZ-MC050' }));
      await capture('pad', t('common.saveFailed.message'));
    },
  },
];
