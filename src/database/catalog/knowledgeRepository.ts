import type { Article, ArticleKind, Contact } from '../../domain/catalog';
import { removePluralEnding, splitWords } from '../../domain/searchText';
import type { Database } from '../Database';

export interface ArticleSummary {
  id: string;
  kind: ArticleKind;
  title: string;
  excerpt: string;
  imageUrl: string | null;
}

interface KnowledgeMatches {
  articles: ArticleSummary[];
  contactIds: Contact['id'][];
}

const EXCERPT_LENGTH = 140;

/** Finds the articles and contacts that have a word starting with each word of `text`. */
export function searchKnowledge(
  database: Database,
  text: string,
): Promise<KnowledgeMatches> {
  const words = splitWords(text).map(removePluralEnding);
  const condition = ['TRUE', ...words.map(() => 'instr(search_text, ?)')].join(
    ' AND ',
  );
  const prefixes = words.map(word => ` ${word}`);
  return database.read(async executor => {
    const articles = await executor.getAll<ArticleSummary>(
      `SELECT id, kind, title, substr(plain_text, 1, ${EXCERPT_LENGTH}) AS excerpt,
              image_urls ->> 0 AS imageUrl
       FROM articles WHERE ${condition} ORDER BY title COLLATE NOCASE`,
      prefixes,
    );
    const contacts = await executor.getAll<{ id: string }>(
      `SELECT id FROM contacts WHERE ${condition}`,
      prefixes,
    );
    return {
      articles: sortTitleMatchesFirst(articles, words),
      contactIds: contacts.map(contact => contact.id),
    };
  });
}

function sortTitleMatchesFirst(articles: ArticleSummary[], words: string[]) {
  const titleMatches = new Set(
    articles.filter(({ title }) => {
      const titleWords = splitWords(title);
      return words.every(word =>
        titleWords.some(titleWord => titleWord.startsWith(word)),
      );
    }),
  );
  return [...new Set([...titleMatches, ...articles])];
}

export async function getArticle(
  database: Database,
  id: string,
): Promise<Article | null> {
  const [row] = await database.read(executor =>
    executor.getAll<Omit<Article, 'tags'> & { tags: string }>(
      `SELECT id, kind, title, tags, body_rich AS bodyRich, updated_at AS updatedAt
       FROM articles WHERE id = ?`,
      [id],
    ),
  );
  return row ? { ...row, tags: JSON.parse(row.tags) } : null;
}
