import { pairBrowserRequestSchema } from '@tuckaway/contract';
import { Unplug } from 'lucide-react';
import { useActionState, useState } from 'react';
import { toRequestError } from '../../shared/phoneModules';
import { storedPairing } from '../../shared/storage';
import Banner from '../components/Banner';
import { pairBrowser } from './pairBrowser';

interface Props {
  isRevoked: boolean;
  onPaired: () => void;
}

export default function PairingView({ isRevoked, onPaired }: Props) {
  const [code, setCode] = useState('');
  const [errorMessage, submitCode, isPending] = useActionState(async () => {
    const { error } = pairBrowserRequestSchema.shape.code.safeParse(code);
    if (error) return error.issues[0]?.message;
    try {
      const session = await pairBrowser(code);
      onPaired();
      await storedPairing.write({ status: 'paired', session });
      return undefined;
    } catch (cause) {
      return toRequestError(cause).message;
    }
  }, undefined);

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
      <form action={submitCode}>
        <label className="field">
          Pairing code
          <input
            className="code-input"
            autoFocus
            autoComplete="off"
            spellCheck={false}
            placeholder="XXXX-XXXX"
            aria-invalid={Boolean(errorMessage)}
            aria-describedby="code-error"
            value={code}
            onChange={event => setCode(event.target.value)}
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
