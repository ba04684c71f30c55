import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSettings, useUpdateSettings } from '../../hooks/useSettings';
import { spacing } from '../../theme';
import { ListCard, Section, SegmentedControl, SwitchRow, Text } from '../ui';

const units = ['oz', 'g'] as const;
const languages = ['system', 'en', 'es'] as const;

export function PreferencesSection() {
  const { t } = useTranslation();
  const settings = useSettings();
  const { mutate: updateSettings } = useUpdateSettings();
  return (
    <Section title={t('settings.preferences')}>
      <ListCard>
        <View style={styles.choice}>
          <Text variant="bodyStrong">{t('settings.unit.title')}</Text>
          <SegmentedControl
            label={t('settings.unit.title')}
            options={units.map(value => ({
              value,
              label: t(`settings.unit.${value}`),
            }))}
            value={settings.unit}
            onChange={unit => updateSettings({ unit })}
          />
        </View>
        <View style={styles.choice}>
          <Text variant="bodyStrong">{t('settings.language.title')}</Text>
          <SegmentedControl
            label={t('settings.language.title')}
            options={languages.map(value => ({
              value,
              label: t(`settings.language.${value}`),
            }))}
            value={settings.language}
            onChange={language => updateSettings({ language })}
          />
        </View>
        <SwitchRow
          icon="leaf"
          title={t('settings.leadFree.title')}
          subtitle={t('settings.leadFree.hint')}
          value={settings.leadFreeOnly}
          onChange={leadFreeOnly => updateSettings({ leadFreeOnly })}
        />
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  choice: { gap: spacing.sm, paddingVertical: spacing.md },
});
