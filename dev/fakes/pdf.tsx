import { Text } from 'react-native';
import type { FileStorage } from '../../src/services/device/fileStorage';
import type { PdfPreviewProps, PdfPrinter } from '../../src/services/device/pdf';

function FakePreview({ html }: PdfPreviewProps) {
  return <Text testID="pdf-preview">{html}</Text>;
}

/** Stores the HTML itself in place of a PDF. */
export function createFakePdfPrinter(fileStorage: FileStorage) {
  const printedHtml: string[] = [];
  const openedUris: string[] = [];
  const printer: PdfPrinter = {
    printToFile: async (html, path) => {
      printedHtml.push(html);
      await fileStorage.writeBytes(path, new TextEncoder().encode(html));
    },
    openPrintDialog: async (uri) => void openedUris.push(uri),
    Preview: FakePreview,
  };
  return { ...printer, printedHtml, openedUris };
}

export function createFakeShareSheet() {
  const sharedUris: string[] = [];
  return { sharedUris, sharePdf: async (uri: string) => void sharedUris.push(uri) };
}
