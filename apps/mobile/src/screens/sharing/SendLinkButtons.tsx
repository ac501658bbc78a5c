import { toRequestError } from '../../api/requestError';
import { useCreateShareLinkMutation } from '../../api/shareLinks';
import Banner from '../../components/Banner';
import { useCopyText } from '../../components/useCopyText';
import type { ModalController } from '../../components/useModal';
import { useShareLink } from '../../components/useShareLink';
import CopyShareButtons from './CopyShareButtons';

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
      <CopyShareButtons
        isDisabled={isLoading}
        onCopy={() => void sendLink(copyText)}
        onShare={() => void sendLink(url => shareLink({ url, title }))}
      />
    </>
  );
}
