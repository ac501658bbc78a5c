import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import Mail from 'lucide-react-native/icons/mail';
import { StyleSheet, View } from 'react-native';
import { brandGlyphs } from '../../components/brandGlyphs';
import Button from '../../components/Button';
import Icon from '../../components/Icon';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import type { RootScreenProps } from '../../navigation/types';
import { radii, spacing, useStyles, type Palette } from '../../theme';
import RetryBanner from './RetryBanner';
import { useProviderSignIn } from './useProviderSignIn';

const LOGO_SIZE = 72;

const PROVIDER_BUTTONS = {
  apple: { variant: 'monochrome', label: 'Continue with Apple' },
  google: { variant: 'outlined', label: 'Continue with Google' },
} as const;

export default function WelcomeScreen({
  navigation,
  route,
}: RootScreenProps<'Welcome'>) {
  const styles = useStyles(createStyles);
  const { providers, pendingProvider, failure, signInWith } = useProviderSignIn(
    { navigation, route },
  );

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
        {failure && <RetryBanner {...failure} />}
        {providers.map(provider => (
          <Button
            key={provider}
            {...PROVIDER_BUTTONS[provider]}
            icon={brandGlyphs[provider]}
            isLoading={provider === pendingProvider}
            onPress={() => void signInWith(provider)}
          />
        ))}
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
