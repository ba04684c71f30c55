import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import type { BalancerMode } from '../../domain/balancer';
import { useSettings } from '../../hooks/useSettings';
import { spacing, useIsSingleColumn } from '../../theme';
import { FieldMessage, SegmentedControl, TextField } from '../ui';

const MAX_READING_LENGTH = 16;
const modes = ['clip', 'tape'] as const;

export interface BalancerInput {
  text: string;
  mode: BalancerMode;
}

interface BalancerFieldProps {
  input: BalancerInput;
  isInvalid: boolean;
  onChange: (input: BalancerInput) => void;
  /** The answer, shown directly under the field. */
  children: ReactNode;
}

export function BalancerField({
  input,
  isInvalid,
  onChange,
  children,
}: BalancerFieldProps) {
  const { t } = useTranslation();
  const { unit } = useSettings();
  const isSingleColumn = useIsSingleColumn();
  const hint = t('fitment.balancer.hint');
  const error = isInvalid ? t(`fitment.balancer.invalid.${unit}`) : undefined;
  return (
    <View style={styles.container}>
      <View style={isSingleColumn ? styles.column : styles.row}>
        <View style={!isSingleColumn && styles.field}>
          <TextField
            label={t('fitment.balancer.label', { unit })}
            accessibilityHint={error ?? hint}
            placeholder={t(`fitment.balancer.placeholder.${unit}`)}
            value={input.text}
            onChangeText={text => onChange({ ...input, text })}
            maxLength={MAX_READING_LENGTH}
            autoCapitalize="none"
            autoCorrect={false}
            // Both have digits up front and still allow a fraction or a unit.
            keyboardType={
              Platform.OS === 'ios'
                ? 'numbers-and-punctuation'
                : 'visible-password'
            }
            returnKeyType="done"
          />
        </View>
        <View style={styles.modes}>
          <SegmentedControl
            label={t('fitment.balancer.mode')}
            options={modes.map(value => ({
              value,
              label: t(`fitment.balancer.modes.${value}`),
            }))}
            value={input.mode}
            onChange={mode => onChange({ ...input, mode })}
          />
        </View>
      </View>
      {children}
      <FieldMessage hint={hint} error={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  column: { gap: spacing.xxs },
  field: { flex: 1 },
  modes: { minWidth: '38%', paddingTop: spacing.sm },
});
