import { getDisplayHost, type SharePreview } from '@tuckaway/contract';
import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useAuthenticatedSource } from '../../api/useAuthenticatedSource';
import Card from '../../components/Card';
import Text from '../../components/Text';
import { spacing, useStyles, type Palette } from '../../theme';

const INITIAL_ASPECT_RATIO = 16 / 10;
// A taller image is shown whole within a square.
const MIN_ASPECT_RATIO = 1;

interface Props {
  preview: SharePreview;
  style?: StyleProp<ViewStyle>;
}

/** Shows all that the public page shows, so it crops and truncates nothing. */
export default function SharePreviewCard({ preview, style }: Props) {
  const styles = useStyles(createStyles);
  const imageSource = useAuthenticatedSource(preview.imagePath);
  const [aspectRatio, setAspectRatio] = useState(INITIAL_ASPECT_RATIO);

  return (
    <Card isPadded={false} style={style}>
      {imageSource && (
        <Image
          source={imageSource}
          accessibilityLabel="Preview image"
          contentFit="contain"
          onLoad={({ source }) =>
            setAspectRatio(
              Math.max(source.width / source.height, MIN_ASPECT_RATIO),
            )
          }
          style={[styles.image, { aspectRatio }]}
        />
      )}
      <View style={styles.text}>
        <Text variant="heading">{preview.title}</Text>
        {preview.excerpt ? (
          <Text variant="secondary" color="textMuted">
            {preview.excerpt}
          </Text>
        ) : null}
        {preview.sourceUrl ? (
          <Text variant="captionStrong" color="textMuted">
            {getDisplayHost(preview.sourceUrl)}
          </Text>
        ) : null}
      </View>
    </Card>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    image: { backgroundColor: colors.surfaceVariant },
    text: { gap: spacing.sm, padding: spacing.lg },
  });
