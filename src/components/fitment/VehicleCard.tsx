import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OTHER_TRIM } from '../../domain/fitment';
import { formatVehicleName, type Vehicle } from '../../domain/vehicle';
import {
  artworkColors,
  radius,
  sizes,
  spacing,
  useIsCompact,
  useIsSingleColumn,
  useTheme,
} from '../../theme';
import { WheelDrawing } from '../illustrations/WheelDrawing';
import { Text } from '../ui';

const VIN_SERIAL_LENGTH = 6;

interface VehicleCardProps {
  vehicle: Vehicle;
  /** Follows the trim and the VIN on the second line. */
  caption?: string;
  /** Replaces the wheel drawing, in a list row. */
  trailing?: ReactNode;
}

export function VehicleCard({ vehicle, caption, trailing }: VehicleCardProps) {
  const { colors } = useTheme();
  const isCompact = useIsCompact();
  const isSingleColumn = useIsSingleColumn();
  const details = useVehicleDetails(vehicle, caption);
  return (
    <LinearGradient
      colors={[colors.vehicleGradientStart, colors.vehicleGradientEnd]}
      style={[styles.card, isSingleColumn && styles.wrappedCard]}
    >
      <View style={isSingleColumn ? styles.fullWidthText : styles.text}>
        <Text variant={trailing ? 'subtitle' : 'heading'}>
          {formatVehicleName(vehicle)}
        </Text>
        {details ? (
          <Text variant="caption" color="textMuted">
            {details}
          </Text>
        ) : null}
      </View>
      {trailing ??
        (!isCompact && (
          <WheelDrawing size={sizes.touchTarget} color={artworkColors.flange} />
        ))}
    </LinearGradient>
  );
}

export function useVehicleDetails({ trim, vin }: Vehicle, caption?: string) {
  const { t } = useTranslation();
  return [
    trim === OTHER_TRIM ? t('fitment.trim.other') : trim,
    vin && t('fitment.vinEnding', { ending: vin.slice(-VIN_SERIAL_LENGTH) }),
    caption,
  ]
    .filter(Boolean)
    .join(' · ');
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.field + spacing.sm,
    paddingVertical: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    borderRadius: radius.tile,
  },
  wrappedCard: { flexWrap: 'wrap' },
  fullWidthText: { width: '100%' },
  text: { flex: 1, gap: spacing.xxs },
});
