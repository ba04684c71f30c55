import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSavedLists } from '../../hooks/useSavedLists';
import { ProductDrawing } from '../illustrations/ProductDrawing';
import {
  ActionBar,
  Button,
  ButtonRow,
  ScrollBody,
  Section,
  StateMessage,
} from '../ui';
import { FreeTextButton } from './FreeTextButton';
import { OrderAgainSection } from './OrderAgainSection';
import { SavedListCard } from './SavedListCard';

const SHOWN_LIST_COUNT = 3;

export function EmptyPad() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const lists = useSavedLists().data ?? [];
  return (
    <>
      <ScrollBody>
        <StateMessage
          title={t('order.pad.emptyTitle')}
          message={t('order.pad.emptyMessage')}
          artwork={
            <View style={styles.artwork}>
              <ProductDrawing
                product={{ category: 'clip', material: 'zinc' }}
                isStamped={false}
              />
            </View>
          }
        >
          <ButtonRow>
            <Button
              icon="barcode-scan"
              label={t('order.pad.scan')}
              onPress={() => navigation.navigate('ProductScanner')}
            />
            <Button
              variant="outlined"
              icon="magnify"
              label={t('order.pad.search')}
              onPress={() =>
                navigation.navigate('CatalogTab', {
                  screen: 'Catalog',
                  pop: true,
                })
              }
            />
          </ButtonRow>
          <FreeTextButton />
        </StateMessage>
        <OrderAgainSection />
        {lists.length > 0 && (
          <Section
            title={t('order.lists.title')}
            accessory={
              lists.length > SHOWN_LIST_COUNT && (
                <Button
                  variant="text"
                  size="small"
                  label={t('order.lists.seeAll')}
                  onPress={() => navigation.navigate('SavedLists')}
                />
              )
            }
          >
            <SavedListCard lists={lists.slice(0, SHOWN_LIST_COUNT)} />
          </Section>
        )}
      </ScrollBody>
      <ActionBar>
        <Button
          isDisabled
          icon="email-outline"
          label={t('order.pad.send')}
          onPress={() => navigation.navigate('SendPreview')}
        />
      </ActionBar>
    </>
  );
}

const styles = StyleSheet.create({ artwork: { width: '80%', height: '80%' } });
