import type { LabelPaper, Trip } from '@luggage/core';

export interface PrintableBag {
  position: number;
  nickname: string | null;
  trackingNumber: string;
}

/** What the pages round the labels say. */
export interface PrintableTrip extends Pick<Trip, 'from' | 'to' | 'holdFor' | 'carrierNotice'> {
  reference: string;
  bagCount: number;
}

export interface PrintJob {
  paper: LabelPaper;
  trip: PrintableTrip;
  labels: { bag: PrintableBag; pdf: Uint8Array }[];
}
