import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDependencies } from '../../context/DependenciesContext';
import { ClipProfileDrawing } from '../illustrations/ClipProfileDrawing';

const IMAGE_SIZE = 72;

/** The manufacturer's picture of a style, and a drawing until it has loaded. */
export function ClipStyleImage({ imageUrl }: { imageUrl?: string }) {
  const { catalogApi } = useDependencies();
  const [loadedUrl, setLoadedUrl] = useState<string>();
  return (
    <View aria-hidden style={styles.frame}>
      {(!imageUrl || loadedUrl !== imageUrl) && (
        <ClipProfileDrawing size={IMAGE_SIZE} />
      )}
      {imageUrl ? (
        <Image
          source={catalogApi.resolveImageUrl(imageUrl)}
          contentFit="contain"
          onLoad={() => setLoadedUrl(imageUrl)}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: IMAGE_SIZE, height: IMAGE_SIZE },
});
