import { useDeviceServices } from '../device/deviceServices';
import { useAppDispatch } from '../store/hooks';
import { showSnackbar } from '../store/snackbar';

/** Returns a function that opens the system's share sheet for a link. */
export function useShareLink(): (link: { url: string; title: string }) => void {
  const { shareSheet } = useDeviceServices();
  const dispatch = useAppDispatch();

  return link => {
    shareSheet.shareLink(link).catch(() => {
      dispatch(
        showSnackbar({
          text: "That couldn't be shared. Copy the link instead.",
        }),
      );
    });
  };
}
