import type { PairedBrowser } from '@tuckaway/contract';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { useCreatePairingCodeMutation } from '../../api/browsers';
import { toRequestError } from '../../api/requestError';
import Banner from '../../components/Banner';
import { brandGlyphs } from '../../components/brandGlyphs';
import Button from '../../components/Button';
import HeaderCard from '../../components/HeaderCard';
import IconTile from '../../components/IconTile';
import { useAnnouncement } from '../../components/useAnnouncement';
import PairingCode from './PairingCode';

interface Props {
  browsers: PairedBrowser[];
}

export default function PairingCard({ browsers }: Props) {
  const [createPairingCode, request] = useCreatePairingCodeMutation();
  const [browsersBeforeCode, setBrowsersBeforeCode] = useState(browsers);
  const [isCodeUsed, setIsCodeUsed] = useState(false);
  const newBrowser = browsers.find(
    ({ id }) => !browsersBeforeCode.some(browser => browser.id === id),
  );
  // The code stays used after its browser has been revoked.
  if (newBrowser && !isCodeUsed) setIsCodeUsed(true);

  const confirmation = newBrowser && `${newBrowser.name} is paired.`;
  useAnnouncement(confirmation);

  function requestCode() {
    setBrowsersBeforeCode(browsers);
    setIsCodeUsed(false);
    void createPairingCode(undefined);
  }

  return (
    <HeaderCard
      leading={<IconTile icon={brandGlyphs.chrome} tint="blue" size={44} />}
      title="Pair a browser"
      subtitle="Add the Tuckaway extension to Chrome, click its button and enter a code"
    >
      {confirmation && <Banner icon={Check} message={confirmation} />}
      {request.isError && (
        <Banner tone="error" message={toRequestError(request.error).message} />
      )}
      {request.isSuccess && !isCodeUsed ? (
        <PairingCode
          code={request.data.code}
          requestedAtMs={request.startedTimeStamp}
          onRequestCode={requestCode}
        />
      ) : (
        <Button
          label="Get a pairing code"
          isLoading={request.isLoading}
          onPress={requestCode}
        />
      )}
    </HeaderCard>
  );
}
