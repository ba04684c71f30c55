import { useTranslation } from 'react-i18next';

import { CatalogGate } from '../../components/catalog/CatalogGate';
import { ClipStyleRow } from '../../components/fitment/ClipStyleRow';
import { ClipProfileDrawing } from '../../components/illustrations/ClipProfileDrawing';
import {
  ListCard,
  QueryView,
  Screen,
  ScrollBody,
  Section,
  StateMessage,
  Text,
} from '../../components/ui';
import { useClipStyles } from '../../hooks/useCatalogRecords';
import { useCatalogRefreshControl } from '../../hooks/useCatalogSync';
import type { ScreenProps } from '../../navigation/routes';
import { sizes } from '../../theme';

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
                <Section title={t('fitment.guide.question')}>
                  <Text color="textMuted">
                    {t('fitment.guide.instructions')}
                  </Text>
                  <ListCard>
                    {clipStyles.map(clipStyle => (
                      <ClipStyleRow
                        key={clipStyle.code}
                        clipStyle={clipStyle}
                        onPress={() =>
                          navigation.navigate('ClipStyleDetail', {
                            code: clipStyle.code,
                          })
                        }
                      />
                    ))}
                  </ListCard>
                </Section>
              )}
            </ScrollBody>
          )}
        </QueryView>
      </CatalogGate>
    </Screen>
  );
}
