import type { AppPage } from '../../browser/AppPage';
import { getSampleProduct } from '../../catalogFixtures';
import type { Scene } from '../scene';

async function openCatalog(app: AppPage, searchText: string) {
  await app.openTab('CatalogTab');
  await app.getControl(app.t('catalog.rail.all')).waitFor();
  await app.fill(app.t('catalog.searchLabel'), searchText);
}

async function openProduct(app: AppPage, partNumber: string) {
  await openCatalog(app, partNumber);
  await app.press(new RegExp(`, ${partNumber}`));
  await app.getControl(app.t('catalog.detail.add')).waitFor();
}

export const catalogScenes: Scene[] = [
  {
    name: 'catalog',
    async run(app, capture) {
      const { t } = app;
      await openCatalog(app, '');
      await capture('all');
      await app.press(t('catalog.rail.clip'));
      await app.press(
        t('catalog.filters.filterBy', { name: t('catalog.filters.line') }),
      );
      await app.press('Apex');
      await app.press('MC');
      await capture('filter-sheet');
      await app.press(t('catalog.filters.show', { count: 12 }));
      await app.press(t('order.addPart', { part: 'AZ-MC050' }));
      await capture('filtered');
      await app.press(t('catalog.rail.tool'));
      await app.press(t('catalog.filters.clear'));
      await app.press(t('catalog.rail.other'));
      await capture('other-parts');
      await app.press(t('catalog.rail.all'));
      await app.fill(t('catalog.searchLabel'), 'p 1 oz');
      await capture('lead');
      await app.fill(t('catalog.searchLabel'), 'spark plug');
      await capture('no-match');
      await app.fill(t('catalog.searchLabel'), 'tape');
      await app.page.evaluate(() => {
        rimwise.catalogApi.setUnreachable(true);
      });
      await app.openTab('FitmentTab');
      await app.press(t('catalog.sync.current'));
      await app.openTab('CatalogTab');
      await capture('refresh-failed');
    },
  },
  {
    name: 'catalog-product',
    async run(app, capture) {
      const { t } = app;
      await openProduct(app, 'AZ-MC125');
      await capture('detail');
      await app.press(t('catalog.detail.allSizes'));
      await app.press(t('order.addPart', { part: 'AZ-MC050' }));
      await capture('size-grid');
      await app.press(t('common.back'));
      await app.press(t('catalog.detail.add'));
      await app
        .getText(t('catalog.detail.articles'))
        .evaluate(node => node.scrollIntoView());
      await capture('added');
      await app.page.evaluate(
        product =>
          rimwise.catalogApi.publish({
            products: [{ ...product, active: false }],
          }),
        getSampleProduct('AZ-MC125'),
      );
      await app
        .getText(t('catalog.detail.discontinued.title'))
        .scrollIntoViewIfNeeded();
      await capture('discontinued');
      await app.page.evaluate(() =>
        rimwise.catalogApi.publish({ deleted: { productIds: ['az-mc125'] } }),
      );
      await app.waitForText(t('catalog.detail.missing.title'));
      await capture('deleted');
    },
  },
  {
    name: 'catalog-lead-free',
    settings: { leadFreeOnly: true, unit: 'g' },
    async run(app, capture) {
      await openCatalog(app, 'p 1 oz');
      await capture('hidden');
      await openProduct(app, 'FS-RACK96');
      await capture('long-name');
    },
  },
  {
    name: 'catalog-first-launch',
    prepare: ({ catalogApi }) => catalogApi.setUnreachable(true),
    async run(app, capture) {
      await app.openTab('CatalogTab');
      await capture('offline');
      await app.page.evaluate(() => {
        rimwise.catalogApi.setUnreachable(false);
        rimwise.catalogApi.pauseDownloads();
      });
      await app.press(app.t('catalog.sync.missing.action'));
      await capture('downloading');
    },
  },
];
