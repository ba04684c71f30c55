import {
  useNavigation,
  useNavigationState,
  useRoute,
} from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, maxFontScale, sizes, spacing } from '../../theme';
import { FocusedStatusBar } from './FocusedStatusBar';
import { IconButton, type IconButtonProps } from './IconButton';
import { Text } from './Text';

export interface HeaderProps {
  title: string;
  actions?: Pick<IconButtonProps, 'icon' | 'label' | 'onPress'>[];
  /** Shown under the title on the red background, such as a search field. */
  accessory?: ReactNode;
}

export function Header({ title, actions = [], accessory }: HeaderProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const route = useRoute();
  const isFirstRoute = useNavigationState(
    state => state.routes[0]?.key === route.key,
  );
  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <FocusedStatusBar style="light" />
      <View style={styles.bar}>
        {!isFirstRoute && (
          <IconButton
            icon="arrow-left"
            label={t('common.back')}
            color="onPrimary"
            onPress={() => navigation.goBack()}
          />
        )}
        <Text
          role="heading"
          variant="title"
          color="onPrimary"
          numberOfLines={1}
          maxFontSizeMultiplier={maxFontScale.bar}
          style={[styles.title, isFirstRoute && styles.leadingTitle]}
        >
          {title}
        </Text>
        {actions.map(action => (
          <IconButton key={action.label} {...action} color="onPrimary" />
        ))}
      </View>
      {accessory && <View style={styles.accessory}>{accessory}</View>}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  header: { backgroundColor: colors.primary },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.header,
    paddingHorizontal: spacing.xs,
  },
  title: { flex: 1, marginHorizontal: spacing.xs },
  leadingTitle: { marginLeft: spacing.md },
  accessory: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
}));
