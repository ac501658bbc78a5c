import type { StyleProp, ViewStyle } from 'react-native';

export interface PdfViewProps {
  /** The URI of a local file. */
  uri: string;
  /** `pageNumber` starts at 1. */
  onPageChange?: (pageNumber: number, pageCount: number) => void;
  /** The file is corrupt or protected by a password. */
  onError: () => void;
  style?: StyleProp<ViewStyle>;
}
