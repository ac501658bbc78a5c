import { Unplug } from 'lucide-preact';
import { useState } from 'preact/hooks';
import { toRequestError } from '../../shared/requestError';
import { storedPairing } from '../../shared/storage';
import Banner from '../components/Banner';
import { focusOnMount } from '../components/focusOnMount';
import { pairBrowser } from './pairBrowser';

/** Leaves room for spaces around a pasted code. */
const MAX_CODE_LENGTH = 20;

interface Props {
  isRevoked: boolean;
  onPaired: () => void;
}

export default function PairingView({ isRevoked, onPaired }: Props) {
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  const [isPending, setIsPending] = useState(false);

  async function submitCode(event: Event) {
    event.preventDefault();
    if (!code.trim()) {
      setErrorMessage('Enter the code from your phone.');
      return;
    }
    setIsPending(true);
    try {
      const session = await pairBrowser(code);
      onPaired();
      await storedPairing.write({ status: 'paired', session });
    } catch (error) {
      setErrorMessage(toRequestError(error).message);
      setIsPending(false);
    }
  }

  return (
    <main className="pairing">
      <img src="icon-128.png" alt="" width={48} height={48} />
      <h1>{isRevoked ? 'Pair this browser again' : 'Pair with your phone'}</h1>
      {isRevoked ? (
        <Banner tone="warning" icon={Unplug}>
          This browser is no longer paired. Your saves are safe.
        </Banner>
      ) : (
        <p className="muted">
          Save any page in one click, and find it in your own words.
        </p>
      )}
      <ol className="card steps">
        <li>Open Tuckaway on your phone</li>
        <li>
          <span>
            Go to <strong>Settings › Browser extension</strong>
          </span>
        </li>
        <li>
          <span>
            Tap <strong>Get a pairing code</strong>
          </span>
        </li>
      </ol>
      <form onSubmit={event => void submitCode(event)}>
        <label className="field">
          Pairing code
          <input
            className="code-input"
            ref={focusOnMount}
            autoComplete="off"
            spellcheck={false}
            maxLength={MAX_CODE_LENGTH}
            placeholder="XXXX-XXXX"
            aria-invalid={Boolean(errorMessage)}
            aria-describedby="code-error"
            value={code}
            onInput={event => setCode(event.currentTarget.value)}
          />
        </label>
        <p id="code-error" role="alert" className="caption error">
          {errorMessage}
        </p>
        <button className="button filled" disabled={isPending}>
          {isPending ? 'Pairing…' : 'Pair this browser'}
        </button>
      </form>
      <p className="caption centered">
        No ads. No tracking. No browsing history.
      </p>
    </main>
  );
}
