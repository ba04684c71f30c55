import { useNavigation } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type ScrollViewProps, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { isValidEmail } from '../../domain/email';
import { findItemProduct, type OrderLine } from '../../domain/orderLine';
import { useOrderHeaderFields } from '../../hooks/useOrderHeader';
import { useProductLookup } from '../../hooks/useProductLookup';
import { sizes, spacing } from '../../theme';
import { ActionBar, Button } from '../ui';
import { NoteSheet } from './NoteSheet';
import { OrderAgainSection, SUGGESTION_COUNT } from './OrderAgainSection';
import { OrderHeaderForm } from './OrderHeaderForm';
import { PadRow } from './PadRow';
import { PadSummary } from './PadSummary';
import { PadTools } from './PadTools';

/** The part of a line that no quantity or note edit changes. */
export type LineReference = Pick<OrderLine, 'id' | 'productId' | 'partNumber'>;

/** A pad with lines: its rows, the order details and the send button. */
export function PadEditor({ lines }: { lines: readonly LineReference[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const products = useProductLookup(lines);
  const fields = useOrderHeaderFields();
  const listRef = useRef<FlashListRef<LineReference>>(null);
  const [noteLineId, setNoteLineId] = useState<string>();
  const [hasSubmitted, setHasSubmitted] = useState(false);

  const renderRow = useCallback(
    ({ item }: { item: LineReference }) => (
      <PadRow
        key={item.id}
        lineId={item.id}
        product={findItemProduct(item, products)}
        onEditNote={setNoteLineId}
      />
    ),
    [products],
  );

  async function openPreview() {
    setHasSubmitted(true);
    Keyboard.dismiss();
    const savedFlags = await Promise.all(
      Object.values(fields).map(field => field.flush()),
    );
    if (
      savedFlags.every(Boolean) &&
      isValidEmail(fields.recipientEmail.value)
    ) {
      navigation.navigate('SendPreview');
    } else {
      listRef.current?.scrollToEnd({ animated: true });
    }
  }

  return (
    <>
      <FlashList
        ref={listRef}
        testID="pad-lines"
        data={lines}
        keyExtractor={getLineId}
        renderItem={renderRow}
        renderScrollComponent={FormScrollView}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        ListHeaderComponent={PadSummary}
        ListFooterComponent={
          <View style={styles.footer}>
            <PadTools />
            {lines.length < SUGGESTION_COUNT && <OrderAgainSection />}
            <OrderHeaderForm fields={fields} hasSubmitted={hasSubmitted} />
          </View>
        }
      />
      <ActionBar>
        <Button
          icon="email-outline"
          label={t('order.pad.send')}
          onPress={openPreview}
        />
      </ActionBar>
      <NoteSheet lineId={noteLineId} onClose={() => setNoteLineId(undefined)} />
    </>
  );
}

function getLineId(line: LineReference): string {
  return line.id;
}

function FormScrollView(props: ScrollViewProps) {
  return <KeyboardAwareScrollView bottomOffset={sizes.field} {...props} />;
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg },
  footer: { gap: spacing.xl, paddingBottom: spacing.lg },
});
