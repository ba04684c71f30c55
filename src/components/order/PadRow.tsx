import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Product } from '../../domain/catalog';
import { usePadActions, usePadLine } from '../../hooks/useOrderPad';
import { createThemedStyles, sizes, spacing, useIsCompact } from '../../theme';
import { ProductThumbnail } from '../product/ProductImage';
import { Text, Touchable } from '../ui';
import { Collapsible } from './Collapsible';
import { ItemBadges } from './ItemBadges';
import { PadLineStepper } from './PadLineStepper';
import { SwipeToDelete } from './SwipeToDelete';

interface PadRowProps {
  lineId: string;
  product?: Product | null;
  onEditNote: (lineId: string) => void;
}

/** Subscribes to its own line. A recycled cell must pass `lineId` as `key` too. */
export function PadRow({ lineId, product, onEditNote }: PadRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isCompact = useIsCompact();
  const { removeLine } = usePadActions();
  const storedLine = usePadLine(lineId);
  // A removed line stays drawn while its row collapses.
  const [line, setLine] = useState(storedLine);
  if (storedLine && storedLine !== line) {
    setLine(storedLine);
  }
  if (!line) {
    return null;
  }
  const part = line.partNumber;
  const note = line.note.trim();

  return (
    <Collapsible isCollapsed={!storedLine}>
      <View style={styles.frame}>
        <SwipeToDelete
          label={t('order.line.removePart', { part })}
          onDelete={() => removeLine(lineId)}
        >
          <View style={styles.row}>
            {!isCompact && <ProductThumbnail product={product ?? undefined} />}
            <View style={styles.body}>
              <Text variant="bodyStrong">{line.name || part}</Text>
              <ItemBadges product={product} />
              <View style={styles.controls}>
                <Touchable
                  label={
                    note
                      ? t('order.line.editNoteFor', { part, note })
                      : t('order.line.addNoteFor', { part })
                  }
                  onPress={() => onEditNote(lineId)}
                  style={styles.noteButton}
                >
                  <Text variant="caption" color="textMuted">
                    {line.name ? part : t('order.line.freeText')}
                  </Text>
                  <Text
                    variant={note ? 'captionItalic' : 'caption'}
                    color={note ? 'text' : 'primaryText'}
                    numberOfLines={2}
                  >
                    {note
                      ? t('order.line.quotedNote', { note })
                      : t('order.line.addNote')}
                  </Text>
                </Touchable>
                <PadLineStepper line={line} />
              </View>
            </View>
          </View>
        </SwipeToDelete>
      </View>
    </Collapsible>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: { borderWidth: 1, borderTopWidth: 0, borderColor: colors.border },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  body: { flex: 1, gap: spacing.xs },
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  noteButton: {
    flex: 1,
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
  },
}));
