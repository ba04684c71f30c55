import { selectionAsync } from 'expo-haptics';
import { useTranslation } from 'react-i18next';

import { createThemedStyles, sizes } from '../../theme';
import { Button } from '../ui';

interface AddButtonProps {
  /** Names what is added. */
  accessibilityLabel: string;
  onPress: () => void;
}

/** The outlined "Add" of a product, a suggestion or a saved list. */
export function AddButton({ accessibilityLabel, onPress }: AddButtonProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Button
      variant="outlined"
      size="small"
      label={t('order.add')}
      accessibilityLabel={accessibilityLabel}
      onPress={() => {
        void selectionAsync();
        onPress();
      }}
      style={styles.button}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    minWidth: sizes.touchTarget * 1.75,
    backgroundColor: colors.background,
  },
}));
