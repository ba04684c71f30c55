import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import RenderHtml, { type RenderHTMLProps } from 'react-native-render-html';

import { useOpenLink } from '../../hooks/useOpenLink';
import {
  fonts,
  maxFontScale,
  spacing,
  typography,
  useTheme,
} from '../../theme';
import { articleElementModels, articleRenderers } from './articleRenderers';
import { createArticleTagStyles } from './articleTagStyles';

/**
 * React 19 ignores the library's `defaultProps` in the code that phones load,
 * which would leave all text unstyled. Every default is therefore explicit.
 */
const engineConfig = {
  htmlParserOptions: { decodeEntities: true },
  emSize: typography.bodyLarge.fontSize,
  enableUserAgentStyles: true,
  enableCSSInlineProcessing: false,
  ignoredDomTags: [],
  ignoredStyles: [],
  classesStyles: {},
  customHTMLElementModels: articleElementModels,
  systemFonts: Object.values(fonts),
  fallbackFonts: {
    serif: fonts.regular,
    'sans-serif': fonts.regular,
    monospace: fonts.medium,
  },
  defaultTextProps: { maxFontSizeMultiplier: maxFontScale.content },
  renderers: articleRenderers,
} satisfies Partial<RenderHTMLProps>;

export function ArticleBody({ html }: { html: string }) {
  const { colors } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const openLink = useOpenLink();
  const source = useMemo(() => ({ html }), [html]);
  const themedConfig = useMemo(
    () =>
      ({
        baseStyle: { ...typography.bodyLarge, color: colors.text },
        tagsStyles: createArticleTagStyles(colors, fontScale),
        renderersProps: { a: { onPress: (_event, url) => void openLink(url) } },
      }) satisfies Partial<RenderHTMLProps>,
    [colors, fontScale, openLink],
  );
  return (
    <RenderHtml
      {...engineConfig}
      {...themedConfig}
      source={source}
      contentWidth={width - 2 * spacing.lg}
    />
  );
}
