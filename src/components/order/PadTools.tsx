import { View } from 'react-native';

import { usePadActions } from '../../hooks/useOrderPad';
import { createThemedStyles, radius, spacing } from '../../theme';
import { FreeTextButton } from './FreeTextButton';
import { SaveAsListButton } from './SaveAsListButton';

/** The bottom of the pad's card. */
export function PadTools() {
  const { getLines } = usePadActions();
  return (
    <View style={useStyles().tools}>
      <FreeTextButton />
      <SaveAsListButton variant="text" size="small" getItems={getLines} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  tools: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.sm,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
}));
