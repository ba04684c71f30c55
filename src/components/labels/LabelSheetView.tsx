import { FlashList } from '@shopify/flash-list';
import { getLocales } from 'expo-localization';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { BinLabel } from '../../domain/binLabel';
import {
  buildLabelSheet,
  countLabelPages,
  getDefaultPaperSize,
} from '../../domain/labelSheet';
import { useLabelOutput } from '../../hooks/useBinLabels';
import { spacing } from '../../theme';
import {
  ActionBar,
  Banner,
  Button,
  ButtonRow,
  SegmentedControl,
  Text,
} from '../ui';
import { LabelPreview } from './LabelPreview';

const paperSizes = ['letter', 'a4'] as const;

interface LabelSheetViewProps {
  title: string;
  labels: BinLabel[];
  omittedCount: number;
}

export function LabelSheetView({
  title,
  labels,
  omittedCount,
}: LabelSheetViewProps) {
  const { t } = useTranslation();
  const [paperSize, setPaperSize] = useState(() =>
    getDefaultPaperSize(getLocales()[0]?.regionCode),
  );
  const print = useLabelOutput('print');
  const share = useLabelOutput('share');
  const summary = [
    t('labels.labelCount', { count: labels.length }),
    t('labels.pageCount', { count: countLabelPages(labels.length) }),
  ].join(' · ');

  return (
    <>
      <FlashList
        data={labels}
        keyExtractor={label => label.product.id}
        renderItem={({ item }) => (
          <View style={styles.cell}>
            <LabelPreview label={item} />
          </View>
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            <View>
              <Text role="heading" variant="heading">
                {title}
              </Text>
              <Text variant="caption" color="textMuted">
                {summary}
              </Text>
            </View>
            <Text color="textMuted">{t('labels.hint')}</Text>
            <SegmentedControl
              label={t('labels.paper.title')}
              options={paperSizes.map(value => ({
                value,
                label: t(`labels.paper.${value}`),
              }))}
              value={paperSize}
              onChange={setPaperSize}
            />
            {omittedCount > 0 && (
              <Banner
                tone="warning"
                message={t('labels.omitted', { count: omittedCount })}
              />
            )}
          </View>
        }
        contentContainerStyle={styles.content}
      />
      <ActionBar>
        <ButtonRow>
          <Button
            variant="outlined"
            icon="share-variant-outline"
            label={t('labels.share')}
            isLoading={share.isPending}
            onPress={() => share.mutate(buildLabelSheet(labels, paperSize))}
          />
          <Button
            icon="printer-outline"
            label={t('labels.print')}
            isLoading={print.isPending}
            onPress={() => print.mutate(buildLabelSheet(labels, paperSize))}
          />
        </ButtonRow>
      </ActionBar>
    </>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg },
  header: { gap: spacing.md },
  cell: { paddingTop: spacing.md },
});
