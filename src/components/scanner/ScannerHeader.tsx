import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  createThemedStyles,
  maxFontScale,
  radius,
  sizes,
  spacing,
} from '../../theme';
import { FocusedStatusBar, IconButton, Text } from '../ui';

interface ScannerHeaderProps {
  title: string;
  isTorchOn: boolean;
  onToggleTorch: () => void;
}

export function ScannerHeader({
  title,
  isTorchOn,
  onToggleTorch,
}: ScannerHeaderProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  return (
    <View
      style={[
        styles.header,
        { paddingTop: insets.top, height: insets.top + sizes.header },
      ]}
    >
      <FocusedStatusBar style="light" />
      <IconButton
        icon="close"
        label={t('common.close')}
        color="onPrimary"
        onPress={() => navigation.goBack()}
      />
      <Text
        role="heading"
        variant="subtitle"
        color="onPrimary"
        isCentered
        numberOfLines={1}
        maxFontSizeMultiplier={maxFontScale.bar}
        style={styles.title}
      >
        {title}
      </Text>
      <IconButton
        icon="flashlight"
        label={t(isTorchOn ? 'scanner.torchOff' : 'scanner.torchOn')}
        color={isTorchOn ? 'ink' : 'onPrimary'}
        onPress={onToggleTorch}
        style={isTorchOn && styles.activeTorch}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
  },
  title: { flex: 1 },
  activeTorch: { borderRadius: radius.pill, backgroundColor: colors.onPrimary },
}));
