import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useRecentVehicles } from '../../hooks/useRecentVehicles';
import { sizes, spacing } from '../../theme';
import {
  ListCard,
  ListRow,
  QueryView,
  Section,
  Skeleton,
  SkeletonBlock,
} from '../ui';
import { RecentVehicleRow } from './RecentVehicleRow';
import { useLookupTimeFormatter } from './useLookupTimeFormatter';

export function RecentVehicles() {
  const { t } = useTranslation();
  const formatLookupTime = useLookupTimeFormatter();
  const recentVehiclesQuery = useRecentVehicles();
  return (
    <Section title={t('fitment.home.recent')}>
      <QueryView
        query={recentVehiclesQuery}
        skeleton={
          <Skeleton>
            <SkeletonBlock height={sizes.field + spacing.lg} />
          </Skeleton>
        }
      >
        {recentVehicles =>
          recentVehicles.length === 0 ? (
            <ListCard>
              <ListRow
                icon="history"
                title={t('fitment.home.noRecent.title')}
                subtitle={t('fitment.home.noRecent.message')}
              />
            </ListCard>
          ) : (
            <View style={styles.list}>
              {recentVehicles.map(({ id, vehicle, lookedUpAt }) => (
                <RecentVehicleRow
                  key={id}
                  vehicle={vehicle}
                  lookupTime={formatLookupTime(lookedUpAt)}
                />
              ))}
            </View>
          )
        }
      </QueryView>
    </Section>
  );
}

const styles = StyleSheet.create({ list: { gap: spacing.md } });
