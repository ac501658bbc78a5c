import { fireEvent, screen } from '@testing-library/react-native';
import { PLAN_LIMITS } from '@tuckaway/contract';
import { Linking } from 'react-native';
import { pressControl } from '../screens/support/interactions';
import {
  createUser,
  faults,
  pressButton,
  renderApp,
  waitUntilRemoved,
} from '../support';
import { createTelegramChat } from './createTelegramChat';
import { CODE_PATTERN, findCode, setDeviceClockOffset } from './oneTimeCodes';

async function openSaveFromChat(options = {}) {
  const app = await renderApp({
    ...options,
    user: options.user ?? (await createUser()),
  });
  await pressControl('Settings', 'tab');
  await pressButton(/^Save from chat/);
  return app;
}

async function openWithLinkedChat() {
  const user = await createUser();
  const chat = createTelegramChat();
  await chat.linkToUser(user);
  const app = await openSaveFromChat({ user });
  await screen.findByLabelText('Telegram: Connected');
  return { app, chat };
}

/** The shared test server has both channels enabled. */
function openWithEnabledChannels(names) {
  const channels = names.map(channel => ({ channel, state: 'disconnected' }));
  const sendChannels = (_request, response) =>
    response.end(JSON.stringify({ channels }));
  return openSaveFromChat({
    beforeLaunch: app =>
      app.network.intercept(
        ({ url }) => url === '/v1/channels' && sendChannels,
      ),
  });
}

async function requestCode(channelName = 'Telegram') {
  await pressButton(`Connect ${channelName}`);
  return findCode();
}

describe('the channel list', () => {
  test('offers only the channels that the server has enabled', async () => {
    await openWithEnabledChannels(['telegram']);

    await screen.findByLabelText('Telegram: Not connected');
    expect(screen.queryByLabelText('Connect WhatsApp')).toBeNull();
  });

  test('says so when the server has no channel', async () => {
    await openWithEnabledChannels([]);

    expect(await screen.findByText('No chat apps yet')).toBeOnTheScreen();
  });

  test('replaces the offline screen when the connection returns', async () => {
    const app = await renderApp({ user: await createUser() });
    await pressControl('Settings', 'tab');
    app.network.disconnect();
    await pressButton(/^Save from chat/);
    await screen.findByText("You're offline");

    app.network.connect();

    expect(await screen.findByLabelText('Connect Telegram')).toBeOnTheScreen();
  });
});

describe('a link code', () => {
  test('turns into Connected by itself once the chat sends it', async () => {
    await openSaveFromChat();

    await createTelegramChat().sendText(await requestCode());

    expect(
      await screen.findByLabelText('Telegram: Connected'),
    ).toBeOnTheScreen();
  });

  test('can be copied', async () => {
    const app = await openSaveFromChat();
    const code = await requestCode();

    await pressButton('Copy code');

    expect(await app.services.clipboard.readText()).toBe(code);
  });

  test.each([
    ['Telegram', 'https://t.me/'],
    ['WhatsApp', 'https://wa.me/'],
  ])('is filled in when %s opens', async (name, urlPrefix) => {
    await openSaveFromChat();
    const code = await requestCode(name);
    Linking.openURL.mockResolvedValueOnce(true);

    await pressButton(`Open ${name}`);

    expect(Linking.openURL).toHaveBeenLastCalledWith(
      expect.stringMatching(`^${urlPrefix}.*${code.replace('-', '-?')}`),
    );
  });

  test('can be sent by hand when the chat app does not open', async () => {
    await openSaveFromChat();
    await requestCode();
    Linking.openURL.mockRejectedValueOnce(
      new Error('No activity handles the URL.'),
    );

    await pressButton('Open Telegram');

    expect(
      await screen.findByText(/Copy the code and send it yourself/),
    ).toBeOnTheScreen();
  });

  test('counts down', async () => {
    await openSaveFromChat();
    await requestCode();

    setDeviceClockOffset(3);

    expect(await screen.findByText(/^Expires in 6:\d\d$/)).toBeOnTheScreen();
  });

  test('lasts ten minutes on a device whose clock is wrong', async () => {
    await openSaveFromChat();
    setDeviceClockOffset(60);

    await requestCode();

    expect(await screen.findByText(/^Expires in 9:\d\d$/)).toBeOnTheScreen();
  });

  test('can be replaced after it expires', async () => {
    await openSaveFromChat();
    const expiredCode = await requestCode();
    setDeviceClockOffset(10);
    await screen.findByLabelText('Telegram: Your code has expired');

    await pressButton('Get a new code');

    expect(await screen.findByText(CODE_PATTERN)).not.toHaveTextContent(
      expiredCode,
    );
  });

  test('that the server refuses shows the reason', async () => {
    const app = await openSaveFromChat();
    app.network.intercept(
      ({ method }) =>
        method === 'POST' &&
        faults.respondWithError('rate_limited', 'Too many codes.'),
    );

    await pressButton('Connect Telegram');

    expect(await screen.findByText('Too many codes.')).toBeOnTheScreen();
  });
});

describe('a linked chat', () => {
  test('is disconnected after a confirmation', async () => {
    await openWithLinkedChat();

    await pressButton('Disconnect Telegram');
    fireEvent.press(await screen.findByLabelText('Disconnect'));

    expect(
      await screen.findByLabelText('Telegram: Not connected'),
    ).toBeOnTheScreen();
  });

  test('stays connected when the confirmation is cancelled', async () => {
    const { app } = await openWithLinkedChat();

    await pressButton('Disconnect Telegram');
    await pressButton('Cancel');
    await waitUntilRemoved('Disconnect Telegram?');

    expect(app.network.requests.map(({ method }) => method)).not.toContain(
      'DELETE',
    );
  });

  test('shows as disconnected, with what to do, once the bot is blocked', async () => {
    const { chat } = await openWithLinkedChat();

    await chat.blockBot();

    await screen.findByLabelText('Telegram: Disconnected');
    expect(screen.getByText(/Unblock it in the chat/)).toBeOnTheScreen();
  });

  test('reconnects once the bot is unblocked', async () => {
    const { chat } = await openWithLinkedChat();
    await chat.blockBot();
    await screen.findByLabelText('Telegram: Disconnected');

    await chat.unblockBot();

    expect(
      await screen.findByLabelText('Telegram: Connected'),
    ).toBeOnTheScreen();
  });

  test("counts a forwarded message in today's usage", async () => {
    const { chat } = await openWithLinkedChat();

    await chat.sendText('Buy lemons');

    expect(await screen.findByText('1 / 5 messages today')).toBeOnTheScreen();
  });

  test('offers Upgrade at the daily limit', async () => {
    const { chat } = await openWithLinkedChat();

    for (let index = 0; index < PLAN_LIMITS.free.agentMessagesPerDay; index++) {
      await chat.sendText(`Shopping list ${index}`);
    }

    await screen.findByText('You can forward more after midnight.');
    expect(screen.getByRole('button', { name: 'Upgrade' })).toBeOnTheScreen();
  });
});
