import type { PdfOutput } from './pdf-output';

let frame: HTMLIFrameElement | undefined;

export const pdfOutput: PdfOutput = {
  // expo-print would print the page. A frame prints the PDF itself, at its true size.
  async print(uri) {
    if (!navigator.pdfViewerEnabled) throw new Error('This browser has no PDF viewer');
    // The last frame had to outlive its print dialog, whose end a page is not told of.
    frame?.remove();
    const added = Object.assign(document.createElement('iframe'), { src: uri, hidden: true });
    frame = document.body.appendChild(added);
    await new Promise((resolve) => added.addEventListener('load', resolve));
    added.contentWindow?.print();
  },
  exportKind: 'download',
  export(uri, name) {
    Object.assign(document.createElement('a'), { href: uri, download: name }).click();
    return Promise.resolve();
  },
};
