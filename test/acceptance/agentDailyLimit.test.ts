import { expect, it } from 'vitest';
import { createLinkedChat } from '../support/createTestChat';
import { useTestServer } from '../support/useTestServer';

const server = useTestServer();

it('acceptance check 8: Agent daily limit', async () => {
  const user = await server.createUser();
  const chat = await createLinkedChat(server, user);
  for (let index = 1; index <= 5; index++)
    await chat.requestReply(`https://blog.example/${index}`);

  const reply = await chat.requestReply('https://blog.example/6');

  expect(reply).toMatch(/^Daily limit reached.*5 chat messages a day/);
  expect(await user.listItems()).toHaveLength(5);
});
