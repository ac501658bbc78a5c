import { useAddEmailMutation } from '../../api/account';
import type { RootScreenProps } from '../../navigation/types';
import { useAppDispatch } from '../../store/hooks';
import { showSnackbar } from '../../store/snackbar';
import EmailCodeForm from './EmailCodeForm';

export default function AddEmailCodeScreen({
  navigation,
  route,
}: RootScreenProps<'AddEmailCode'>) {
  const { email } = route.params;
  const dispatch = useAppDispatch();
  const [addEmail] = useAddEmailMutation();

  async function confirmEmail(code: string) {
    await addEmail({ email, code }).unwrap();
    dispatch(showSnackbar({ text: 'Email address added.' }));
    // Also closes the AddEmail screen.
    navigation.pop(2);
  }

  return (
    <EmailCodeForm
      email={email}
      submitLabel="Add email address"
      onSubmit={confirmEmail}
    />
  );
}
