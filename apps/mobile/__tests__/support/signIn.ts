import { fireEvent, screen } from '@testing-library/react-native';
import { serverApi } from './createUser';
import { waitUntilRemoved } from './queries';

export async function readEmailCode(email) {
  const { data } = await serverApi.get('/dev/sent-messages');
  const { text } = data.emails.findLast(({ to }) => to === email);
  return text.match(/\b\d{6}\b/)[0];
}

export async function submitEmailAddress(email) {
  fireEvent.press(
    await screen.findByRole('button', { name: 'Continue with email' }),
  );
  fireEvent.changeText(await screen.findByLabelText('Email address'), email);
  fireEvent.press(screen.getByRole('button', { name: 'Send code' }));
}

/** Goes from Welcome to the signed-in app. */
export async function signInByEmail(email) {
  await submitEmailAddress(email);
  const codeField = await screen.findByLabelText('6-digit code');
  fireEvent.changeText(codeField, await readEmailCode(email));
  await waitUntilRemoved('Check your email');
}
