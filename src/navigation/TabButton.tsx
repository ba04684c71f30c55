import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { Icon, Text, Touchable, type IconName } from '../components/ui';
import {
  createThemedStyles,
  radius,
  sizes,
  spacing,
  useIsCompact,
} from '../theme';
import type { TabParamList } from './routes';

const tabIcons: Record<keyof TabParamList, IconName> = {
  FitmentTab: 'car-side',
  CatalogTab: 'view-grid-outline',
  OrderPadTab: 'clipboard-list-outline',
  KnowledgeTab: 'book-open-page-variant-outline',
  SettingsTab: 'cog-outline',
};

interface TabButtonProps {
  name: keyof TabParamList;
  isSelected: boolean;
  /** Shown as a badge when above zero. */
  lineCount: number;
  onPress: () => void;
}

export function TabButton({
  name,
  isSelected,
  lineCount,
  onPress,
}: TabButtonProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isCompact = useIsCompact();
  const label = t(`common.tabs.${name}`);
  const color = isSelected ? 'onPrimary' : 'text';
  return (
    <Touchable
      // iOS has no trait for a tab, and would read it as plain text.
      role={Platform.OS === 'ios' ? 'button' : 'tab'}
      label={label}
      aria-selected={isSelected}
      aria-valuetext={
        lineCount > 0
          ? t('common.tabs.lineCount', { count: lineCount })
          : undefined
      }
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      style={[
        styles.tab,
        isCompact && styles.compactTab,
        isSelected && styles.selectedTab,
      ]}
    >
      <View>
        <Icon name={tabIcons[name]} color={color} />
        {lineCount > 0 && (
          <View style={styles.badgeSlot}>
            <View style={[styles.badge, isSelected && styles.selectedBadge]}>
              <Text
                variant="labelStrong"
                color={isSelected ? 'primary' : 'onPrimary'}
                allowFontScaling={false}
              >
                {lineCount}
              </Text>
            </View>
          </View>
        )}
      </View>
      <Text
        variant="label"
        color={color}
        numberOfLines={1}
        allowFontScaling={false}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  tab: {
    flexGrow: 1,
    flexBasis: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: sizes.field + spacing.xs,
    borderRadius: radius.tile,
  },
  compactTab: { flexBasis: 'auto', minWidth: sizes.touchTarget },
  selectedTab: { backgroundColor: colors.primary },
  // A longer count grows to both sides, so it never hides the icon.
  badgeSlot: {
    position: 'absolute',
    top: -spacing.xs - spacing.xxs,
    left: spacing.sm,
    width: sizes.touchTarget,
    alignItems: 'center',
  },
  badge: {
    alignItems: 'center',
    minWidth: sizes.iconMedium,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.xxs,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
  selectedBadge: { backgroundColor: colors.onPrimary },
}));
