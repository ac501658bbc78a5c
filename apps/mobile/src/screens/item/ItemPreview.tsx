import { useNavigation } from '@react-navigation/native';
import type { Item } from '@tuckaway/contract';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { StyleSheet } from 'react-native';
import IconTile from '../../components/IconTile';
import ItemThumbnail from '../../components/ItemThumbnail';
import Touchable from '../../components/Touchable';
import { radii, spacing } from '../../theme';
import { getViewerType } from './itemFile';

const ICON_SIZE = 48;
const OPEN_GRAPH_ASPECT_RATIO = 1.91;

const VIEWER_LABELS = { image: 'View full image', pdf: 'Read PDF' };

export default function ItemPreview({ item }: { item: Item }) {
  const navigation = useNavigation();
  const viewerType = getViewerType(item);

  if (item.kind === 'note') return null;
  if (!viewerType) {
    return (
      <ItemThumbnail
        item={item}
        iconSize={ICON_SIZE}
        style={item.thumbnailPath ? styles.linkImage : styles.placeholder}
      />
    );
  }
  return (
    <Touchable
      aria-label={VIEWER_LABELS[viewerType]}
      onPress={() => navigation.navigate('FileViewer', { itemId: item.id })}
    >
      <ItemThumbnail
        item={item}
        iconSize={ICON_SIZE}
        style={item.thumbnailPath ? styles.fileImage : styles.placeholder}
      />
      <IconTile icon={Maximize2} size={36} style={styles.badge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  linkImage: { aspectRatio: OPEN_GRAPH_ASPECT_RATIO, borderRadius: radii.card },
  fileImage: { aspectRatio: 4 / 3, borderRadius: radii.card },
  placeholder: { aspectRatio: 3, borderRadius: radii.card },
  badge: { position: 'absolute', right: spacing.md, bottom: spacing.md },
});
