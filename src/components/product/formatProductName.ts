/** Joins each size to its unit, so that a line never breaks inside "1.25 oz". */
export function formatProductName(name: string): string {
  return name.replace(/(\d) (oz|g)\b/g, '$1\u00a0$2');
}
