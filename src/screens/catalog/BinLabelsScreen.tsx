import { useTranslation } from 'react-i18next';

import { CatalogGate } from '../../components/catalog/CatalogGate';
import { LabelSheetView } from '../../components/labels/LabelSheetView';
import { Button, QueryView, Screen, StateView } from '../../components/ui';
import { useBinLabels } from '../../hooks/useBinLabels';
import type { ScreenProps } from '../../navigation/routes';

export function BinLabelsScreen({
  route,
  navigation,
}: ScreenProps<'BinLabels'>) {
  const { t } = useTranslation();
  const { title, productIds } = route.params;
  const query = useBinLabels(productIds);
  return (
    <Screen title={t('labels.title')}>
      <CatalogGate>
        <QueryView query={query}>
          {labels =>
            labels.length > 0 ? (
              <LabelSheetView
                title={title}
                labels={labels}
                omittedCount={productIds.length - labels.length}
              />
            ) : (
              <StateView
                icon="label-off-outline"
                title={t('labels.empty.title')}
                message={t('labels.empty.message')}
              >
                <Button
                  variant="outlined"
                  label={t('common.goBack')}
                  onPress={navigation.goBack}
                />
              </StateView>
            )
          }
        </QueryView>
      </CatalogGate>
    </Screen>
  );
}
