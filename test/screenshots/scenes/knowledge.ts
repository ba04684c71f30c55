import type { Scene } from '../scene';

export const knowledgeScenes: Scene[] = [
  {
    name: 'knowledge',
    async run(app, capture) {
      const { t } = app;
      await app.openTab('KnowledgeTab');
      await app.getControl(t('knowledge.tabs.policies'), 'radio').waitFor();
      await capture('articles');
      await app.press(t('knowledge.tabs.policies'), 'radio');
      await capture('policies');
      await app.press(t('knowledge.tabs.contacts'), 'radio');
      await capture('contacts');
      await app.fill(t('knowledge.search'), 'clip');
      await capture('no-match');
      await app.press(new RegExp(t('knowledge.tabs.articles')), 'radio');
      await capture('search');
      await app.press(/clip styles/i);
      await capture('article');
      await app.getText('Stamped in').evaluate(node => node.scrollIntoView());
      await capture('article-table');
      await app.press(t('common.back'));
      await app.press(/installing clip-on/i);
      await app.getControl(t('knowledge.video.play')).scrollIntoViewIfNeeded();
      await capture('article-video');
      await app.page.evaluate(() =>
        rimwise.catalogApi.publish({
          deleted: { articleIds: ['installing-clip-on-weights'] },
        }),
      );
      await app.waitForText(t('knowledge.withdrawn.title'));
      await capture('article-withdrawn');
    },
  },
  {
    name: 'knowledge-offline',
    prepare: ({ catalogApi }) => catalogApi.setUnreachable(true),
    async run(app, capture) {
      await app.openTab('KnowledgeTab');
      await capture('not-downloaded');
    },
  },
];
