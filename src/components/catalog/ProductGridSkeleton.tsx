import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../theme';
import { Skeleton, SkeletonBlock } from '../ui';

const cardKeys = [0, 1, 2, 3, 4, 5];

export function ProductGridSkeleton() {
  return (
    <Skeleton style={styles.grid}>
      {cardKeys.map(key => (
        <View key={key} style={styles.card}>
          <SkeletonBlock height={sizes.thumbnail * 1.5} />
          <SkeletonBlock width="50%" height={spacing.lg} />
          <SkeletonBlock width="80%" height={spacing.md} />
          <SkeletonBlock height={sizes.touchTarget} />
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  grid: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'flex-start',
    overflow: 'hidden',
  },
  card: { width: '50%', gap: spacing.sm, padding: spacing.sm },
});
