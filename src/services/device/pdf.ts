import type { ComponentType } from 'react';
import type { FilePath } from './fileStorage';

export interface PdfPreviewProps {
  html: string;
}

export interface PdfPrinter {
  /** Prints `html` on A4 paper without margins and stores the PDF at `path`. */
  printToFile(html: string, path: FilePath): Promise<void>;
  /** Opens the system's print dialog with the PDF. Cancelling it is not an error. */
  openPrintDialog(uri: string): Promise<void>;
  /** Fills its parent with the pages of `html`, which the user can scroll and zoom. */
  Preview: ComponentType<PdfPreviewProps>;
}

export interface ShareSheet {
  /** Resolves when the sheet closes, whether or not the user shared the file. */
  sharePdf(uri: string): Promise<void>;
}
