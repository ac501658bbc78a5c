import type { ItemSummary } from '@tuckaway/contract';
import { Image } from 'expo-image';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useThumbnailSource } from '../items/useThumbnailSource';
import { useStyles, type Palette } from '../theme';
import IconTile from './IconTile';
import { getItemTile } from './tileAppearances';

const FADE_DURATION_MS = 150;

interface Props {
  item: ItemSummary;
  iconSize: number;
  style: StyleProp<ViewStyle>;
}

/** The tile lies under the image, so it also shows while the image loads or after it fails. */
export default function ItemThumbnail({ item, iconSize, style }: Props) {
  const styles = useStyles(createStyles);
  const source = useThumbnailSource(item);
  const isReadFromTop = item.kind === 'screenshot' || item.kind === 'document';

  return (
    <View
      aria-hidden
      style={[styles.frame, source && styles.imageFrame, style]}
    >
      <IconTile
        {...getItemTile(item)}
        iconSize={iconSize}
        style={styles.tile}
      />
      {source && (
        <Image
          source={source}
          recyclingKey={item.id}
          contentPosition={isReadFromTop ? 'top' : 'center'}
          transition={FADE_DURATION_MS}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    frame: { overflow: 'hidden' },
    // Without a border, a white screenshot has no edge on a white card.
    imageFrame: { borderWidth: 1, borderColor: colors.surfaceVariant },
    tile: { width: '100%', height: '100%' },
  });
