import { randomUUID } from 'node:crypto';
import { act, screen, waitFor } from '@testing-library/react-native';
import { createFakeSignIn } from '../../../../dev/device/createFakeSignIn';
import { submitConsentPage } from '../../../../dev/identity/submitConsentPage';
import { pressControl } from '../screens/support/interactions';
import {
  createUser,
  pressButton,
  renderApp,
  serverApi,
  waitUntilRemoved,
} from '../support';

const FAILED_REDIRECT = 'tuckaway://sign-in?error=failed';

let email, signIn;

beforeEach(() => {
  email = `${randomUUID()}@users.example`;
  signIn = createFakeSignIn(email);
});

const openWelcome = options => renderApp({ services: { signIn }, ...options });

async function expectSignedInWith(providerName) {
  await pressControl('Settings', 'tab');
  expect(
    await screen.findByText(`Signed up with ${providerName}`),
  ).toBeOnTheScreen();
  expect(screen.getByText(email)).toBeOnTheScreen();
}

async function expectWelcomeWithoutBanner() {
  await waitUntilRemoved('Sign in with Google');
  await screen.findByRole('button', {
    name: 'Continue with Apple',
    busy: false,
  });
  expect(screen.queryByRole('alert')).toBeNull();
}

describe.each(['Apple', 'Google'])(
  '%s in the authentication sheet',
  providerName => {
    const buttonLabel = `Continue with ${providerName}`;

    test('one tap creates an account', async () => {
      await openWelcome();

      await pressButton(buttonLabel);

      await expectSignedInWith(providerName);
    });

    test('an existing account with the same address opens', async () => {
      const user = await createUser({ email });
      await user.saveItem({ title: 'Earlier note', body: 'Text' });
      await openWelcome();

      await pressButton(buttonLabel);

      expect(await screen.findByText('Earlier note')).toBeOnTheScreen();
    });

    test('closing the sheet is silent', async () => {
      signIn.openAuthSheet = jest.fn().mockResolvedValue(null);
      await openWelcome();

      await pressButton(buttonLabel);

      await waitFor(() => expect(signIn.openAuthSheet).toHaveBeenCalled());
      await expectWelcomeWithoutBanner();
    });

    test('a failure shows a banner whose Retry signs in', async () => {
      jest
        .spyOn(signIn, 'openAuthSheet')
        .mockResolvedValueOnce(FAILED_REDIRECT);
      await openWelcome();
      await pressButton(buttonLabel);
      await screen.findByText("We couldn't sign you in. Try again.");

      await pressButton('Retry');

      await expectSignedInWith(providerName);
    });
  },
);

describe("Apple's native sheet", () => {
  test('a credential creates an account', async () => {
    signIn.openAuthSheet = jest.fn();
    signIn.requestAppleCredential = async nonce =>
      (await serverApi.post('/dev/apple/native-credentials', { email, nonce }))
        .data;
    await openWelcome();

    await pressButton('Continue with Apple');

    await expectSignedInWith('Apple');
  });

  test('cancelling is silent', async () => {
    signIn.requestAppleCredential = jest.fn().mockResolvedValue(null);
    await openWelcome();

    await pressButton('Continue with Apple');

    await waitFor(() =>
      expect(signIn.requestAppleCredential).toHaveBeenCalled(),
    );
    await expectWelcomeWithoutBanner();
  });
});

describe('a web view that Google does not redirect to its refusal', () => {
  let webView;

  beforeEach(async () => {
    signIn.WebView = props => {
      webView = props;
      return null;
    };
    jest.spyOn(signIn, 'openAuthSheet');
    await openWelcome();
    await pressButton('Continue with Google');
    await screen.findByText('Sign in with Google');
  });

  async function submitConsentInWebView(address) {
    const redirectUrl = await submitConsentPage(webView.url, address);
    act(() => void webView.shouldLoadUrl(redirectUrl));
  }

  test('signs in without the sheet', async () => {
    await submitConsentInWebView(email);

    await expectSignedInWith('Google');
    expect(signIn.openAuthSheet).not.toHaveBeenCalled();
  });

  test('closes silently when the user declines', async () => {
    await submitConsentInWebView();

    await expectWelcomeWithoutBanner();
  });

  test('has a button that continues in the sheet', async () => {
    await pressButton('Continue in browser');

    await expectSignedInWith('Google');
  });

  test('continues in one sheet after repeated load errors', async () => {
    act(() => {
      webView.onError();
      webView.onError();
    });

    await expectSignedInWith('Google');
    expect(signIn.openAuthSheet).toHaveBeenCalledTimes(1);
  });
});

test('Welcome offers only the enabled providers', async () => {
  const listOnlyGoogle = (_request, response) =>
    response.end(JSON.stringify({ providers: ['google'] }));

  await openWelcome({
    beforeLaunch: app =>
      app.network.intercept(
        ({ url }) => url === '/v1/auth/providers' && listOnlyGoogle,
      ),
  });

  expect(await screen.findByText('Continue with Google')).toBeOnTheScreen();
  expect(screen.queryByText('Continue with Apple')).toBeNull();
});

test('the providers appear by themselves when the connection returns', async () => {
  const app = await openWelcome({
    beforeLaunch: ({ network }) => network.disconnect(),
  });
  await screen.findByText(/reach Tuckaway/);

  app.network.connect();

  expect(await screen.findByText('Continue with Apple')).toBeOnTheScreen();
});
