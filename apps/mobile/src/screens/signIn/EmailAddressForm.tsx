import { zodResolver } from '@hookform/resolvers/zod';
import { sendEmailCodeRequestSchema } from '@tuckaway/contract';
import { useForm } from 'react-hook-form';
import { useSendEmailCodeMutation } from '../../api/auth';
import { toRequestError } from '../../api/requestError';
import Button from '../../components/Button';
import FormTextField from '../../components/FormTextField';
import SignInStep from './SignInStep';

interface Props {
  description: string;
  onCodeSent: (email: string) => void;
}

export default function EmailAddressForm({ description, onCodeSent }: Props) {
  const [sendEmailCode, { error, isLoading }] = useSendEmailCodeMutation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(sendEmailCodeRequestSchema),
    defaultValues: { email: '' },
  });

  const sendCode = handleSubmit(async ({ email }) => {
    const result = await sendEmailCode({ email });
    if (!result.error) onCodeSent(email);
  });

  function submitForm() {
    if (!isLoading) void sendCode();
  }

  return (
    <SignInStep
      title="What's your email?"
      description={description}
      failure={
        error && { message: toRequestError(error).message, onRetry: submitForm }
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
      <Button label="Send code" isLoading={isLoading} onPress={submitForm} />
    </SignInStep>
  );
}
