import type { MixedStyleRecord } from 'react-native-render-html';

import { fonts, spacing, typography, type Colors } from '../../theme';

export function createArticleTagStyles(
  colors: Colors,
  fontScale: number,
): MixedStyleRecord {
  // The font family carries weight and slant; see `fonts`.
  const bold = { fontFamily: fonts.bold, fontWeight: 'normal' } as const;
  const italic = { fontFamily: fonts.italic, fontStyle: 'normal' } as const;
  const block = { marginTop: 0, marginBottom: spacing.lg };
  const heading = { ...bold, marginTop: spacing.sm, marginBottom: spacing.sm };
  const subheading = { ...typography.section, ...heading };
  // The renderer clips a list's markers to this padding.
  const list = { ...block, paddingLeft: spacing.xl * fontScale };
  const cell = { ...typography.body, padding: spacing.sm };
  return {
    h1: { ...typography.title, ...heading },
    h2: { ...typography.heading, ...heading },
    h3: subheading,
    h4: subheading,
    h5: subheading,
    h6: subheading,
    p: block,
    strong: bold,
    b: bold,
    em: italic,
    i: italic,
    a: { color: colors.primaryText, textDecorationColor: colors.primaryText },
    ul: list,
    ol: list,
    li: { marginBottom: spacing.xs, paddingLeft: spacing.xs },
    hr: { ...block, backgroundColor: colors.border },
    blockquote: {
      ...block,
      marginLeft: 0,
      marginRight: 0,
      paddingTop: spacing.lg,
      paddingHorizontal: spacing.lg,
      borderLeftWidth: spacing.xs,
      borderLeftColor: colors.primary,
      backgroundColor: colors.surface,
    },
    thead: { backgroundColor: colors.surface },
    th: { ...cell, ...bold },
    td: { ...cell, borderTopWidth: 1, borderTopColor: colors.border },
  };
}
