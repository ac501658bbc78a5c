import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import ScreenIntroduction from '../../components/ScreenIntroduction';
import Text from '../../components/Text';
import { spacing } from '../../theme';
import RetryBanner, { type SignInFailure } from './RetryBanner';

interface Props {
  title: string;
  description: string;
  failure: SignInFailure | undefined;
  children: ReactNode;
}

/**
 * A failure replaces the description, and the buttons scroll with the content,
 * so that the field stays above the keyboard on a small phone.
 */
export default function SignInStep({
  title,
  description,
  failure,
  children,
}: Props) {
  return (
    <Screen header={<ScreenHeader />}>
      <Text role="heading" variant="title" style={styles.title}>
        {title}
      </Text>
      {failure ? (
        <RetryBanner {...failure} />
      ) : (
        <ScreenIntroduction>{description}</ScreenIntroduction>
      )}
      <View style={styles.form}>{children}</View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: spacing.xs },
  form: { gap: spacing.lg },
});
