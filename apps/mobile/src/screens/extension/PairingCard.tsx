import type { PairedBrowser } from '@tuckaway/contract';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCreatePairingCodeMutation } from '../../api/browsers';
import { toRequestError } from '../../api/requestError';
import Banner from '../../components/Banner';
import { brandGlyphs } from '../../components/brandGlyphs';
import Button from '../../components/Button';
import Card from '../../components/Card';
import IconTile from '../../components/IconTile';
import ListRow from '../../components/ListRow';
import { spacing } from '../../theme';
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

  function requestCode() {
    setBrowsersBeforeCode(browsers);
    setIsCodeUsed(false);
    void createPairingCode(undefined);
  }

  return (
    <Card isPadded={false} style={styles.card}>
      <ListRow
        leading={<IconTile icon={brandGlyphs.chrome} tint="blue" size={44} />}
        title="Pair a browser"
        subtitle="Click the Tuckaway button in Chrome and enter a code"
      />
      <View style={styles.body}>
        {newBrowser && (
          <Banner icon={Check} message={`${newBrowser.name} is paired.`} />
        )}
        {request.isError && (
          <Banner
            tone="error"
            message={toRequestError(request.error).message}
          />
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
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs, paddingBottom: spacing.lg },
  body: {
    gap: spacing.md,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.lg,
  },
});
