import { parseLinkUrl } from '@tuckaway/contract';
import { useDeviceServices } from '../device/deviceServices';
import { useAppDispatch } from '../store/hooks';
import { showSnackbar } from '../store/snackbar';

/** Returns a function that opens a web link in the in-app browser, and refuses other schemes. */
export function useOpenLink(): (link: string) => void {
  const { inAppBrowser } = useDeviceServices();
  const dispatch = useAppDispatch();

  return link => {
    const url = parseLinkUrl(link);
    if (!url) {
      dispatch(showSnackbar({ text: 'Only web links can be opened.' }));
      return;
    }
    inAppBrowser.openUrl(url).catch(() => {
      dispatch(showSnackbar({ text: "That link couldn't be opened." }));
    });
  };
}
