import type { Scene } from '../scene';

export const settingsScenes: Scene[] = [
  {
    name: 'settings',
    async run(app, capture) {
      const { t } = app;
      await app.openTab('SettingsTab');
      await capture('empty', t('settings.card.unnamed'));
      await app.fill(t('settings.shop.recipient'), 'orders@');
      await app.fill(t('settings.shop.name'), 'Northside Tire');
      await app.fill(t('settings.shop.accountNumber'), '40217');
      await capture('invalid-recipient', t('settings.shop.invalidEmail'));
      await app.press(t('settings.leadFree.title'), 'switch');
      await capture(
        'preferences',
        app.page.getByRole('switch', { checked: true }),
      );
      await app.page.evaluate(() => rimwise.catalogApi.setUnreachable(true));
      await app.press(t('settings.catalog.refresh'));
      await app
        .getControl(t('settings.history.clear'))
        .scrollIntoViewIfNeeded();
      await capture('refresh-failed', t('catalog.sync.failureHint.network'));
    },
  },
  {
    name: 'crash',
    prepare: dependencies => {
      dependencies.VideoPlayer = () => {
        throw new Error('VideoPlayer failed to render');
      };
    },
    async run(app, capture) {
      await app.openTab('KnowledgeTab');
      await app.press(/installing clip-on/i);
      await app.press(app.t('knowledge.video.play'));
      await capture('recovery', app.t('common.crash.title'));
    },
  },
];
