import NativeClipboard from '@react-native-clipboard/clipboard';
import type { Clipboard } from '../clipboard';

export const clipboard: Clipboard = {
  readText: () => NativeClipboard.getString(),
  writeText: text => NativeClipboard.setString(text),
};
