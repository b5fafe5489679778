import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { WebView } from 'react-native-webview';
import type { PdfPreviewProps, PdfPrinter, ShareSheet } from '../pdf';
import { moveUri } from './fileStorage';
import { ignoreErrorCodes } from './nativeError';

/** In points. The default is US Letter. */
const A4_SIZE = { width: 595, height: 842 };

/** Android otherwise scales the text by the system font size, which overflows a fixed page. */
const TEXT_ZOOM_PERCENT = 100;

/** Shows the HTML, because Android's WebView cannot display a PDF. */
function HtmlPreview({ html }: PdfPreviewProps) {
  return (
    <WebView
      aria-label="レポートのプレビュー"
      source={{ html }}
      javaScriptEnabled={false}
      textZoom={TEXT_ZOOM_PERCENT}
      dataDetectorTypes="none"
      // A URL outside the list would open in the browser without reaching the callback.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
      setBuiltInZoomControls
      setDisplayZoomControls={false}
    />
  );
}

export const pdfPrinter: PdfPrinter = {
  async printToFile(html, path) {
    const { uri } = await printToFileAsync({ html, ...A4_SIZE, textZoom: TEXT_ZOOM_PERCENT });
    await moveUri(uri, path);
  },
  // iOS rejects with this code when the user closes the dialog.
  openPrintDialog: (uri) => ignoreErrorCodes(['ERR_PRINT_INCOMPLETE'], printAsync({ uri })),
  Preview: HtmlPreview,
};

export const shareSheet: ShareSheet = {
  sharePdf: (uri) =>
    shareAsync(uri, { mimeType: 'application/pdf', dialogTitle: 'レポートを共有' }),
};
