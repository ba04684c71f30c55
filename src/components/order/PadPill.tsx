import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { usePadTotals } from '../../hooks/useOrderPad';
import {
  createThemedStyles,
  maxFontScale,
  radius,
  sizes,
  spacing,
} from '../../theme';
import { Icon, Text, Touchable } from '../ui';
import { useOrderFormatter } from './useOrderFormatter';

/** The bottom padding that lets a list scroll clear of the pill. */
export const padPillClearance = sizes.field + 2 * spacing.lg;

/** Floats at the bottom of its parent while the pad has lines. */
export function PadPill() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const totals = usePadTotals();
  const summary = useOrderFormatter().formatCounts(totals);
  if (totals.lineCount === 0) {
    return null;
  }
  return (
    <Touchable
      label={`${t('order.viewPad')}, ${summary}`}
      onPress={() =>
        navigation.navigate('OrderPadTab', { screen: 'OrderPad', pop: true })
      }
      style={styles.pill}
    >
      <View style={styles.circle}>
        <Icon
          name="clipboard-list-outline"
          size={sizes.iconMedium}
          color="primary"
        />
      </View>
      <View>
        <Text
          variant="label"
          color="onInkMuted"
          isTabular
          maxFontSizeMultiplier={maxFontScale.bar}
        >
          {summary}
        </Text>
        <Text
          variant="bodyStrong"
          color="onPrimary"
          maxFontSizeMultiplier={maxFontScale.bar}
        >
          {t('order.viewPad')}
        </Text>
      </View>
      <Icon name="chevron-right" color="onPrimary" />
    </Touchable>
  );
}

const circleSize = sizes.field - 2 * spacing.sm;

const useStyles = createThemedStyles(colors => ({
  pill: {
    position: 'absolute',
    bottom: spacing.md,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
    paddingRight: spacing.md,
    borderWidth: 1,
    borderColor: colors.onPrimaryFaint,
    borderRadius: radius.pill,
    backgroundColor: colors.pill,
    boxShadow: `0 6px 16px ${colors.shadow}`,
  },
  circle: {
    width: circleSize,
    height: circleSize,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.onPrimary,
  },
}));
