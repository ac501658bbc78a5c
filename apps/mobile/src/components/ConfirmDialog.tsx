import { ScrollView, StyleSheet, View } from 'react-native';
import { radii, spacing, useStyles, type Palette } from '../theme';
import Button from './Button';
import ModalFrame from './ModalFrame';
import Text from './Text';
import type { ModalController } from './useModal';

interface Props {
  modal: ModalController;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Runs after the dialog has closed. */
  onConfirm: () => void;
}

export default function ConfirmDialog({
  modal,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onConfirm,
}: Props) {
  const styles = useStyles(createStyles);

  return (
    <ModalFrame modal={modal} position="center" onRequestClose={modal.close}>
      <View style={styles.dialog}>
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={styles.section}
        >
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <Text color="textMuted">{message}</Text>
        </ScrollView>
        <View style={styles.section}>
          <Button
            variant={isDestructive ? 'destructive' : 'filled'}
            label={confirmLabel}
            onPress={() => modal.closeThen(onConfirm)}
          />
          <Button
            variant="outlined"
            label={cancelLabel}
            onPress={modal.close}
          />
        </View>
      </View>
    </ModalFrame>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    dialog: {
      flexShrink: 1,
      gap: spacing.xl,
      margin: spacing.xl,
      padding: spacing.xl,
      borderRadius: radii.sheet,
      backgroundColor: colors.surface,
    },
    section: { gap: spacing.sm },
  });
