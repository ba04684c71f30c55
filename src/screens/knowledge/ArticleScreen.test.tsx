import { act, screen, userEvent } from '@testing-library/react-native';
import { openURL } from 'expo-linking';

import {
  createFakeCatalogApi,
  sampleSnapshot,
} from '../../../test/fakes/fakeCatalogApi';
import { pressButton, renderApp } from '../../../test/renderApp';
import { fonts, lightColors, typography } from '../../theme';

jest.mock('expo-linking', () => ({ openURL: jest.fn(async () => true) }));

async function openArticle(bodyRich: string) {
  const article = {
    id: 'guide',
    kind: 'article' as const,
    title: 'Guide',
    bodyRich,
    tags: [],
    updatedAt: '2027-01-05T12:00:00Z',
  };
  const app = await renderApp({
    tab: 'Knowledge',
    catalogApi: createFakeCatalogApi({
      snapshot: { ...sampleSnapshot, articles: [article] },
    }),
  });
  await pressButton('Guide');
  await screen.findByText('Updated Jan 5, 2027');
  return app;
}

function findWebView() {
  return screen.root.findAll(node => String(node.type) === 'WebView')[0];
}

test('these tests load the source files that Metro bundles for phones', () => {
  expect(require.resolve('react-native-render-html')).toMatch(/src.index\.ts$/);
});

test.each([
  [
    'a paragraph',
    '<p>Sample</p>',
    {
      fontFamily: fonts.regular,
      fontSize: typography.bodyLarge.fontSize,
      color: lightColors.text,
    },
  ],
  [
    'a heading',
    '<h2>Sample</h2>',
    { fontFamily: fonts.bold, fontSize: typography.heading.fontSize },
  ],
  ['bold text', '<p>A <strong>Sample</strong></p>', { fontFamily: fonts.bold }],
  ['italic text', '<p>A <em>Sample</em></p>', { fontFamily: fonts.italic }],
  [
    'a link',
    '<p>A <a href="https://example.com">Sample</a></p>',
    { color: lightColors.primaryText, textDecorationLine: 'underline' },
  ],
  [
    'a table header',
    '<table><tr><th>Sample</th><td>Value</td></tr></table>',
    { fontFamily: fonts.bold },
  ],
] as const)('%s is styled', async (_description, html, expected) => {
  await openArticle(html);

  expect(screen.getByText('Sample')).toHaveStyle(expected);
});

test('an ordered list is numbered', async () => {
  await openArticle('<ol><li>Clean</li><li>Press</li></ol>');

  expect(screen.getByText(/^2\./)).toBeOnTheScreen();
});

test('entities are decoded', async () => {
  await openArticle('<p>&frac14; oz &amp; &lt;5 g&gt;</p>');

  expect(screen.getByText('¼ oz & <5 g>')).toBeOnTheScreen();
});

test('an image is named by its description', async () => {
  await openArticle('<p><img src="/images/a.png" alt="A rim gauge"></p>');

  expect(screen.getByRole('img', { name: 'A rim gauge' })).toBeOnTheScreen();
});

test('an https link opens', async () => {
  await openArticle('<p>See <a href="https://example.com/guide">this</a></p>');

  await userEvent.press(screen.getByText('this'));

  expect(openURL).toHaveBeenCalledWith('https://example.com/guide');
});

test('a link of another scheme does not open', async () => {
  await openArticle('<p>See <a href="http://example.com/guide">this</a></p>');

  await userEvent.press(screen.getByText('this'));

  expect(
    await screen.findByText("This link can't be opened"),
  ).toBeOnTheScreen();
  expect(openURL).not.toHaveBeenCalled();
});

test('a video loads only after a tap', async () => {
  await openArticle('<iframe src="https://example.com/video"></iframe>');
  expect(findWebView()).toBeUndefined();

  await pressButton('Play video');

  expect(findWebView()?.props.source).toMatchObject({
    uri: 'https://example.com/video',
  });
});

test('a video that fails to load says so', async () => {
  await openArticle('<iframe src="https://example.com/video"></iframe>');
  await pressButton('Play video');

  act(() => findWebView()?.props.onError());

  expect(screen.getByText("The video didn't load")).toBeOnTheScreen();
});

test('a video without https is not offered', async () => {
  await openArticle('<iframe src="http://example.com/video"></iframe>');

  expect(screen.queryByText('Play video')).toBeNull();
});

test('an open article that is withdrawn says so', async () => {
  const { catalogApi } = await openArticle('<p>Sample</p>');

  act(() => catalogApi.publish({ deleted: { articleIds: ['guide'] } }));

  expect(
    await screen.findByText('This article was withdrawn'),
  ).toBeOnTheScreen();
});
