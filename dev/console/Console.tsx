import { useEffect, useState } from 'react';
import { describeError, fetchConsoleState } from './api';
import ChatPanel from './ChatPanel';
import type { ConsoleState } from './consoleState';
import EmailPanel from './EmailPanel';
import ErrorBanner from './ErrorBanner';
import LoginPanel from './LoginPanel';
import PushPanel from './PushPanel';

const POLL_INTERVAL_MS = 500;

export default function Console() {
  const [state, setState] = useState<ConsoleState>();
  const [errorMessage, setErrorMessage] = useState<string>();

  useEffect(() => {
    async function refreshState() {
      try {
        setState(await fetchConsoleState());
        setErrorMessage(undefined);
      } catch (error) {
        setErrorMessage(describeError(error));
      }
    }
    void refreshState();
    const timer = setInterval(() => void refreshState(), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <>
      <header className="masthead">
        <img src="/dev/icon.svg" alt="" />
        <h1>Tuckaway</h1>
        <span className="badge">Development console</span>
      </header>
      <ErrorBanner message={errorMessage} />
      {state && (
        <main>
          <div className="column">
            <LoginPanel
              previewUrl={state.previewUrl}
              testLogins={state.testLogins}
            />
            <EmailPanel emails={state.emails} />
            <PushPanel pushNotifications={state.pushNotifications} />
          </div>
          <ChatPanel
            channels={state.channels}
            messages={state.messages}
            testLogins={state.testLogins}
          />
        </main>
      )}
    </>
  );
}
