import { EMAIL_CODE_LENGTH } from '@tuckaway/contract';
import type { RootScreenProps } from '../../navigation/types';
import EmailAddressForm from './EmailAddressForm';

export default function AddEmailScreen({
  navigation,
}: RootScreenProps<'AddEmail'>) {
  return (
    <EmailAddressForm
      description={`It's for reminders and signing in, and people in your Spaces see it. We'll send you a ${EMAIL_CODE_LENGTH}-digit code to confirm it.`}
      onCodeSent={email => navigation.navigate('AddEmailCode', { email })}
    />
  );
}
