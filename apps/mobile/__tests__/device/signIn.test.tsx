import { render, screen } from '@testing-library/react-native';
import { signInAsync } from 'expo-apple-authentication';
import { openAuthSessionAsync } from 'expo-web-browser';
import { signIn } from '../../src/device/native/signIn';

jest.mock('expo-apple-authentication', () => ({
  AppleAuthenticationScope: { EMAIL: 1 },
  signInAsync: jest.fn(),
}));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

const AUTHORIZATION_URL = 'https://provider.example/authorize';
const REDIRECT_URL = 'tuckaway://sign-in?code=abc';

describe("Apple's native sheet", () => {
  it('asks for the email address only, with the nonce', async () => {
    signInAsync.mockResolvedValue({
      identityToken: 'token',
      authorizationCode: 'code',
    });

    await signIn.requestAppleCredential('nonce');

    expect(signInAsync).toHaveBeenLastCalledWith({
      nonce: 'nonce',
      requestedScopes: [1],
    });
  });

  it('returns only the token and the authorization code', async () => {
    const credential = { identityToken: 'token', authorizationCode: 'code' };
    signInAsync.mockResolvedValue({
      ...credential,
      email: 'user@users.example',
    });

    expect(await signIn.requestAppleCredential('nonce')).toEqual(credential);
  });

  it('returns null for a cancellation', async () => {
    signInAsync.mockRejectedValue(
      Object.assign(new Error(), { code: 'ERR_REQUEST_CANCELED' }),
    );

    expect(await signIn.requestAppleCredential('nonce')).toBeNull();
  });

  it('rejects for any other error', async () => {
    const error = Object.assign(new Error(), { code: 'ERR_REQUEST_FAILED' });
    signInAsync.mockRejectedValue(error);

    await expect(signIn.requestAppleCredential('nonce')).rejects.toBe(error);
  });
});

describe('the authentication sheet', () => {
  it('waits for the redirect to the app', async () => {
    openAuthSessionAsync.mockResolvedValue({
      type: 'success',
      url: REDIRECT_URL,
    });

    expect(await signIn.openAuthSheet(AUTHORIZATION_URL)).toBe(REDIRECT_URL);
    expect(openAuthSessionAsync).toHaveBeenLastCalledWith(
      AUTHORIZATION_URL,
      'tuckaway://sign-in',
    );
  });

  it.each(['cancel', 'dismiss'])(
    'returns null for the result %s',
    async type => {
      openAuthSessionAsync.mockResolvedValue({ type });

      expect(await signIn.openAuthSheet(AUTHORIZATION_URL)).toBeNull();
    },
  );
});

describe('the web view', () => {
  function renderWebView(props) {
    render(<signIn.WebView url={AUTHORIZATION_URL} {...props} />);
    return screen.root.props;
  }

  it("adds the app's name to the system's user agent", () => {
    const props = renderWebView();

    expect(props.applicationNameForUserAgent).toBe('Tuckaway');
    expect(props).not.toHaveProperty('userAgent');
  });

  it("lets the app cancel a redirect to the app's scheme", () => {
    const props = renderWebView({ shouldLoadUrl: url => url !== REDIRECT_URL });

    expect(props.originWhitelist).toContain('tuckaway://*');
    expect(props.onShouldStartLoadWithRequest({ url: REDIRECT_URL })).toBe(
      false,
    );
  });

  it.each(['onError', 'onHttpError'])('reports %s as an error', eventName => {
    const onError = jest.fn();

    renderWebView({ onError })[eventName]({ nativeEvent: {} });

    expect(onError).toHaveBeenCalledTimes(1);
  });
});
