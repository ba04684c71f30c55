import type { FakeDependencies } from '../../../dev/createDevDependencies';
import type { AppPage } from '../../browser/AppPage';
import type { Scene } from '../scene';

declare global {
  /** What every later SELECT of the page does instead of answering. */
  var readFault: 'stall' | 'fail' | undefined;
}

function installReadFault({ sqlDriver }: FakeDependencies) {
  const openConnection = sqlDriver.open;
  sqlDriver.open = async fileName => {
    const connection = await openConnection(fileName);
    return {
      ...connection,
      async getAll(sql, parameters) {
        if (globalThis.readFault === 'stall') {
          await new Promise(() => undefined);
        }
        if (globalThis.readFault === 'fail') {
          throw new Error('disk I/O error');
        }
        return connection.getAll(sql, parameters);
      },
    };
  };
}

function setReadFault(app: AppPage, fault: typeof readFault) {
  return app.page.evaluate(value => (globalThis.readFault = value), fault);
}

export const storageScenes: Scene[] = [
  {
    name: 'storage',
    prepare: installReadFault,
    async run(app, capture) {
      const { t } = app;
      const skeleton = app.getControl(t('common.loading'), 'progressbar');
      await app.waitForText(t('catalog.sync.current'));
      await setReadFault(app, 'fail');
      await app.openTab('CatalogTab');
      await capture('read-failed-catalog', t('common.loadFailed.title'));
      await app.openTab('OrderPadTab');
      await capture('read-failed-pad', t('common.loadFailed.title'));
      await setReadFault(app, undefined);
      await app.openTab('CatalogTab');
      await app.press(t('common.retry'));
      await app.waitForText('FS-AW025');
      await setReadFault(app, 'stall');
      await app.press(/, FS-AW025/);
      await capture('loading-product', skeleton);
      await app.openTab('KnowledgeTab');
      await capture('loading-list', skeleton);
    },
  },
  {
    name: 'storage-slow',
    prepare: installReadFault,
    async run(app, capture) {
      await app.waitForText(app.t('catalog.sync.current'));
      await setReadFault(app, 'stall');
      await app.openTab('CatalogTab');
      await capture(
        'catalog',
        app.getControl(app.t('common.loading'), 'progressbar'),
      );
    },
  },
  {
    name: 'storage-unavailable',
    prepare: ({ sqlDriver }) => {
      sqlDriver.open = () => Promise.reject(new Error('disk I/O error'));
    },
    run: (app, capture) =>
      capture('launch', app.t('common.storageFailed.title')),
  },
];
