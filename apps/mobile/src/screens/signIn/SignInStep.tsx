import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import Text from '../../components/Text';
import { spacing } from '../../theme';
import RetryBanner, { type SignInFailure } from './RetryBanner';

interface Props {
  title: string;
  description: string;
  failure: SignInFailure | undefined;
  footer: ReactNode;
  children: ReactNode;
}

export default function SignInStep({
  title,
  description,
  failure,
  footer,
  children,
}: Props) {
  return (
    <Screen header={<ScreenHeader />} footer={footer}>
      <View style={styles.introduction}>
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text color="textMuted">{description}</Text>
      </View>
      {failure && <RetryBanner {...failure} />}
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: {
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
    paddingBottom: spacing.md,
  },
});
