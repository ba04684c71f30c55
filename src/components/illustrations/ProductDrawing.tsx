import { useId } from 'react';
import Svg from 'react-native-svg';

import type { Product } from '../../domain/catalog';
import { formatStampedSize } from '../../domain/weight';
import { AdhesiveStripShape } from './AdhesiveStripShape';
import { CartonShape } from './CartonShape';
import { ClipWeightShape } from './ClipWeightShape';
import { MetalGradient } from './MetalGradient';
import { ToolShape } from './ToolShape';

export type DrawnProduct = Pick<
  Product,
  'category' | 'material' | 'weightGrams' | 'nominalUnit' | 'clipStyleCode'
>;

interface ProductDrawingProps {
  product: DrawnProduct;
  /** Off for a thumbnail, where the stamp would be too small to read. */
  isStamped?: boolean;
}

/** A drawing of the product's category that fills its parent. */
export function ProductDrawing({
  product,
  isStamped = true,
}: ProductDrawingProps) {
  const gradientId = `metal${useId().replace(/\W/g, '')}`;
  const fill = `url(#${gradientId})`;
  const { category, material, weightGrams, clipStyleCode } = product;
  const size = (isStamped && formatStampedSize(product)) || '';
  return (
    <Svg aria-hidden width="100%" height="100%" viewBox="0 0 160 108">
      <MetalGradient id={gradientId} material={material} />
      {category === 'clip' && (
        <ClipWeightShape
          fill={fill}
          weightGrams={weightGrams}
          stamp={size && `${clipStyleCode ?? ''} ${size}`.trim()}
        />
      )}
      {category === 'adhesive' && (
        <AdhesiveStripShape
          fill={fill}
          segmentGrams={weightGrams}
          stamp={size}
        />
      )}
      {category === 'tool' && <ToolShape fill={fill} />}
      {category === 'other' && <CartonShape />}
    </Svg>
  );
}
