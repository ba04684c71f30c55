import { type ReactNode, useState } from 'react';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { createThemedStyles, sizes } from '../../theme';
import { Icon, Touchable } from '../ui';

interface SwipeToDeleteProps {
  label: string;
  onDelete: () => void;
  children: ReactNode;
}

/** Holds its swipe position, so a recycled row gives it the item's `key`. */
export function SwipeToDelete({
  label,
  onDelete,
  children,
}: SwipeToDeleteProps) {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Swipeable
      overshootRight={false}
      onSwipeableWillOpen={() => setIsOpen(true)}
      onSwipeableWillClose={() => setIsOpen(false)}
      childrenContainerStyle={styles.content}
      renderRightActions={() => (
        <Touchable
          label={label}
          aria-hidden={!isOpen}
          focusable={isOpen}
          onPress={onDelete}
          style={styles.action}
        >
          <Icon name="trash-can-outline" color="onPrimary" />
        </Touchable>
      )}
    >
      {children}
    </Swipeable>
  );
}

const useStyles = createThemedStyles(colors => ({
  content: { backgroundColor: colors.background },
  action: {
    width: sizes.touchTarget * 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primaryPressed,
  },
}));
