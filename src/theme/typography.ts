import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_400Regular_Italic } from '@expo-google-fonts/inter/400Regular_Italic';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import MaterialDesignIcons from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';

export const fontAssets = {
  MaterialDesignIcons,
  Inter_400Regular,
  Inter_400Regular_Italic,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  Inter_800ExtraBold,
};

/** Each weight is a family: Android falls back to Roboto for a `fontWeight`. */
export const fonts = {
  regular: 'Inter_400Regular',
  italic: 'Inter_400Regular_Italic',
  medium: 'Inter_500Medium',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extraBold: 'Inter_800ExtraBold',
} satisfies Record<string, keyof typeof fontAssets>;

function createTextStyle(
  fontFamily: string,
  fontSize: number,
  lineHeight: number,
  letterSpacing = 0,
) {
  return { fontFamily, fontSize, lineHeight, letterSpacing };
}

export const typography = {
  /** The clip style, which is read at arm's length. */
  hero: createTextStyle(fonts.extraBold, 40, 44, -1),
  display: createTextStyle(fonts.extraBold, 28, 32, -0.8),
  wordmark: createTextStyle(fonts.extraBold, 22, 28, -0.6),
  title: createTextStyle(fonts.semiBold, 22, 28, -0.3),
  heading: createTextStyle(fonts.semiBold, 20, 26, -0.3),
  code: createTextStyle(fonts.bold, 20, 26, 0.8),
  section: createTextStyle(fonts.bold, 17, 22, -0.2),
  subtitle: createTextStyle(fonts.semiBold, 17, 22, -0.2),
  bodyLarge: createTextStyle(fonts.regular, 17, 26),
  body: createTextStyle(fonts.regular, 15, 21),
  bodyStrong: createTextStyle(fonts.semiBold, 15, 20),
  caption: createTextStyle(fonts.regular, 13, 18),
  captionItalic: createTextStyle(fonts.italic, 13, 18),
  captionStrong: createTextStyle(fonts.semiBold, 13, 18),
  label: createTextStyle(fonts.medium, 12, 16),
  labelStrong: createTextStyle(fonts.semiBold, 12, 16),
};

export type TextVariant = keyof typeof typography;

/** The largest font scale for content, and for bars that cannot grow. */
export const maxFontScale = { content: 2, bar: 1.3 };
