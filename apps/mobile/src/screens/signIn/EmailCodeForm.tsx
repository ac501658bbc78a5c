import {
  EMAIL_CODE_LENGTH,
  EMAIL_CODE_LIFETIME_MINUTES,
} from '@tuckaway/contract';
import { StyleSheet } from 'react-native';
import Button from '../../components/Button';
import TextField from '../../components/TextField';
import { spacing, typography } from '../../theme';
import ResendButton from './ResendButton';
import SignInStep from './SignInStep';
import { useEmailCode } from './useEmailCode';

interface Props {
  email: string;
  submitLabel: string;
  /** The form shows a rejection as the code's error, or in the retry banner. */
  onSubmit: (code: string) => Promise<void>;
}

export default function EmailCodeForm({ email, submitLabel, onSubmit }: Props) {
  const form = useEmailCode(email, onSubmit);

  return (
    <SignInStep
      title="Check your email"
      description={`We sent ${form.resentAt ? 'a new' : 'a'} code to ${email}. It works for ${EMAIL_CODE_LIFETIME_MINUTES} minutes.`}
      failure={form.failure}
    >
      <TextField
        label={`${EMAIL_CODE_LENGTH}-digit code`}
        placeholder={'–'.repeat(EMAIL_CODE_LENGTH)}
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
      <Button
        label={submitLabel}
        isLoading={form.isVerifying}
        onPress={form.submitCode}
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
