import { useDeviceServices } from '../device/deviceServices';
import { useAppDispatch } from '../store/hooks';
import { showSnackbar } from '../store/snackbar';

/** Returns a function that writes to the clipboard and confirms it in a snackbar. */
export function useCopyText(): (text: string) => void {
  const { clipboard } = useDeviceServices();
  const dispatch = useAppDispatch();

  return text => {
    clipboard.writeText(text);
    dispatch(showSnackbar({ text: 'Copied' }));
  };
}
