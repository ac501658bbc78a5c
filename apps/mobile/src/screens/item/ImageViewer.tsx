import type { Item } from '@tuckaway/contract';
import { Image } from 'expo-image';
import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useAuthenticatedSource } from '../../api/useAuthenticatedSource';
import { useColors, useStyles, type Palette } from '../../theme';
import FileErrorState from './FileErrorState';
import { useFileSource } from './itemFile';
import { useZoom } from './useZoom';

// expo-image decodes at the size of its view. A larger view, scaled down to fit,
// stays sharp when zoomed without decoding all of a 200-megapixel photo.
const OVERSAMPLING = 2;

export default function ImageViewer({ item }: { item: Item }) {
  const colors = useColors();
  const styles = useStyles(createStyles);
  const { gesture, zoomStyle, handleLayout } = useZoom();
  const fileSource = useFileSource(item);
  const thumbnailSource = useAuthenticatedSource(item.thumbnailPath);
  const [isLoaded, setIsLoaded] = useState(false);
  const [failureCount, setFailureCount] = useState(0);
  // The thumbnail replaces an original that is offline, or in a format that the phone cannot decode.
  const source = [fileSource, thumbnailSource][failureCount];

  if (!source) {
    return (
      <FileErrorState
        message="The image couldn't be shown. Check your connection and try again."
        onRetry={() => setFailureCount(0)}
      />
    );
  }

  return (
    <GestureDetector gesture={gesture}>
      <View onLayout={handleLayout} style={styles.viewport}>
        <Animated.View style={[styles.content, zoomStyle]}>
          <Image
            accessible
            alt={item.title}
            source={source}
            contentFit="contain"
            onLoad={() => setIsLoaded(true)}
            onError={() => setFailureCount(failureCount + 1)}
            style={styles.image}
          />
        </Animated.View>
        {!isLoaded && (
          <ActivityIndicator
            aria-label="Loading"
            size="large"
            color={colors.primary}
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
    </GestureDetector>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    viewport: {
      flex: 1,
      overflow: 'hidden',
      backgroundColor: colors.surfaceVariant,
    },
    content: { flex: 1, alignItems: 'center', justifyContent: 'center' },
    image: {
      width: `${OVERSAMPLING * 100}%`,
      height: `${OVERSAMPLING * 100}%`,
      transform: [{ scale: 1 / OVERSAMPLING }],
    },
  });
