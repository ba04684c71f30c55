import type { Scene } from '../scene';

export const knowledgeScenes: Scene[] = [
  {
    name: 'knowledge',
    async run(app, capture) {
      const { t } = app;
      await app.openTab('KnowledgeTab');

      await capture('articles', 'Applying adhesive weights');
      await app.press(t('knowledge.tabs.policies'), 'radio');
      await capture('policies', 'Limited warranty');
      await app.press(t('knowledge.tabs.contacts'), 'radio');
      await capture('contacts', 'orders@example.com');
      await app.fill(t('knowledge.search'), 'clip');
      await capture('no-match', t('knowledge.noMatch.message'));
      await app.press(new RegExp(t('knowledge.tabs.articles')), 'radio');
      await capture('search', /clip styles/i);
      await app.press(/clip styles/i);
      await capture('article', 'Styles at a glance');
      await app
        .getText('Styles at a glance')
        .evaluate(node => node.scrollIntoView());
      await capture('article-table', 'Stamped in');
      await app.press(t('common.back'));
      await app.press(/installing clip-on/i);
      await app.getControl(t('knowledge.video.play')).scrollIntoViewIfNeeded();
      await capture('article-video', t('knowledge.video.play'));
      await app.page.evaluate(() =>
        rimwise.catalogApi.publish({
          deleted: { articleIds: ['installing-clip-on-weights'] },
        }),
      );
      await capture('article-withdrawn', t('knowledge.withdrawn.title'));
    },
  },
  {
    name: 'knowledge-offline',
    prepare: ({ catalogApi }) => catalogApi.setUnreachable(true),
    async run(app, capture) {
      await app.openTab('KnowledgeTab');
      await capture('not-downloaded', app.t('catalog.sync.missing.title'));
    },
  },
];
