import type { PriceLine } from '@luggage/core';

export interface ReceiptLine extends PriceLine {
  /** In small print under the label. */
  details?: string[];
}

export interface ReceiptTable {
  heading: string;
  lines: ReceiptLine[];
  /** The total is the sum of the lines, so the two cannot disagree. */
  totalLabel: string;
}

export interface PrintableReceipt {
  /** "Trip LS-7K2M9QXD" */
  subject: string;
  seller: string[];
  /** Set two abreast. */
  facts: [caption: string, lines: (string | null)[]][];
  tables: ReceiptTable[];
  closing: string | null;
  notice: string | null;
}
