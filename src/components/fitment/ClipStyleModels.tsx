import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useClipStyleModels } from '../../hooks/useFitment';
import { spacing } from '../../theme';
import { Button, ListCard, Section, Text } from '../ui';

const COLLAPSED_MAKE_COUNT = 4;

/** The vehicles whose rules name a clip style; renders nothing without any. */
export function ClipStyleModels({ code }: { code: string }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const makes = useClipStyleModels(code).data ?? [];
  if (makes.length === 0) {
    return null;
  }
  const shownMakes = isExpanded ? makes : makes.slice(0, COLLAPSED_MAKE_COUNT);
  return (
    <Section
      title={t('fitment.guide.vehicles')}
      description={t('fitment.guide.vehiclesHint')}
    >
      <ListCard>
        {shownMakes.map(({ make, models }) => (
          <View key={make} accessible style={styles.make}>
            <Text variant="bodyStrong">{make}</Text>
            <Text variant="caption" color="textMuted">
              {models.join(', ')}
            </Text>
          </View>
        ))}
        {shownMakes.length < makes.length && (
          <Button
            variant="text"
            label={t('fitment.guide.allMakes', { count: makes.length })}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({ make: { paddingVertical: spacing.sm } });
