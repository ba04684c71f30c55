import type { AppPage } from '../../browser/AppPage';
import { showLabel } from '../cameraFeed';
import type { Scene } from '../scene';

const weightLabel = { title: 'MC 1.25 oz · 25 pcs', code: 'AZ-MC125' };

async function openVinScanner(app: AppPage) {
  await app.press(app.t('fitment.vin.label'));
  await app.press(app.t('fitment.vin.scan'));
}

async function openProductScanner(app: AppPage) {
  await app.openTab('CatalogTab');
  await app.press(app.t('catalog.scan'));
}

export const scannerScenes: Scene[] = [
  {
    name: 'scanner',
    permissions: ['camera'],
    async run(app, capture) {
      const { t } = app;
      await showLabel(app, {
        title: 'VIN',
        code: '1HGCV1F37JA000001',
        surface: 'door',
        isOutOfFocus: true,
      });
      await openVinScanner(app);
      await app.press(t('scanner.torchOn'));
      await capture('vin', t('scanner.vin.hint'));
      await app.press(t('common.close'));
      await showLabel(app, { ...weightLabel, isOutOfFocus: true });
      await openProductScanner(app);
      await capture('empty', t('scanner.product.hint'));
      await app.press(t('scanner.product.manualEntry'));
      await app.fill(t('scanner.product.codeLabel'), 'FS-ST025');
      await capture('typed-code', t('scanner.product.confirmCode'));
      await app.press(t('scanner.product.confirmCode'));
      await app.waitForText(/FS-ST025 ·/);
      await showLabel(app, weightLabel);
      await capture('added', /AZ-MC125 ·/);
      await showLabel(app, { title: 'AW 3.00 oz · 25 pcs', code: 'AZ-AW300' });
      await capture(
        'discontinued',
        t('scanner.product.discontinued', { partNumber: 'AZ-AW300' }),
      );
      await showLabel(app, { title: 'Valve caps', code: 'VC-100' });
      await capture('unknown', t('scanner.product.unknown'));
      await app.press(t('common.done'));
      await app.page.evaluate(() => {
        navigator.mediaDevices.getUserMedia = () =>
          Promise.reject(new DOMException('Camera in use', 'NotReadableError'));
      });
      await app.press(t('catalog.scan'));
      await capture('camera-failed', t('scanner.camera.failed.title'));
    },
  },
  {
    name: 'scanner-permission',
    permissions: [],
    prepare: () => {
      // The system's prompt stays open.
      navigator.permissions.query = async () =>
        ({ state: 'prompt' }) as PermissionStatus;
      navigator.mediaDevices.getUserMedia = () => new Promise(() => undefined);
    },
    async run(app, capture) {
      await openProductScanner(app);
      await capture('not-asked', app.t('scanner.camera.notAsked.title'));
    },
  },
  {
    name: 'scanner-denied',
    permissions: [],
    async run(app, capture) {
      const { t } = app;
      await openVinScanner(app);
      await capture('vin', t('scanner.camera.denied.title'));
      await app.press(t('scanner.vin.manualEntry'));
      await openProductScanner(app);
      await capture('product', t('scanner.camera.denied.title'));
    },
  },
];
