import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import {
  createThemedStyles,
  radius,
  sizes,
  spacing,
  useIsCompact,
} from '../../theme';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { MessageText } from './MessageText';
import { Overlay } from './Overlay';

export interface DialogText {
  title: string;
  message?: string;
  icon?: IconName;
}

interface DialogProps extends DialogText {
  isVisible: boolean;
  onClose: () => void;
  /** The fields and buttons under the message. */
  children: ReactNode;
}

/** A tap outside does not close a dialog, so a stray glove answers nothing. */
export function Dialog({
  isVisible,
  title,
  message,
  icon,
  onClose,
  children,
}: DialogProps) {
  const styles = useStyles();
  const isCompact = useIsCompact();
  return (
    <Overlay
      isVisible={isVisible}
      placement="center"
      onClose={onClose}
      closesOnScrimPress={false}
    >
      <View style={styles.dialog}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.content,
            isCompact && styles.compactContent,
          ]}
        >
          <View style={styles.text}>
            {icon && <IconCircle name={icon} size={sizes.field} />}
            <MessageText title={title} message={message} />
          </View>
          {children}
        </ScrollView>
      </View>
    </Overlay>
  );
}

const useStyles = createThemedStyles(colors => ({
  dialog: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: 400,
    marginBottom: spacing.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.sheet,
    backgroundColor: colors.overlay,
  },
  content: { padding: spacing.xl, gap: spacing.lg },
  compactContent: { padding: spacing.lg },
  text: { alignItems: 'center', gap: spacing.sm },
}));
