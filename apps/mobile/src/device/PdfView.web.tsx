import type { ComponentType } from 'react';
import type { PdfViewProps } from './PdfView';

/** Phone browsers show a PDF inside a page in part or not at all. */
export const PdfView: ComponentType<PdfViewProps> | null = null;
