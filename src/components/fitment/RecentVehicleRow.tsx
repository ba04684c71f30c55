import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { listCoveredRims } from '../../domain/fitment';
import { formatVehicleName, type Vehicle } from '../../domain/vehicle';
import { useFitment } from '../../hooks/useFitment';
import {
  createThemedStyles,
  radius,
  spacing,
  useIsSingleColumn,
} from '../../theme';
import { Icon, Text, Touchable } from '../ui';
import { formatRimStyles } from './formatRimStyles';
import { useVehicleDetails, VehicleCard } from './VehicleCard';

interface RecentVehicleRowProps {
  vehicle: Vehicle;
  lookupTime: string;
}

export function RecentVehicleRow({
  vehicle,
  lookupTime,
}: RecentVehicleRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isSingleColumn = useIsSingleColumn();
  const navigation = useNavigation();
  const details = useVehicleDetails(vehicle, lookupTime);
  const { data: fitment } = useFitment(vehicle);
  const rimStyles = fitment
    ? listCoveredRims(fitment).map(rim => ({
        rimName: t(`fitment.rim.${rim}`),
        codes: formatRimStyles(fitment[rim]),
      }))
    : [];
  const label = [
    formatVehicleName(vehicle),
    details,
    ...rimStyles.map(({ rimName, codes }) => `${rimName} ${codes}`),
  ].join(', ');
  return (
    <Touchable
      label={label}
      onPress={() => navigation.navigate('FitmentResult', { vehicle })}
    >
      <VehicleCard
        vehicle={vehicle}
        caption={lookupTime}
        trailing={
          <>
            {rimStyles.length > 0 && (
              <View style={styles.badge}>
                <Text variant="captionStrong" color="primaryText" isCentered>
                  {rimStyles.map(({ codes }) => codes).join(' · ')}
                </Text>
              </View>
            )}
            {!isSingleColumn && <Icon name="chevron-right" color="textMuted" />}
          </>
        }
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  badge: {
    maxWidth: '40%',
    paddingHorizontal: spacing.sm + spacing.xxs,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    backgroundColor: colors.background,
  },
}));
