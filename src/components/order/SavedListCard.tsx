import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { SavedList } from '../../domain/order';
import { spacing } from '../../theme';
import { Button, ListCard, ListRow } from '../ui';
import { useCopyToPad } from './useCopyToPad';
import { useOrderFormatter } from './useOrderFormatter';

/** One row per list: the row opens it, and its button adds it to the pad. */
export function SavedListCard({ lists }: { lists: readonly SavedList[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const copyToPad = useCopyToPad();
  const { formatTotals } = useOrderFormatter();
  return (
    <ListCard>
      {lists.map(({ id, name, items }) => (
        <View key={id} style={styles.row}>
          <View style={styles.summary}>
            <ListRow
              icon="format-list-bulleted"
              title={name}
              subtitle={formatTotals(items)}
              trailing={null}
              onPress={() =>
                navigation.navigate('SavedListDetail', { listId: id })
              }
            />
          </View>
          <Button
            variant="outlined"
            size="small"
            label={t('order.add')}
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
  summary: { flex: 1 },
});
