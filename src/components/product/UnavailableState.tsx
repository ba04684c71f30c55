import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, StateView } from '../ui';

/** Replaces products that have left the catalog, and leads back to it. */
export function UnavailableState(props: { title: string; message: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <StateView icon="package-variant-remove" {...props}>
      <Button
        variant="outlined"
        label={t('catalog.detail.browse')}
        onPress={() =>
          navigation.navigate('CatalogTab', { screen: 'Catalog', pop: true })
        }
      />
    </StateView>
  );
}
