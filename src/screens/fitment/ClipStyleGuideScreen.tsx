import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CatalogGate } from '../../components/catalog/CatalogGate';
import { ClipStyleTile } from '../../components/fitment/ClipStyleTile';
import { ClipProfileDrawing } from '../../components/illustrations/ClipProfileDrawing';
import {
  QueryView,
  Screen,
  ScrollBody,
  Section,
  StateMessage,
} from '../../components/ui';
import { useClipStyles } from '../../hooks/useCatalogRecords';
import { useCatalogRefreshControl } from '../../hooks/useCatalogSync';
import type { ScreenProps } from '../../navigation/routes';
import { sizes, spacing } from '../../theme';

export function ClipStyleGuideScreen({
  navigation,
}: ScreenProps<'ClipStyleGuide'>) {
  const { t } = useTranslation();
  const clipStylesQuery = useClipStyles();
  const refreshControl = useCatalogRefreshControl();
  return (
    <Screen title={t('fitment.guide.title')}>
      <CatalogGate>
        <QueryView query={clipStylesQuery}>
          {clipStyles => (
            <ScrollBody refreshControl={refreshControl}>
              {clipStyles.length === 0 ? (
                <StateMessage
                  artwork={<ClipProfileDrawing size={2 * sizes.touchTarget} />}
                  title={t('fitment.guide.empty.title')}
                  message={t('fitment.guide.empty.message')}
                />
              ) : (
                <Section
                  title={t('fitment.guide.question')}
                  description={t('fitment.guide.instructions')}
                >
                  <View style={styles.tiles}>
                    {clipStyles.map(clipStyle => (
                      <ClipStyleTile
                        key={clipStyle.code}
                        clipStyle={clipStyle}
                        onPress={() =>
                          navigation.navigate('ClipStyleDetail', {
                            code: clipStyle.code,
                          })
                        }
                      />
                    ))}
                  </View>
                </Section>
              )}
            </ScrollBody>
          )}
        </QueryView>
      </CatalogGate>
    </Screen>
  );
}

const styles = StyleSheet.create({
  tiles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.md,
  },
});
