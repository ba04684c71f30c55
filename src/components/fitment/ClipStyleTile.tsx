import { View } from 'react-native';

import type { ClipStyle } from '../../domain/catalog';
import {
  createThemedStyles,
  radius,
  spacing,
  useIsSingleColumn,
} from '../../theme';
import { Icon, Text, Touchable } from '../ui';

interface ClipStyleTileProps {
  clipStyle: ClipStyle;
  onPress: () => void;
}

export function ClipStyleTile({ clipStyle, onPress }: ClipStyleTileProps) {
  const styles = useStyles();
  const isSingleColumn = useIsSingleColumn();
  const { code, name } = clipStyle;
  return (
    <Touchable
      label={`${code} ${name}`}
      onPress={onPress}
      style={[styles.tile, isSingleColumn && styles.fullWidthTile]}
    >
      <View style={styles.codeRow}>
        <Text variant="display" color="primaryText" style={styles.code}>
          {code}
        </Text>
        <Icon name="chevron-right" color="textMuted" />
      </View>
      {name !== code && <Text variant="captionStrong">{name}</Text>}
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  tile: {
    flexBasis: '40%',
    flexGrow: 1,
    maxWidth: '50%',
    gap: spacing.xs,
    paddingVertical: spacing.lg,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    borderRadius: radius.tile,
    backgroundColor: colors.surface,
  },
  fullWidthTile: { flexBasis: '100%', maxWidth: '100%' },
  codeRow: { flexDirection: 'row', alignItems: 'center' },
  code: { flex: 1 },
}));
