import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { BarcodeArtwork } from '../../components/fitment/BarcodeArtwork';
import { ClipStyleGuideLink } from '../../components/fitment/ClipStyleGuideLink';
import { EntryCard } from '../../components/fitment/EntryCard';
import { HomeHeader } from '../../components/fitment/HomeHeader';
import { RecentVehicles } from '../../components/fitment/RecentVehicles';
import { WheelDrawing } from '../../components/illustrations/WheelDrawing';
import { useCatalogRefreshControl } from '../../hooks/useCatalogSync';
import type { ScreenProps } from '../../navigation/routes';
import { createThemedStyles, spacing } from '../../theme';

export function FitmentHomeScreen({ navigation }: ScreenProps<'FitmentHome'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const refreshControl = useCatalogRefreshControl();
  return (
    <View style={styles.screen}>
      <HomeHeader />
      <ScrollView
        refreshControl={refreshControl}
        contentContainerStyle={styles.content}
      >
        <View style={styles.entries}>
          <EntryCard
            title={t('fitment.picker.title.service')}
            subtitle={t('fitment.home.picker')}
            gradient="brand"
            Artwork={WheelDrawing}
            onPress={() =>
              navigation.navigate('VehiclePicker', { source: 'service' })
            }
          />
          <EntryCard
            title={t('fitment.vin.label')}
            subtitle={t('fitment.home.vin')}
            gradient="ink"
            Artwork={BarcodeArtwork}
            onPress={() => navigation.navigate('VinEntry')}
          />
          <ClipStyleGuideLink />
        </View>
        <RecentVehicles />
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.sm },
  entries: { gap: spacing.md },
}));
