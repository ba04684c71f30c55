import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDependencies } from '../../context/DependenciesContext';
import { createThemedStyles, radius, sizes, spacing } from '../../theme';
import {
  ProductDrawing,
  type DrawnProduct,
} from '../illustrations/ProductDrawing';
import { Icon } from '../ui';

interface ProductImageProps {
  product: DrawnProduct & { imageUrl?: string };
  isStamped?: boolean;
}

/** Fills its parent with the photo, and with the drawing until the photo has loaded. */
export function ProductImage({ product, isStamped }: ProductImageProps) {
  const { catalogApi } = useDependencies();
  const { imageUrl } = product;
  // A URL instead of a flag, because a recycled row keeps its state.
  const [loadedUrl, setLoadedUrl] = useState<string>();
  const isPhotoShown = imageUrl !== undefined && loadedUrl === imageUrl;
  return (
    <View aria-hidden style={useStyles().frame}>
      {!isPhotoShown && (
        <ProductDrawing product={product} isStamped={isStamped} />
      )}
      {imageUrl ? (
        <Image
          source={catalogApi.resolveImageUrl(imageUrl)}
          recyclingKey={imageUrl}
          contentFit="contain"
          onLoad={() => setLoadedUrl(imageUrl)}
          onError={() => setLoadedUrl(undefined)}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

/** The square at the start of a row. An icon stands in while the product is unknown. */
export function ProductThumbnail({
  product,
}: {
  product?: ProductImageProps['product'] | null;
}) {
  return (
    <View style={useStyles().thumbnail}>
      {product ? (
        <ProductImage product={product} isStamped={false} />
      ) : (
        <Icon name="weight" color="textDisabled" />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: { width: '100%', height: '100%' },
  thumbnail: {
    width: sizes.thumbnail,
    height: sizes.thumbnail,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xxs,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
}));
