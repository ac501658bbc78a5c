import { zodResolver } from '@hookform/resolvers/zod';
import {
  EMAIL_CODE_LENGTH,
  sendEmailCodeRequestSchema,
} from '@tuckaway/contract';
import { useForm } from 'react-hook-form';
import { useSendEmailCodeMutation } from '../../api/auth';
import { toRequestError } from '../../api/requestError';
import Button from '../../components/Button';
import FormTextField from '../../components/FormTextField';
import type { RootScreenProps } from '../../navigation/types';
import SignInStep from './SignInStep';

export default function EmailAddressScreen({
  navigation,
}: RootScreenProps<'EmailAddress'>) {
  const [sendEmailCode, { error, isLoading }] = useSendEmailCodeMutation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(sendEmailCodeRequestSchema),
    defaultValues: { email: '' },
  });

  const sendCode = handleSubmit(async ({ email }) => {
    const result = await sendEmailCode({ email });
    if (!result.error) navigation.navigate('EmailCode', { email });
  });

  function submitForm() {
    if (!isLoading) void sendCode();
  }

  return (
    <SignInStep
      title="What's your email?"
      description={`We'll send you a ${EMAIL_CODE_LENGTH}-digit code to sign in or create your account. No password needed.`}
      failure={
        error && { message: toRequestError(error).message, onRetry: submitForm }
      }
      footer={
        <Button label="Send code" isLoading={isLoading} onPress={submitForm} />
      }
    >
      <FormTextField
        control={control}
        name="email"
        label="Email address"
        placeholder="name@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        enterKeyHint="send"
        submitBehavior="submit"
        onSubmitEditing={submitForm}
      />
    </SignInStep>
  );
}
