import { View } from 'react-native';

import type { Product } from '../../domain/catalog';
import { useLineName } from '../../hooks/useCatalogStatus';
import { createThemedStyles, maxFontScale, radius, spacing } from '../../theme';
import { Text } from '../ui';

/** The name of a product line, in the top left corner of its parent. */
export function LineTag({ line }: { line: Product['line'] }) {
  const styles = useStyles();
  const name = useLineName(line);
  if (!name) {
    return null;
  }
  return (
    <View style={styles.tag}>
      <Text
        variant="labelStrong"
        color="primaryText"
        numberOfLines={1}
        maxFontSizeMultiplier={maxFontScale.bar}
      >
        {name}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  tag: {
    position: 'absolute',
    top: 0,
    left: 0,
    maxWidth: '70%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderTopLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
    backgroundColor: colors.primaryBadge,
  },
}));
