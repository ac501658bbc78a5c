import { EMAIL_CODE_LENGTH } from '@tuckaway/contract';
import type { RootScreenProps } from '../../navigation/types';
import EmailAddressForm from './EmailAddressForm';

export default function EmailAddressScreen({
  navigation,
}: RootScreenProps<'EmailAddress'>) {
  return (
    <EmailAddressForm
      description={`We'll send you a ${EMAIL_CODE_LENGTH}-digit code to sign in or create your account.`}
      onCodeSent={email => navigation.navigate('EmailCode', { email })}
    />
  );
}
