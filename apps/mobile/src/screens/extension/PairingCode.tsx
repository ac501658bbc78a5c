import { PAIRING_CODE_LIFETIME_MINUTES } from '@tuckaway/contract';
import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import OneTimeCode from '../../components/OneTimeCode';
import { useRemainingSeconds } from '../../components/useRemainingSeconds';

interface Props {
  code: string;
  /** On the device's clock, which may not match the server's. */
  requestedAtMs: number;
  onRequestCode: () => void;
}

export default function PairingCode({
  code,
  requestedAtMs,
  onRequestCode,
}: Props) {
  const remainingSeconds = useRemainingSeconds(
    requestedAtMs + minutesToMilliseconds(PAIRING_CODE_LIFETIME_MINUTES),
  );

  if (remainingSeconds === 0) {
    return (
      <>
        <Banner tone="warning" message="Your code has expired." />
        <Button label="Get a new code" onPress={onRequestCode} />
      </>
    );
  }
  return (
    <OneTimeCode
      instruction="Enter this code in the extension"
      code={code}
      remainingSeconds={remainingSeconds}
    />
  );
}
