import type { ComponentType, ReactElement } from 'react';
import { Platform } from 'react-native';
import { WebView } from 'react-native-webview';

export interface PdfViewProps {
  uri: string;
  label: string;
}

function WebKitPdf({ uri, label }: PdfViewProps): ReactElement {
  return (
    <WebView
      source={{ uri }}
      // An address outside this list, which by default is http and https, is handed to another app.
      originWhitelist={['file://*']}
      allowingReadAccessToURL={uri}
      javaScriptEnabled={false}
      aria-label={label}
      testID="label-pdf"
    />
  );
}

/** Fills its parent. It is null where a PDF cannot be shown: Android's WebView stays blank. */
export const PdfView: ComponentType<PdfViewProps> | null = Platform.OS === 'ios' ? WebKitPdf : null;
