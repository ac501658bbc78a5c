import { useVerifyEmailCodeMutation } from '../../api/auth';
import type { RootScreenProps } from '../../navigation/types';
import { startSession } from '../../session/sessionActions';
import { useAppDispatch } from '../../store/hooks';
import { getDeviceTimezone } from '../../utils/getDeviceTimezone';
import EmailCodeForm from './EmailCodeForm';

export default function EmailCodeScreen({
  route,
}: RootScreenProps<'EmailCode'>) {
  const { email } = route.params;
  const dispatch = useAppDispatch();
  const [verifyEmailCode] = useVerifyEmailCodeMutation();

  async function signInWithCode(code: string) {
    const request = { email, code, timezone: getDeviceTimezone() };
    await dispatch(startSession(await verifyEmailCode(request).unwrap()));
  }

  return (
    <EmailCodeForm
      email={email}
      submitLabel="Sign in"
      onSubmit={signInWithCode}
    />
  );
}
