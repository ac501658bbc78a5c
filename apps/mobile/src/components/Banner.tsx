import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { radii, spacing, useColors } from '../theme';
import Button, { type ButtonAction } from './Button';
import Icon, { type Glyph } from './Icon';
import Text from './Text';
import { useAnnouncement } from './useAnnouncement';

// The actions wrap below a message that would be narrower. It scales with the text.
const MIN_CONTENT_WIDTH = 220;

const TONES = {
  info: { icon: Info, fill: 'primaryContainer', color: 'onPrimaryContainer' },
  warning: {
    icon: TriangleAlert,
    fill: 'warningContainer',
    color: 'onWarningContainer',
  },
  error: {
    icon: CircleAlert,
    fill: 'errorContainer',
    color: 'onErrorContainer',
  },
} as const;

interface Props {
  message: string;
  tone?: keyof typeof TONES;
  icon?: Glyph;
  actions?: ButtonAction[];
  style?: StyleProp<ViewStyle>;
}

export default function Banner({
  message,
  tone = 'info',
  icon = TONES[tone].icon,
  actions = [],
  style,
}: Props) {
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const { fill, color } = TONES[tone];
  const isProblem = tone !== 'info';
  useAnnouncement(isProblem ? message : null);

  return (
    <View style={[styles.banner, { backgroundColor: colors[fill] }, style]}>
      <View
        style={[styles.content, { flexBasis: MIN_CONTENT_WIDTH * fontScale }]}
      >
        <Icon icon={icon} size={20} color={color} />
        <Text
          role="alert"
          aria-live={isProblem ? 'off' : 'polite'}
          variant="secondary"
          color={color}
          style={styles.message}
        >
          {message}
        </Text>
      </View>
      <View style={styles.actions}>
        {actions.map(action => (
          <Button
            key={action.label}
            variant="text"
            labelColor={color}
            style={styles.action}
            {...action}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    padding: spacing.sm,
    borderRadius: radii.field,
  },
  content: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
  message: { flex: 1 },
  actions: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.xs,
    rowGap: spacing.lg,
  },
  // The touch target extends into the banner's padding.
  action: { marginVertical: -spacing.sm },
});
