import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { BalancerMatch } from '../../domain/balancer';
import type { WeightUnit } from '../../domain/catalog';
import { useWeightFormatter } from '../../hooks/useWeightFormatter';
import { createThemedStyles, radius, spacing } from '../../theme';
import { Text } from '../ui';
import { useDifferenceFormatter } from './useDifferenceFormatter';

const MAX_SIZE_COUNT = 2;

interface BalancerAnswerProps {
  /** Closest first. */
  matches: BalancerMatch[];
  /** The unit of the reading. */
  unit: WeightUnit;
}

/** What to fit, in large type: the best size, then the next best if there is one. */
export function BalancerAnswer({ matches, unit }: BalancerAnswerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatStampedWeight } = useWeightFormatter();
  const formatDifference = useDifferenceFormatter(unit);

  function formatSize({ product, pieceCount }: BalancerMatch) {
    const weight = formatStampedWeight(product);
    return product.category === 'adhesive'
      ? `${pieceCount} × ${weight}`
      : weight;
  }

  const matchesBySize = new Map(
    matches.map(match => [formatSize(match), match]),
  );
  const sizes = [...matchesBySize].slice(0, MAX_SIZE_COUNT);
  return (
    <View aria-live="polite" style={styles.answer}>
      {sizes.map(([size, match], index) => {
        const isBest = index === 0;
        const kind = match.product.category === 'adhesive' ? 'tape' : 'clip';
        const caption = t(`fitment.balancer.answer.${kind}`, {
          difference: formatDifference(match),
        });
        return (
          <View
            key={size}
            accessible
            aria-label={`${size}, ${caption}`}
            style={[styles.size, isBest && styles.bestSize]}
          >
            <Text variant="display" color={isBest ? 'background' : 'text'}>
              {size}
            </Text>
            <Text
              variant="captionStrong"
              color={isBest ? 'background' : 'textMuted'}
            >
              {caption}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  answer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
  },
  size: {
    flexGrow: 1,
    minWidth: '45%',
    maxWidth: '100%',
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  bestSize: { backgroundColor: colors.text },
}));
