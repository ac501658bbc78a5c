import Copy from 'lucide-react-native/icons/copy';
import Share2 from 'lucide-react-native/icons/share-2';
import { StyleSheet, View } from 'react-native';
import { toRequestError } from '../../api/requestError';
import { useCreateShareLinkMutation } from '../../api/shareLinks';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import { useCopyText } from '../../components/useCopyText';
import type { ModalController } from '../../components/useModal';
import { useShareLink } from '../../components/useShareLink';
import { spacing } from '../../theme';

interface Props {
  modal: ModalController;
  itemId: string;
  title: string;
}

/** The item stays private until one of these buttons is pressed. */
export default function SendLinkButtons({ modal, itemId, title }: Props) {
  const [createShareLink, { error, isLoading }] = useCreateShareLinkMutation();
  const copyText = useCopyText();
  const shareLink = useShareLink();

  async function sendLink(send: (url: string) => void) {
    const { data: link } = await createShareLink(itemId);
    if (link) modal.closeThen(() => send(link.url));
  }

  return (
    <>
      {error && <Banner tone="error" message={toRequestError(error).message} />}
      <View style={styles.buttons}>
        <Button
          variant="tonal"
          icon={Copy}
          label="Copy link"
          isDisabled={isLoading}
          onPress={() => void sendLink(copyText)}
          style={styles.button}
        />
        <Button
          icon={Share2}
          label="Share"
          isDisabled={isLoading}
          onPress={() => void sendLink(url => shareLink({ url, title }))}
          style={styles.button}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, paddingHorizontal: spacing.lg },
});
