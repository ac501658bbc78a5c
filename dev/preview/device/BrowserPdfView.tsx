import { View } from 'react-native';
import type { PdfViewProps } from '../../../apps/mobile/src/device/pdfView';

/** Embeds the browser's own viewer, which reports neither pages nor errors. */
export default function BrowserPdfView({ uri, style }: PdfViewProps) {
  return (
    <View style={style}>
      <iframe
        title="PDF"
        src={`${uri}#toolbar=0&view=FitH`}
        style={{ flex: 1, border: 0 }}
      />
    </View>
  );
}
