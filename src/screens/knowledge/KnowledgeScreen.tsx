import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CatalogGate } from '../../components/catalog/CatalogGate';
import { KnowledgeEmptyState } from '../../components/knowledge/KnowledgeEmptyState';
import { KnowledgeList } from '../../components/knowledge/KnowledgeList';
import {
  QueryView,
  Screen,
  SearchField,
  SegmentedControl,
} from '../../components/ui';
import { useKnowledgeSearch } from '../../hooks/useKnowledge';
import { spacing } from '../../theme';

const tabs = ['articles', 'policies', 'contacts'] as const;

export function KnowledgeScreen() {
  const { t } = useTranslation();
  const [tab, setTab] = useState<(typeof tabs)[number]>('articles');
  const [typedText, setTypedText] = useState('');
  const searchText = typedText.trim();
  const query = useKnowledgeSearch(searchText);

  function getTabLabel(name: typeof tab) {
    const label = t(`knowledge.tabs.${name}`);
    return searchText && query.data
      ? `${label} · ${query.data[name].length}`
      : label;
  }

  return (
    <Screen
      title={t('knowledge.title')}
      accessory={
        <SearchField
          label={t('knowledge.search')}
          value={typedText}
          onChangeText={setTypedText}
        />
      }
    >
      <CatalogGate>
        <View style={styles.tabs}>
          <SegmentedControl
            label={t('knowledge.title')}
            options={tabs.map(name => ({
              value: name,
              label: getTabLabel(name),
            }))}
            value={tab}
            onChange={setTab}
          />
        </View>
        <QueryView query={query}>
          {results => (
            <KnowledgeList
              key={`${tab} ${searchText}`}
              items={results[tab]}
              emptyState={
                <KnowledgeEmptyState
                  tab={tab}
                  searchText={searchText}
                  onClearSearch={() => setTypedText('')}
                />
              }
            />
          )}
        </QueryView>
      </CatalogGate>
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { padding: spacing.lg, paddingBottom: spacing.xs },
});
