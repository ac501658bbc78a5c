import Pdf from 'react-native-pdf';
import type { PdfViewProps } from '../pdfView';

const FIT_WIDTH = 0;

export default function PdfView({
  uri,
  onPageChange,
  onError,
  style,
}: PdfViewProps) {
  return (
    <Pdf
      style={style}
      source={{ uri }}
      // The default skips TLS validation on iOS and throws on Android.
      trustAllCerts={false}
      fitPolicy={FIT_WIDTH}
      onPageChanged={onPageChange}
      onError={onError}
    />
  );
}
