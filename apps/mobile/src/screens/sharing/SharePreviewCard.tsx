import { getDisplayHost, type SharePreview } from '@tuckaway/contract';
import { Image } from 'expo-image';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useAuthenticatedSource } from '../../api/useAuthenticatedSource';
import Card from '../../components/Card';
import Text from '../../components/Text';
import { spacing, useStyles, type Palette } from '../../theme';

interface Props {
  preview: SharePreview;
  style?: StyleProp<ViewStyle>;
}

/** Shows all that the public page shows, so it crops and truncates nothing. */
export default function SharePreviewCard({ preview, style }: Props) {
  const styles = useStyles(createStyles);
  const imageSource = useAuthenticatedSource(preview.imagePath);

  return (
    <Card isPadded={false} style={style}>
      {imageSource && (
        <Image
          source={imageSource}
          accessibilityLabel="Preview image"
          contentFit="contain"
          style={styles.image}
        />
      )}
      <View style={styles.text}>
        <Text variant="bodyStrong">{preview.title}</Text>
        {preview.excerpt ? (
          <Text variant="secondary" color="textMuted">
            {preview.excerpt}
          </Text>
        ) : null}
        {preview.sourceUrl ? (
          <Text variant="captionStrong" color="primary">
            {getDisplayHost(preview.sourceUrl)}
          </Text>
        ) : null}
      </View>
    </Card>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    image: { aspectRatio: 1200 / 630, backgroundColor: colors.surfaceVariant },
    text: { gap: spacing.xs, padding: spacing.lg },
  });
