import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { storedPairing } from '../../shared/storage';
import { useSession } from '../SessionProvider';

export default function AccountFooter() {
  const { email, httpClient } = useSession();
  const [isConfirming, setIsConfirming] = useState(false);
  const unpairing = useMutation({
    mutationFn: () => httpClient.delete('/v1/auth/session'),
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
          Unpair
        </button>
      )}
      <button
        className="button text small"
        onClick={() => setIsConfirming(!isConfirming)}
      >
        {isConfirming ? 'Cancel' : 'Unpair…'}
      </button>
    </footer>
  );
}
