import {
  EMAIL_CODE_LENGTH,
  EMAIL_CODE_LIFETIME_MINUTES,
} from '@tuckaway/contract';
import { StyleSheet } from 'react-native';
import Button from '../../components/Button';
import TextField from '../../components/TextField';
import type { RootScreenProps } from '../../navigation/types';
import { spacing, typography } from '../../theme';
import ResendButton from './ResendButton';
import SignInStep from './SignInStep';
import { useEmailCode } from './useEmailCode';

export default function EmailCodeScreen({
  route,
}: RootScreenProps<'EmailCode'>) {
  const { email } = route.params;
  const form = useEmailCode(email);

  return (
    <SignInStep
      title="Check your email"
      description={`We sent ${form.resentAt ? 'a new' : 'a'} code to ${email}. It works for ${EMAIL_CODE_LIFETIME_MINUTES} minutes.`}
      failure={form.failure}
      footer={
        <Button
          label="Sign in"
          isLoading={form.isVerifying}
          onPress={form.submitCode}
        />
      }
    >
      <TextField
        label={`${EMAIL_CODE_LENGTH}-digit code`}
        value={form.code}
        error={form.codeError}
        hint="Can't find it? Look in your spam folder."
        onChangeText={form.changeCode}
        onSubmitEditing={form.submitCode}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        style={styles.code}
      />
      <ResendButton
        key={form.resentAt}
        isLoading={form.isResending}
        onPress={form.resendCode}
      />
    </SignInStep>
  );
}

const styles = StyleSheet.create({
  code: {
    fontSize: typography.title.fontSize,
    fontWeight: typography.title.fontWeight,
    fontVariant: ['tabular-nums'],
    letterSpacing: spacing.md,
    textAlign: 'center',
  },
});
