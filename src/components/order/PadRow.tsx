import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Product } from '../../domain/catalog';
import { usePadActions, usePadLine } from '../../hooks/useOrderPad';
import { createThemedStyles, sizes, spacing } from '../../theme';
import { Text, Touchable } from '../ui';
import { Collapsible } from './Collapsible';
import { ItemCaption } from './ItemCaption';
import { ItemRow } from './ItemRow';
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
          <View style={styles.content}>
            <ItemRow
              item={line}
              product={product}
              details={
                <Touchable
                  label={
                    note
                      ? t('order.line.editNoteFor', { part, note })
                      : t('order.line.addNoteFor', { part })
                  }
                  onPress={() => onEditNote(lineId)}
                  style={styles.noteButton}
                >
                  <ItemCaption item={line} />
                  <Text variant="caption" color="primaryText">
                    {t(note ? 'order.line.editNote' : 'order.line.addNote')}
                  </Text>
                </Touchable>
              }
              trailing={<PadLineStepper line={line} />}
            />
          </View>
        </SwipeToDelete>
      </View>
    </Collapsible>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: { borderWidth: 1, borderTopWidth: 0, borderColor: colors.border },
  content: { paddingHorizontal: spacing.md },
  noteButton: { justifyContent: 'center', minHeight: sizes.touchTarget },
}));
