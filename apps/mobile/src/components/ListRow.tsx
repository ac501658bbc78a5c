import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import { spacing } from '../theme';
import Icon, { type Glyph } from './Icon';
import Text from './Text';
import Touchable from './Touchable';

interface Props extends AccessibilityProps {
  title: string;
  subtitle?: string;
  /** Truncates the title and the subtitle. */
  numberOfLines?: number;
  icon?: Glyph;
  leading?: ReactNode;
  /** Decoration at the end of the row. A pressable row defaults to a chevron. */
  trailing?: ReactNode;
  /** A second control. It is a sibling of the row, so that screen readers reach it. */
  action?: ReactNode;
  isDestructive?: boolean;
  onPress?: () => void;
}

export default function ListRow({
  title,
  subtitle,
  numberOfLines,
  icon,
  leading,
  onPress,
  trailing = onPress && <Icon icon={ChevronRight} size={20} color="outline" />,
  action,
  isDestructive = false,
  ...accessibilityProps
}: Props) {
  const contentStyle = [styles.content, action ? styles.beforeAction : null];
  const content = (
    <>
      {icon && (
        <Icon
          icon={icon}
          size={22}
          color={isDestructive ? 'error' : 'primary'}
        />
      )}
      {leading}
      <View style={styles.text}>
        <Text
          variant="bodyStrong"
          numberOfLines={numberOfLines}
          color={isDestructive ? 'error' : 'text'}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text
            variant="secondary"
            color="textMuted"
            numberOfLines={numberOfLines}
          >
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
    </>
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable
          onPress={() => onPress()}
          style={contentStyle}
          {...accessibilityProps}
        >
          {content}
        </Touchable>
      ) : (
        <View style={contentStyle} {...accessibilityProps}>
          {content}
        </View>
      )}
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  // With large text, a text button wraps below the content.
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  content: {
    flex: 1,
    minWidth: '70%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  beforeAction: { paddingRight: spacing.xs },
  text: { flex: 1, paddingVertical: spacing.xs },
  action: { marginLeft: 'auto', paddingRight: spacing.sm },
});
