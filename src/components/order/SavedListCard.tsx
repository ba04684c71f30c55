import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { SavedList } from '../../domain/order';
import { spacing, useIsCompact, useIsSingleColumn } from '../../theme';
import { ListCard, ListRow } from '../ui';
import { AddButton } from './AddButton';
import { useCopyToPad } from './useCopyToPad';
import { useOrderFormatter } from './useOrderFormatter';

/** One row per list: the row opens it, and its button adds it to the pad. */
export function SavedListCard({ lists }: { lists: readonly SavedList[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isCompact = useIsCompact();
  const isSingleColumn = useIsSingleColumn();
  const copyToPad = useCopyToPad(lists.flatMap(list => list.items));
  const { formatTotals } = useOrderFormatter();
  return (
    <ListCard>
      {lists.map(({ id, name, items }) => (
        <View key={id} style={isSingleColumn ? styles.column : styles.row}>
          <View style={!isSingleColumn && styles.summary}>
            <ListRow
              icon={isCompact ? undefined : 'format-list-bulleted'}
              title={name}
              subtitle={formatTotals(items)}
              trailing={null}
              onPress={() =>
                navigation.navigate('SavedListDetail', { listId: id })
              }
            />
          </View>
          <AddButton
            accessibilityLabel={t('order.lists.addNamed', { name })}
            onPress={() => copyToPad(items)}
          />
        </View>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  column: { paddingBottom: spacing.md },
  summary: { flex: 1 },
});
