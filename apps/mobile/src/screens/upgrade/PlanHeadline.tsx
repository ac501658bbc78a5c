import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Card from '../../components/Card';
import Icon, { type Glyph } from '../../components/Icon';
import Text from '../../components/Text';
import { radii, spacing, useStyles, type Palette } from '../../theme';

interface Props {
  icon: Glyph;
  title: string;
  message: string;
  children?: ReactNode;
}

export default function PlanHeadline({
  icon,
  title,
  message,
  children,
}: Props) {
  const styles = useStyles(createStyles);

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View style={styles.badge}>
          <Icon icon={icon} color="onPrimary" />
        </View>
        <Text
          role="heading"
          variant="title"
          color="onPrimaryContainer"
          style={styles.title}
        >
          {title}
        </Text>
      </View>
      <Text color="onPrimaryContainer">{message}</Text>
      {children}
    </Card>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    card: { gap: spacing.md, backgroundColor: colors.primaryContainer },
    header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    badge: {
      padding: spacing.md,
      borderRadius: radii.fab,
      backgroundColor: colors.primary,
    },
    title: { flex: 1 },
  });
