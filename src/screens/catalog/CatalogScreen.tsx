import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CatalogBrowser } from '../../components/catalog/CatalogBrowser';
import { CatalogGate } from '../../components/catalog/CatalogGate';
import { ProductGridSkeleton } from '../../components/catalog/ProductGridSkeleton';
import { IconButton, Screen, SearchField } from '../../components/ui';
import type { ScreenProps } from '../../navigation/routes';
import { createThemedStyles, radius, spacing } from '../../theme';

export function CatalogScreen({ navigation }: ScreenProps<'Catalog'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [text, setText] = useState('');
  return (
    <Screen
      title={t('catalog.title')}
      accessory={
        <View style={styles.searchRow}>
          <View style={styles.searchField}>
            <SearchField
              label={t('catalog.searchLabel')}
              value={text}
              onChangeText={setText}
            />
          </View>
          <IconButton
            icon="barcode-scan"
            label={t('catalog.scan')}
            onPress={() => navigation.navigate('ProductScanner')}
            style={styles.scanButton}
          />
        </View>
      }
    >
      <CatalogGate skeleton={<ProductGridSkeleton />}>
        <CatalogBrowser text={text} onClearText={() => setText('')} />
      </CatalogGate>
    </Screen>
  );
}

const useStyles = createThemedStyles(colors => ({
  searchRow: { flexDirection: 'row', gap: spacing.sm },
  searchField: { flex: 1 },
  scanButton: {
    borderRadius: radius.control,
    backgroundColor: colors.background,
  },
}));
