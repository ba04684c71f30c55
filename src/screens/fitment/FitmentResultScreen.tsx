import { useTranslation } from 'react-i18next';

import { CatalogGate } from '../../components/catalog/CatalogGate';
import { MatchedFitment } from '../../components/fitment/MatchedFitment';
import { TrimChoice } from '../../components/fitment/TrimChoice';
import { UnmatchedFitment } from '../../components/fitment/UnmatchedFitment';
import { VehicleCard } from '../../components/fitment/VehicleCard';

import { QueryView, Screen } from '../../components/ui';
import { listCoveredRims } from '../../domain/fitment';
import { useFitmentResult } from '../../hooks/useFitment';
import { useRecordRecentVehicle } from '../../hooks/useRecentVehicles';
import type { ScreenProps } from '../../navigation/routes';

export function FitmentResultScreen({
  navigation,
  route,
}: ScreenProps<'FitmentResult'>) {
  const { t } = useTranslation();
  const resultQuery = useFitmentResult(route.params.vehicle);
  useRecordRecentVehicle(route.params.vehicle);
  return (
    <Screen title={t('fitment.result.title')}>
      <CatalogGate>
        <QueryView query={resultQuery}>
          {({ vehicle, fitment, productsByRim }) => {
            const header = (
              <>
                <VehicleCard vehicle={vehicle} />
                <TrimChoice
                  fitment={fitment}
                  onSelect={trim =>
                    navigation.setParams({ vehicle: { ...vehicle, trim } })
                  }
                />
              </>
            );
            return listCoveredRims(fitment).length > 0 ? (
              <MatchedFitment fitment={fitment} productsByRim={productsByRim}>
                {header}
              </MatchedFitment>
            ) : (
              <UnmatchedFitment>{header}</UnmatchedFitment>
            );
          }}
        </QueryView>
      </CatalogGate>
    </Screen>
  );
}
