import { Parser } from 'htmlparser2';

/** These tags can sit inside a word; every other tag ends one. */
const INLINE_TAGS = new Set('a b code em i s span strong sub sup u'.split(' '));

/** Returns the plain text of an article's `html` and the `src` of its images. */
export function extractArticleContent(html: string): {
  text: string;
  imageUrls: string[];
} {
  const fragments: string[] = [];
  const imageUrls: string[] = [];
  const separateWords = (tagName: string) => {
    if (!INLINE_TAGS.has(tagName)) {
      fragments.push(' ');
    }
  };
  new Parser({
    onopentag(tagName, attributes) {
      separateWords(tagName);
      if (tagName === 'img' && attributes.src) {
        imageUrls.push(attributes.src);
      }
    },
    onclosetag: separateWords,
    ontext: text => fragments.push(text),
  }).end(html);
  return { text: fragments.join('').replace(/\s+/g, ' ').trim(), imageUrls };
}
