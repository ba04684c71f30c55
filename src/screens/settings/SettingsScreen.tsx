import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CatalogSection } from '../../components/settings/CatalogSection';
import { HistorySection } from '../../components/settings/HistorySection';
import { PreferencesSection } from '../../components/settings/PreferencesSection';
import { ShopCard } from '../../components/settings/ShopCard';
import { ShopSection } from '../../components/settings/ShopSection';
import { Screen, ScrollBody, Text } from '../../components/ui';
import { spacing } from '../../theme';

export function SettingsScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.title')}>
      <ScrollBody contentContainerStyle={styles.content}>
        <ShopCard />
        <ShopSection />
        <PreferencesSection />
        <CatalogSection />
        <HistorySection />
        <Text variant="caption" color="textMuted" isCentered>
          {t('common.appName')} {Constants.expoConfig?.version}
        </Text>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.xl } });
