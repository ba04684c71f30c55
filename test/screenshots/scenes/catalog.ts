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
      await capture('all', 'FS-AW025');
      await app.press(t('catalog.rail.clip'));
      await app.press(
        t('catalog.filters.filterBy', { name: t('catalog.filters.line') }),
      );
      await app.press('Apex');
      await app.press('MC');
      await capture('filter-sheet', t('catalog.filters.show', { count: 12 }));
      await app.press(t('catalog.filters.show', { count: 12 }));
      await app.waitUntilOverlayCloses();
      await app.press(t('order.addPart', { part: 'AZ-MC050' }));
      await capture('filtered', t('order.viewPad'));
      await app.press(t('catalog.rail.tool'));
      await app.press(t('catalog.filters.clear'));
      await app.press(t('catalog.rail.other'));
      await capture('other-parts', 'FS-DISPENSER');
      await app.press(t('catalog.rail.all'));
      await app.fill(t('catalog.searchLabel'), 'p 1 oz');
      await capture('lead', 'FL-P100');
      await app.fill(t('catalog.searchLabel'), 'spark plug');
      await capture('no-match', t('catalog.noResults.title'));
      await app.fill(t('catalog.searchLabel'), 'tape');
      await app.page.evaluate(() => {
        rimwise.catalogApi.setUnreachable(true);
      });
      await app.openTab('FitmentTab');
      await app.press(t('catalog.sync.current'));
      await app.openTab('CatalogTab');
      await capture('refresh-failed', t('catalog.sync.savedCopy'));
    },
  },
  {
    name: 'catalog-product',
    async run(app, capture) {
      const { t } = app;
      await openProduct(app, 'AZ-MC125');
      await capture('detail', t('catalog.detail.sizes'));
      await app.press(t('catalog.detail.allSizes'));
      await app.press(t('order.addPart', { part: 'AZ-MC050' }));
      await capture('size-grid', t('order.viewPad'));
      await app.press(
        t('common.stepper.value', { subject: 'AZ-MC050', value: 1 }),
      );
      await app.fill(t('common.stepper.field'), '1200');
      await app.press(t('common.stepper.confirm'));
      await capture(
        'quantity-dialog',
        t('common.stepper.range', { min: 1, max: 999 }),
      );
      await app.press(t('common.cancel'));
      await app.press(
        t('catalog.sizeGrid.binLabelsFor', { series: 'MC coated zinc' }),
      );
      await capture('bin-labels', t('labels.hint'));
      await app.press(t('common.back'));
      await app.press(t('common.back'));
      await app.press(t('catalog.detail.add'));
      await app
        .getText(t('catalog.detail.articles'))
        .evaluate(node => node.scrollIntoView());
      await capture('added', t('catalog.detail.added', { count: 1 }));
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
      await capture('discontinued', t('catalog.detail.discontinued.title'));
      await app.page.evaluate(() =>
        rimwise.catalogApi.publish({ deleted: { productIds: ['az-mc125'] } }),
      );
      await capture('deleted', t('catalog.detail.missing.title'));
    },
  },
  {
    name: 'catalog-lead-free',
    settings: { leadFreeOnly: true, unit: 'g' },
    async run(app, capture) {
      await openCatalog(app, 'p 1 oz');
      await capture('hidden', app.t('catalog.lead.hidden', { count: 1 }));
      await openProduct(app, 'FS-RACK96');
      await capture('long-name', app.t('catalog.detail.boxQuantity'));
    },
  },
  {
    name: 'catalog-first-launch',
    prepare: ({ catalogApi }) => catalogApi.setUnreachable(true),
    async run(app, capture) {
      await app.openTab('CatalogTab');
      await capture('offline', app.t('catalog.sync.missing.title'));
      await app.page.evaluate(() => {
        rimwise.catalogApi.setUnreachable(false);
        rimwise.catalogApi.pauseDownloads();
      });
      await app.press(app.t('catalog.sync.missing.action'));
      await capture('downloading', app.t('catalog.sync.phase.downloading'));
    },
  },
];
