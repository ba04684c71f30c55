import { View } from 'react-native';

import type { ClipStyle } from '../../domain/catalog';
import { createThemedStyles, radius, sizes, spacing } from '../../theme';
import { ListRow, Text } from '../ui';

interface ClipStyleRowProps {
  clipStyle: ClipStyle;
  onPress: () => void;
}

export function ClipStyleRow({ clipStyle, onPress }: ClipStyleRowProps) {
  const styles = useStyles();
  const { code, name, description } = clipStyle;
  return (
    <ListRow
      leading={
        <View style={styles.tile}>
          <Text variant="section" color="primaryText">
            {code}
          </Text>
        </View>
      }
      title={name && name !== code ? `${code} · ${name}` : code}
      subtitle={description}
      onPress={onPress}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: sizes.thumbnail,
    minHeight: sizes.thumbnail,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.card,
    backgroundColor: colors.primarySubtle,
  },
}));
