import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { LookupFailure } from '../../services/vehicleService';
import { Banner, Button } from '../ui';
import { lookupFailureIcons } from './lookupFailures';

export function VinFailureBanner({ failure }: { failure: LookupFailure }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const source = failure === 'unknownVin' ? 'service' : 'savedGuide';
  return (
    <Banner
      tone="error"
      icon={lookupFailureIcons[failure]}
      title={t(`fitment.failure.${failure}.title`)}
      message={t(`fitment.failure.${failure}.message`)}
    >
      <Button
        variant="outlined"
        size="small"
        label={t(`fitment.openPicker.${source}`)}
        onPress={() => navigation.navigate('VehiclePicker', { source })}
      />
    </Banner>
  );
}
