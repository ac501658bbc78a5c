import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { describeRejectedFiles } from '../capture/describeRejectedFiles';
import Banner from '../components/Banner';
import IconTile from '../components/IconTile';
import Text from '../components/Text';
import { itemKindTiles } from '../components/tileAppearances';
import type { RejectedFile } from '../device/incomingShares';
import type { NewSave } from '../offline/saveItem';
import { radii, spacing, useStyles, type Palette } from '../theme';
import { describeSaves, isImageSave } from './describeSaves';

const THUMBNAIL_SIZE = 64;

interface Props {
  saves: NewSave[];
  rejectedFiles: RejectedFile[];
}

export default function SharePreview({ saves, rejectedFiles }: Props) {
  const styles = useStyles(createStyles);
  const [firstSave] = saves;
  const rejection = describeRejectedFiles(rejectedFiles);

  if (!firstSave) {
    return (
      <Banner
        tone="error"
        message={rejection || 'There is nothing here to save.'}
      />
    );
  }

  const { title, caption } = describeSaves(saves);
  const imageUri = saves.find(isImageSave)?.file?.uri;
  return (
    <>
      <View accessible style={styles.preview}>
        <View style={styles.thumbnail}>
          <IconTile
            {...itemKindTiles[firstSave.kind]}
            size={THUMBNAIL_SIZE}
            iconSize={24}
          />
          {imageUri ? (
            <Image
              source={{ uri: imageUri }}
              cachePolicy="none"
              style={StyleSheet.absoluteFill}
            />
          ) : null}
        </View>
        <View style={styles.text}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="secondary" color="textMuted" numberOfLines={1}>
            {caption}
          </Text>
        </View>
      </View>
      {rejection ? <Banner tone="warning" message={rejection} /> : null}
    </>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    preview: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      padding: spacing.md,
      borderRadius: radii.card,
      backgroundColor: colors.background,
    },
    thumbnail: { overflow: 'hidden', borderRadius: radii.thumbnail },
    text: { flex: 1, gap: spacing.xs },
  });
