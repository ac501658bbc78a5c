import { SOURCE_LABELS } from '@tuckaway/contract';
import { useState } from 'react';
import { sendButtonTap, sendLinkCode } from './api';
import ChatBubble from './ChatBubble';
import Composer from './Composer';
import type { ConsoleState } from './consoleState';
import ErrorBanner from './ErrorBanner';
import { useAction } from './useAction';

export default function ChatPanel({
  channels,
  messages,
  testLogins,
}: Pick<ConsoleState, 'channels' | 'messages' | 'testLogins'>) {
  const [channel, setChannel] = useState(channels[0]);
  const { runAction, errorMessage } = useAction();
  if (!channel) return null;

  const chatMessages = messages.filter(
    message => message.channel === channel && message.text,
  );
  return (
    <section className="card chat">
      <div className="chat-header">
        <h2>Chat</h2>
        {channels.map(option => (
          <button
            key={option}
            className="chip"
            aria-pressed={option === channel}
            onClick={() => setChannel(option)}
          >
            {SOURCE_LABELS[option]}
          </button>
        ))}
      </div>
      <div className="transcript">
        <div className="messages" role="log">
          {chatMessages.map(message => (
            <ChatBubble
              key={message.id}
              message={message}
              onButtonTap={data =>
                runAction(() => sendButtonTap(message.id, data))
              }
            />
          ))}
        </div>
        {chatMessages.length === 0 && (
          <p className="muted placeholder">
            This chat plays {SOURCE_LABELS[channel]}. Connect it with a code,
            then send a link, a note or a file.
          </p>
        )}
      </div>
      <div className="shortcuts">
        <span className="muted">Send a code for</span>
        {testLogins.map(({ email }) => (
          <button
            key={email}
            className="chip"
            onClick={() => runAction(() => sendLinkCode(channel, email))}
          >
            {email}
          </button>
        ))}
      </div>
      <ErrorBanner message={errorMessage} />
      <Composer channel={channel} />
    </section>
  );
}
