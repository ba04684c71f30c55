import { useImperativeHandle, useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import {
  createThemedStyles,
  maxFontScale,
  radius,
  sizes,
  spacing,
  typography,
  useTheme,
  type ColorName,
} from '../../theme';
import { FieldMessage, type FieldMessageProps } from './FieldMessage';
import { FloatingLabel } from './FloatingLabel';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';
import { useAutoFocus } from './useAutoFocus';

export interface TextFieldProps
  extends Omit<TextInputProps, 'style'>, FieldMessageProps {
  label: string;

  /** Shown at the end of the hint line, such as "16 / 17". */
  counter?: string;
  /** An IconButton or a unit inside the outline. */
  trailing?: ReactNode;
  /** Large, equal-width characters, for a VIN. */
  isCode?: boolean;
  /** The colour behind the field, which the label shows to cut the outline. */
  backgroundColor?: ColorName;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  counter,
  trailing,
  isCode,
  backgroundColor = 'background',
  autoFocus,
  ref,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const isHighlighted = isFocused || Boolean(error);
  const message = error || hint;
  const inputRef = useAutoFocus(autoFocus);
  useImperativeHandle(ref, () => inputRef.current as TextInput, [inputRef]);
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      <View style={[styles.outline, isHighlighted && styles.highlighted]}>
        <TextInput
          ref={inputRef}
          aria-label={label}
          accessibilityHint={message}
          placeholderTextColor={colors.textMuted}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={
            isCode ? maxFontScale.bar : maxFontScale.content
          }
          {...inputProps}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            Boolean(trailing) && styles.inputBeforeTrailing,
            isCode && styles.code,
            inputProps.multiline && styles.multiline,
          ]}
        />
        {trailing}
      </View>
      <FloatingLabel
        text={label}
        isFloating={
          isFocused || Boolean(inputProps.value || inputProps.placeholder)
        }
        isHighlighted={isHighlighted}
        backgroundColor={backgroundColor}
      />
      {message || counter ? (
        <View style={styles.footer}>
          <FieldMessage hint={hint} error={error} />
          <Text
            variant="caption"
            color="textMuted"
            isTabular
            style={styles.counter}
          >
            {counter}
          </Text>
        </View>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  field: { paddingTop: spacing.sm, gap: spacing.xs },
  outline: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: 1,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radius.control,
  },
  highlighted: { padding: 0, borderWidth: 2, borderColor: colors.primary },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.field - 4,
    paddingHorizontal: spacing.lg - 2,
    paddingVertical: spacing.sm,
    fontFamily: typography.bodyLarge.fontFamily,
    fontSize: typography.bodyLarge.fontSize,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  inputBeforeTrailing: { paddingRight: 0 },
  code: {
    fontFamily: typography.code.fontFamily,
    fontSize: typography.code.fontSize,
    fontVariant: ['tabular-nums'],
  },
  multiline: {
    minHeight: sizes.field * 1.75,
    paddingTop: spacing.md,
    textAlignVertical: 'top',
  },
  counter: { flexShrink: 0 },
  footer: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
}));
