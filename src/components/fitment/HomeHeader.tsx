import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { maxFontScale, sizes, spacing, useTheme } from '../../theme';
import { CatalogStatusBadge } from '../catalog/CatalogStatusBadge';
import { WheelDrawing } from '../illustrations/WheelDrawing';
import { FocusedStatusBar, Text } from '../ui';

export function HomeHeader() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { marginTop: insets.top }]}>
      <FocusedStatusBar style="auto" />
      <WheelDrawing size={sizes.icon + spacing.xs} color={colors.primary} />
      <Text
        role="heading"
        variant="wordmark"
        maxFontSizeMultiplier={maxFontScale.bar}
        style={styles.wordmark}
      >
        {t('common.appName')}
      </Text>
      <CatalogStatusBadge />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.header,
    paddingHorizontal: spacing.lg,
  },
  wordmark: { flexGrow: 1, flexShrink: 0 },
});
