import type { LabelPaper, Trip } from '@luggage/core';

export const RETURN_MARK = 'Return: pack this, do not attach it yet';

export interface PrintableBag {
  position: number;
  nickname: string | null;
  trackingNumber: string;
}

/** What the pages round the labels say. */
export interface PrintableTrip extends Pick<Trip, 'from' | 'to' | 'holdFor' | 'carrierNotice'> {
  reference: string;
  bagCount: number;
  isReturn: boolean;
}

export interface PrintJob {
  paper: LabelPaper;
  trip: PrintableTrip;
  labels: { bag: PrintableBag; pdf: Uint8Array }[];
}
