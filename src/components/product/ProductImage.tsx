import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDependencies } from '../../context/DependenciesContext';
import { createThemedStyles, radius, sizes, spacing } from '../../theme';
import {
  ProductDrawing,
  type DrawnProduct,
} from '../illustrations/ProductDrawing';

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

/** The square at the start of a row. A line with no product shows a carton. */
export function ProductThumbnail({
  product = { category: 'other' },
}: Partial<Pick<ProductImageProps, 'product'>>) {
  return (
    <View style={useStyles().thumbnail}>
      <ProductImage product={product} isStamped={false} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: { width: '100%', height: '100%' },
  thumbnail: {
    width: sizes.thumbnail,
    height: sizes.thumbnail,
    padding: spacing.xxs,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
}));
