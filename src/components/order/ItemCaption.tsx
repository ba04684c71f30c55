import { useTranslation } from 'react-i18next';

import type { OrderItem } from '../../domain/orderLine';
import { Text } from '../ui';

interface ItemCaptionProps {
  item: OrderItem;
  maxNoteLineCount?: number;
}

/** The part number, and the note when there is one. */
export function ItemCaption({ item, maxNoteLineCount }: ItemCaptionProps) {
  const { t } = useTranslation();
  const note = item.note.trim();
  return (
    <>
      <Text variant="caption" color="textMuted">
        {item.name ? item.partNumber : t('order.line.freeText')}
      </Text>
      {note !== '' && (
        <Text variant="captionItalic" numberOfLines={maxNoteLineCount}>
          {t('order.line.quotedNote', { note })}
        </Text>
      )}
    </>
  );
}
