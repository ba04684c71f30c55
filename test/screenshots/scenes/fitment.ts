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

async function typeCode(app: AppPage, code: string) {
  await app.press(app.t('scanner.product.manualEntry'));
  await app.fill(app.t('scanner.product.codeLabel'), code);
  await app.press(app.t('scanner.product.confirmCode'));
}

async function openProductScanner(app: AppPage) {
  await app.openTab('CatalogTab');
  await app.press(app.t('catalog.scan'));
}

export const fitmentScenes: Scene[] = [
  {
    name: 'fitment-vin',
    async run(app, capture) {
      const { t } = app;
      await app.waitForText(t('catalog.sync.current'));
      await capture('home-empty');
      await app.press(t('fitment.vin.label'));
      await capture('empty');
      await decodeVin(app, vins.wrongCheckDigit);
      await app.waitForText(t('fitment.failure.unknownVin.title'));
      await capture('not-recognised');
      await decodeVin(app, vins.tesla);
      await app.waitForText(t('fitment.result.noMatch.title'));
      await capture('no-match');
      await app.press(t('common.back'));
      await decodeVin(app, vins.camry);
      await app.waitForText(t('fitment.result.needsTrim.alloy'));
      await capture('needs-trim');
      await app.press('XSE');
      await capture('trim-chosen');
      await app.press(t('common.back'));
      await decodeVin(app, vins.f150);
      await app.waitForText(t('fitment.groups.clip'));
      await app.openTab('FitmentTab');
      await app.getControl(/Tesla/).scrollIntoViewIfNeeded();
      await capture('home-recent');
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
      await app.waitForText(t('fitment.result.tape'));
      await capture('all');
      await app.fill(readingLabel, '1.25');
      await app.press(t('order.addPart', { part: 'AZ-FN35' }));
      await scrollToReading();
      await capture('clip');
      await app.press(t('fitment.balancer.modes.tape'), 'radio');
      await capture('tape');
      await app.press(new RegExp(t('fitment.rim.steel')), 'radio');
      await scrollToReading();
      await capture('no-tape');
      await app.fill(readingLabel, 'abc');
      await capture('invalid');
    },
  },
  {
    name: 'fitment-picker',
    async run(app, capture) {
      const { t } = app;
      await app.press(t('fitment.picker.title.service'));
      await capture('years');
      await app.press('2018');
      await capture('makes');
      await app.fill(t('fitment.picker.make.filter'), 'zz');
      await capture('no-match');
      await app.fill(t('fitment.picker.make.filter'), 'toy');
      await app.press('Toyota');
      await app.press('Prius');
      await capture('no-trims');
      await app.press(t('fitment.picker.change', { value: 'Prius' }));
      await app.press('Camry');
      await app.press('XSE');
      await capture('trims');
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
      await capture('picker');
      await app.openTab('FitmentTab');
      await app.press(t('fitment.vin.label'));
      await decodeVin(app, vins.accord);
      await capture('vin');
      await app.press(t('fitment.openPicker.savedGuide'));
      await capture('not-downloaded');
    },
  },
  {
    name: 'fitment-guide',
    async run(app, capture) {
      await app.press(new RegExp(app.t('fitment.guide.title')));
      await app.getControl(/^MC/).waitFor();
      await capture('styles');
      await app.press(/^MC/);
      await capture('style');
    },
  },
  {
    name: 'scanner',
    permissions: ['camera'],
    async run(app, capture) {
      const { t } = app;
      await app.press(t('fitment.vin.label'));
      await app.press(t('fitment.vin.scan'));
      await app.press(t('scanner.torchOn'));
      await capture('vin');
      await app.press(t('common.close'));
      await openProductScanner(app);
      await capture('empty');
      await typeCode(app, 'FS-ST025');
      await typeCode(app, 'AZ-MC125');
      await app.waitForText(/AZ-MC125 ·/);
      await capture('added');
      await typeCode(app, 'AZ-AW300');
      await capture('discontinued');
      await typeCode(app, '2000000000015');
      await capture('unknown');
    },
  },
  {
    name: 'scanner-failed',
    permissions: ['camera'],
    prepare: () => {
      navigator.mediaDevices.getUserMedia = () =>
        Promise.reject(new DOMException('Camera in use', 'NotReadableError'));
    },
    async run(app, capture) {
      await openProductScanner(app);
      await app.waitForText(app.t('scanner.camera.failed.title'));
      await capture('product');
    },
  },
  {
    name: 'scanner-denied',
    permissions: [],
    async run(app, capture) {
      const { t } = app;
      await app.press(t('fitment.vin.label'));
      await app.press(t('fitment.vin.scan'));
      await app.waitForText(t('scanner.camera.denied.title'));
      await capture('vin');
      await app.press(t('scanner.vin.manualEntry'));
      await openProductScanner(app);
      await app.waitForText(t('scanner.camera.denied.title'));
      await capture('product');
    },
  },
];
