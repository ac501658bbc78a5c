import { useMutation } from '@tanstack/preact-query';
import { useState } from 'preact/hooks';
import { storedPairing } from '../../shared/storage';
import { useSession } from '../SessionProvider';

export default function AccountFooter() {
  const { email, api } = useSession();
  const [isConfirming, setIsConfirming] = useState(false);
  const unpairing = useMutation({
    mutationFn: () => api.sendRequest('/v1/auth/session', { method: 'DELETE' }),
    // The token leaves this browser even if the server is unreachable.
    onSettled: () => storedPairing.write({ status: 'unpaired' }),
  });

  return (
    <footer className="footer">
      <span className="caption truncated" aria-live="polite">
        {isConfirming
          ? 'Unpair this browser?'
          : (email ?? 'Paired with your phone')}
      </span>
      {isConfirming && (
        <button
          className="button text small error"
          disabled={unpairing.isPending}
          onClick={() => unpairing.mutate()}
        >
          Yes, unpair
        </button>
      )}
      <button
        className="button text small"
        onClick={() => setIsConfirming(!isConfirming)}
      >
        {isConfirming ? 'Cancel' : 'Unpair'}
      </button>
    </footer>
  );
}
