import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet } from 'react-native';
import UploadProgress from '../../capture/UploadProgress';
import Fab from '../../components/Fab';
import { radii, spacing, useStyles, type Palette } from '../../theme';
import AddSheet from './AddSheet';
import { useAddSheet } from './useAddSheet';

interface Props {
  /** The Space that the sheet starts with. Defaults to Personal. */
  spaceId?: string;
}

/** Opens the Add sheet, or Upgrade when no saves are left. A running upload shows beside it. */
export default function AddButton({ spaceId }: Props) {
  const styles = useStyles(createStyles);
  const sheet = useAddSheet(spaceId);

  return (
    <>
      <UploadProgress style={styles.upload} />
      <Fab icon={Plus} label="Add" onPress={sheet.openSheet} />
      <AddSheet sheet={sheet} />
    </>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    upload: {
      position: 'absolute',
      bottom: spacing.lg,
      left: spacing.lg,
      width: '52%',
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
      borderRadius: radii.fab,
      borderWidth: 1,
      borderColor: colors.surfaceVariant,
      backgroundColor: colors.surface,
      boxShadow: `0 2px 6px ${colors.shadow}`,
    },
  });
