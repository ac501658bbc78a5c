import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import Mail from 'lucide-react-native/icons/mail';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import Icon from '../../components/Icon';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import type { RootScreenProps } from '../../navigation/types';
import { radii, spacing, useStyles, type Palette } from '../../theme';

const LOGO_SIZE = 72;

export default function WelcomeScreen({
  navigation,
}: RootScreenProps<'Welcome'>) {
  const styles = useStyles(createStyles);

  return (
    <Screen>
      <View style={styles.introduction}>
        <View style={styles.logo}>
          <Icon icon={BookmarkCheck} size={LOGO_SIZE / 2} color="onPrimary" />
        </View>
        <Text role="heading" variant="display">
          {'Save anything.\nFind it in your\nown words.'}
        </Text>
        <Text color="textMuted">
          Tuckaway sorts your links, screenshots and notes for you.
        </Text>
      </View>
      <View style={styles.methods}>
        <Button
          variant="tonal"
          icon={Mail}
          label="Continue with email"
          onPress={() => navigation.navigate('EmailAddress')}
        />
      </View>
      <Text variant="caption" color="textMuted" align="center">
        No ads. No tracking. No browsing history.
      </Text>
    </Screen>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    introduction: {
      flexGrow: 1,
      justifyContent: 'center',
      gap: spacing.md,
      paddingHorizontal: spacing.sm,
      paddingVertical: spacing.xl,
    },
    logo: {
      alignItems: 'center',
      justifyContent: 'center',
      width: LOGO_SIZE,
      height: LOGO_SIZE,
      marginBottom: spacing.lg,
      borderRadius: radii.card,
      backgroundColor: colors.primary,
    },
    methods: {
      gap: spacing.md,
      paddingHorizontal: spacing.sm,
      paddingBottom: spacing.md,
    },
  });
