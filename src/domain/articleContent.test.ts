import { extractArticleContent } from './articleContent';

test('separates blocks, joins inline tags and decodes entities', () => {
  const html = '<h2>Clip</h2><p>Re<em>move</em> &amp; clean</p><td>MC</td>';
  expect(extractArticleContent(html).text).toBe('Clip Remove & clean MC');
});

test('lists image addresses and no video address', () => {
  const html =
    '<img src="/images/a?x=1&amp;y=2"><iframe src="https://example.com/v"></iframe>';
  expect(extractArticleContent(html).imageUrls).toEqual(['/images/a?x=1&y=2']);
});
