interface Command {
  name: 'start' | 'help' | 'find';
  argument: string;
}

// Telegram clients can append "@" and the bot's username to a command.
const COMMAND_PREFIX = /^\/([a-z]+)(?:@\w+)?(?:\s|$)/i;

export function parseCommand(messageText: string): Command | undefined {
  const text = messageText.trim();
  if (/^help$/i.test(text)) return { name: 'help', argument: '' };

  const match = COMMAND_PREFIX.exec(text);
  if (!match) return undefined;
  const name = match[1]?.toLowerCase();
  const argument = text.slice(match[0].length).trim();
  if (name === 'start' || name === 'help' || name === 'find')
    return { name, argument };
  // An unknown name followed by words, such as "/tmp is full", is text to save.
  return argument ? undefined : { name: 'help', argument };
}
