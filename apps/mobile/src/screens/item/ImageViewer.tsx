import type { Item } from '@tuckaway/contract';
import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useAuthenticatedSource } from '../../api/useAuthenticatedSource';
import ErrorState from '../../components/ErrorState';
import { useFileSource } from './itemFile';
import { useZoom } from './useZoom';

// expo-image decodes at the size of its view. A larger view, scaled down to fit,
// stays sharp when zoomed without decoding all of a 200-megapixel photo.
const OVERSAMPLING = 2;

export default function ImageViewer({ item }: { item: Item }) {
  const { gesture, zoomStyle, handleLayout } = useZoom();
  const fileSource = useFileSource(item);
  const thumbnailSource = useAuthenticatedSource(item.thumbnailPath);
  const [failureCount, setFailureCount] = useState(0);
  // The thumbnail replaces an original that is offline, or in a format that the phone cannot decode.
  const source = [fileSource, thumbnailSource][failureCount];

  if (!source) {
    return (
      <ErrorState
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
            onError={() => setFailureCount(failureCount + 1)}
            style={styles.image}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  content: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  image: {
    width: `${OVERSAMPLING * 100}%`,
    height: `${OVERSAMPLING * 100}%`,
    transform: [{ scale: 1 / OVERSAMPLING }],
  },
});
