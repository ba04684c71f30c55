import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSettings } from '../../hooks/useSettings';
import { gradients, radius, spacing, useTheme } from '../../theme';
import { WheelDrawing } from '../illustrations/WheelDrawing';
import { IconCircle, Text } from '../ui';

/** The shop as its orders name it. */
export function ShopCard() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { shopName, accountNumber } = useSettings();
  return (
    <LinearGradient colors={gradients.ink} style={styles.card}>
      <View style={styles.artwork}>
        <WheelDrawing size={132} color={colors.inkRaised} />
      </View>
      <IconCircle name="storefront-outline" size={52} />
      <View style={styles.text}>
        <Text variant="heading" color="onPrimary" numberOfLines={2}>
          {shopName.trim() || t('settings.card.unnamed')}
        </Text>
        <Text variant="caption" color="onInkMuted">
          {accountNumber.trim()
            ? t('settings.card.account', { accountNumber })
            : t('settings.card.noAccount')}
        </Text>
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.tile,
    overflow: 'hidden',
  },
  artwork: { position: 'absolute', top: spacing.sm, right: -spacing.lg },
  text: { flex: 1 },
});
