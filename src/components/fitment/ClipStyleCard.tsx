import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useClipStyles } from '../../hooks/useCatalogRecords';
import { spacing, useIsCompact } from '../../theme';
import { Card, Divider, Text } from '../ui';
import { ClipStyleImage } from './ClipStyleImage';

interface ClipStyleCardProps {
  code: string;
  /** Shown beside the code. */
  badge?: ReactNode;
  /** Replaces the style's description; an empty note shows nothing. */
  note?: string;
}

export function ClipStyleCard({ code, badge, note }: ClipStyleCardProps) {
  const { t } = useTranslation();
  const clipStyle = useClipStyles().data?.find(style => style.code === code);
  const isCompact = useIsCompact();
  const text = note ?? clipStyle?.description;
  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        {!isCompact && <ClipStyleImage imageUrl={clipStyle?.imageUrl} />}
        <View style={styles.text}>
          <Text variant="caption" color="textMuted">
            {[t('fitment.result.clipStyle'), clipStyle?.name]
              .filter(Boolean)
              .join(' · ')}
          </Text>
          <View style={styles.codeRow}>
            <Text variant="hero">{code}</Text>
            {badge && <View style={styles.badge}>{badge}</View>}
          </View>
          <Text variant="caption" color="textMuted">
            {t('fitment.result.checkFlange')}
          </Text>
        </View>
      </View>
      {text ? (
        <>
          <Divider />
          <Text variant="caption">{text}</Text>
        </>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  badge: { maxWidth: '100%', paddingVertical: spacing.xxs },
  codeRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
});
