import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OTHER_TRIM, type Fitment } from '../../domain/fitment';
import { spacing } from '../../theme';
import { Chip, Text } from '../ui';

interface TrimChoiceProps {
  fitment: Fitment;
  onSelect: (trim: string) => void;
}

/** Offers the trims that have rules of their own; renders nothing without any. */
export function TrimChoice({ fitment, onSelect }: TrimChoiceProps) {
  const { t } = useTranslation();
  if (fitment.trims.length === 0) {
    return null;
  }
  return (
    <View style={styles.chips}>
      <Text role="heading" variant="section" style={styles.title}>
        {t('fitment.trim.title')}
      </Text>
      {[...fitment.trims, OTHER_TRIM].map(trim => (
        <Chip
          key={trim}
          label={trim === OTHER_TRIM ? t('fitment.trim.otherShort') : trim}
          accessibilityLabel={
            trim === OTHER_TRIM ? t('fitment.trim.other') : trim
          }
          isSelected={trim === fitment.resolvedTrim}
          onPress={() => trim !== fitment.resolvedTrim && onSelect(trim)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  title: { marginRight: spacing.xs },
});
