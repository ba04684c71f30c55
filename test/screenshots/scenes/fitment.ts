import type { AppPage } from '../../browser/AppPage';
import type { Scene } from '../scene';

const vins = {
  accord: '1HGCV1F37JA000001',
  camry: '4T1B11HK3JU000002',
  f150: '1FTFW1E88MF000003',
  tesla: '5YJ3E1EA1LF000004',
  wrongCheckDigit: '1HGCV1F30JA000000',
};

async function decodeVin(app: AppPage, vin: string) {
  await app.fill(app.t('fitment.vin.label'), vin);
  await app.press(app.t('fitment.vin.decode'));
}

export const fitmentScenes: Scene[] = [
  {
    name: 'fitment-vin',
    async run(app, capture) {
      const { t } = app;
      await capture('home-empty', t('catalog.sync.current'));
      await app.press(t('fitment.vin.label'));
      await capture('empty', t('fitment.vin.length'));
      await decodeVin(app, vins.wrongCheckDigit);
      await capture('not-recognised', t('fitment.failure.unknownVin.title'));
      for (const failure of ['unreachable', 'quota'] as const) {
        await app.page.evaluate(
          value => rimwise.vehicleService.setFailure(value),
          failure,
        );
        await decodeVin(app, vins.accord);
        await capture(failure, t(`fitment.failure.${failure}.title`));
      }
      await app.page.evaluate(() => rimwise.vehicleService.setFailure(null));
      await decodeVin(app, vins.tesla);
      await capture('no-match', t('fitment.result.noMatch.title'));
      await app.press(t('common.back'));
      await decodeVin(app, vins.camry);
      await capture('needs-trim', t('fitment.result.needsTrim.alloy'));
      await app.press('XSE');
      await capture('trim-chosen', t('fitment.result.checkFlange'));
      await app.press(t('common.back'));
      await decodeVin(app, vins.f150);
      await app.waitForText(t('fitment.result.checkFlange'));
      await app.openTab('FitmentTab');
      await app.getControl(/Tesla/).scrollIntoViewIfNeeded();
      await capture('home-recent', /Tesla/);
    },
  },
  {
    name: 'fitment-result',
    settings: { unit: 'oz', leadFreeOnly: true },
    async run(app, capture) {
      const { t } = app;
      const readingLabel = t('fitment.balancer.label', { unit: 'oz' });
      async function scrollToReading() {
        await app
          .getControl(readingLabel, 'textbox')
          .evaluate(node => node.scrollIntoView({ block: 'center' }));
      }
      await app.press(t('fitment.vin.label'));
      await decodeVin(app, vins.accord);
      await capture('all', t('fitment.result.tape'));
      await app.fill(readingLabel, '1.25');
      await capture(
        'answer',
        t('fitment.balancer.answer.clip', { difference: '' }),
      );
      await app.fill(readingLabel, '35 g');
      await app.press(t('order.addPart', { part: 'AZ-FN35' }));
      await scrollToReading();
      await capture(
        'clip',
        t('fitment.balancer.answer.clip', {
          difference: t('fitment.balancer.exact'),
        }),
      );
      await app.press(t('fitment.balancer.modes.tape'), 'radio');
      await capture('tape', '7 × 5 g');
      await app.press(new RegExp(t('fitment.rim.steel')), 'radio');
      await scrollToReading();
      await capture('no-tape', t('fitment.balancer.noProducts.tape.title'));
      await app.fill(readingLabel, 'abc');
      await capture('invalid', t('fitment.balancer.invalid.oz'));
    },
  },
  {
    name: 'fitment-picker',
    async run(app, capture) {
      const { t } = app;
      await app.press(t('fitment.picker.title.service'));
      await capture('years', '2018');
      await app.press('2018');
      await capture('makes', 'Acura');
      await app.fill(t('fitment.picker.make.filter'), 'zz');
      await capture(
        'no-match',
        t('fitment.picker.noMatch.title', { filterText: 'zz' }),
      );
      await app.fill(t('fitment.picker.make.filter'), 'toy');
      await app.press('Toyota');
      await app.press('Prius');
      await capture('no-trims', t('fitment.picker.noTrims.title'));
      await app.press(t('fitment.picker.change', { value: 'Prius' }));
      await app.press('Camry');
      await app.press('XSE');
      await capture('trims', t('fitment.picker.trim.title'));
    },
  },
  {
    name: 'fitment-offline',
    prepare: ({ catalogApi, vehicleService }) => {
      catalogApi.setUnreachable(true);
      vehicleService.setFailure('offline');
    },
    async run(app, capture) {
      const { t } = app;
      await app.press(t('fitment.picker.title.service'));
      await capture('picker', t('fitment.failure.offline.title'));
      await app.page.evaluate(() => rimwise.vehicleService.setFailure('quota'));
      await app.press(t('common.retry'));
      await capture('picker-quota', t('fitment.failure.quota.title'));
      await app.page.evaluate(() =>
        rimwise.vehicleService.setFailure('offline'),
      );
      await app.openTab('FitmentTab');
      await app.press(t('fitment.vin.label'));
      await decodeVin(app, vins.accord);
      await capture('vin', t('fitment.failure.offline.title'));
      await app.press(t('fitment.openPicker.savedGuide'));
      await capture('not-downloaded', t('catalog.sync.missing.title'));
    },
  },
  {
    name: 'fitment-guide',
    async run(app, capture) {
      await app.press(new RegExp(app.t('fitment.guide.title')));

      await capture('styles', app.t('fitment.guide.question'));
      await app.press(/^MC/);
      await capture('style', app.t('fitment.guide.vehicles'));
    },
  },
];
