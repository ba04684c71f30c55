import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { matchReading } from '../../domain/balancer';
import type { Product } from '../../domain/catalog';
import { groupProducts } from '../../domain/fitment';
import { parseMeasure, parseWeight } from '../../domain/weight';
import { useLeadFilter } from '../../hooks/useFitment';
import { useSettings } from '../../hooks/useSettings';
import { Banner, Button } from '../ui';
import { BalancerAnswer } from './BalancerAnswer';
import { BalancerCaption } from './BalancerCaption';
import { BalancerField, type BalancerInput } from './BalancerField';
import { ProductGroupList } from './ProductGroupList';

interface BalancerProductListProps {
  products: Product[];
  /** The content above the balancer field. */
  children: ReactNode;
}

/** Lists `products` by type, narrowed to those that correct a balancer reading. */
export function BalancerProductList({
  products,
  children,
}: BalancerProductListProps) {
  const { t } = useTranslation();
  const { unit } = useSettings();
  const { visibleProducts, hiddenLeadCount } = useLeadFilter(products);
  // Set once: a reading must not change mode when the user picks another rim.
  const [input, setInput] = useState<BalancerInput>(() => ({
    text: '',
    mode:
      groupProducts(visibleProducts)[0]?.category === 'adhesive'
        ? 'tape'
        : 'clip',
  }));

  const hasProducts = visibleProducts.length > 0;
  const readingGrams = hasProducts ? parseWeight(input.text, unit) : null;
  const readingUnit = parseMeasure(input.text)?.unit ?? unit;
  const matches =
    readingGrams === null
      ? undefined
      : matchReading(readingGrams, input.mode, visibleProducts);

  function renderCaption(product: Product) {
    const match = matches?.find(candidate => candidate.product === product);

    return match && <BalancerCaption match={match} unit={readingUnit} />;
  }

  return (
    <ProductGroupList
      groups={groupProducts(
        matches?.map(match => match.product) ?? visibleProducts,
      )}
      hiddenLeadCount={hiddenLeadCount}
      renderCaption={renderCaption}
      footer={
        matches && (
          <Button
            variant="text"
            label={t('fitment.balancer.showAll', {
              count: visibleProducts.length,
            })}
            onPress={() => setInput({ ...input, text: '' })}
          />
        )
      }
    >
      {children}
      {hasProducts && (
        <BalancerField
          input={input}
          isInvalid={input.text.trim() !== '' && readingGrams === null}
          onChange={setInput}
        >
          {matches?.length ? (
            <BalancerAnswer matches={matches} unit={readingUnit} />
          ) : null}
        </BalancerField>
      )}
      {matches?.length === 0 && (
        <Banner
          tone="warning"
          title={t(`fitment.balancer.noProducts.${input.mode}.title`)}
          message={t(`fitment.balancer.noProducts.${input.mode}.message`)}
        />
      )}
    </ProductGroupList>
  );
}
