import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

/** Each call rejects if it cannot start, and may stay open for as long as the system's dialog does. */
export interface PdfOutput {
  print: (uri: string) => Promise<void>;
  /** How a file leaves the app here. */
  exportKind: 'share' | 'download';
  export: (uri: string, name: string) => Promise<void>;
}

export const pdfOutput: PdfOutput = {
  print: (uri) =>
    printAsync({ uri }).catch((error: { code?: string }) => {
      // iOS reports closing its print dialog as an error.
      if (error.code !== 'ERR_PRINT_INCOMPLETE') throw new Error('Printing failed', { cause: error });
    }),
  exportKind: 'share',
  export: (uri, name) =>
    shareAsync(uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf', dialogTitle: name }),
};
