export type LinkScheme = 'https' | 'mailto' | 'tel';

/** Returns the scheme of a link that may open, or null for any other link. */
export function getLinkScheme(url: string): LinkScheme | null {
  const scheme = /^(https(?=:\/\/)|mailto|tel):/i.exec(url)?.[1];
  return scheme ? (scheme.toLowerCase() as LinkScheme) : null;
}

export function isHttpsUrl(url: string): boolean {
  return getLinkScheme(url) === 'https';
}

/** Escapes `email` so that it cannot add headers to the link. */
export function buildMailtoUrl(email: string): string {
  return `mailto:${encodeURIComponent(email).replace('%40', '@')}`;
}

/** Keeps the digits. An extension follows a pause, so it never joins the number. */
export function buildTelUrl(phone: string): string {
  const parts = phone.split(/\s*(?:ext\.?|x|#|,)\s*(?=\d)/i);
  return `tel:${parts.map(part => part.replace(/[^\d+]/g, '')).join(',')}`;
}
