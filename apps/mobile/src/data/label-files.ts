import { type LabelPaper, labelPaper, type Parcel, type Trip } from '@luggage/core';
import { PdfView } from '../device/PdfView';
import { call } from './client';
import type { Outcome } from './failure';

export interface LabelFile {
  tripId: string;
  /** What a printer queue or a downloads folder shows. */
  name: string;
  /** Its place on the device. Different contents never share one. */
  key: string;
  download: () => Promise<Outcome<Uint8Array>>;
}

/** A few characters that differ whenever the text does: 32-bit FNV-1a. */
function digest(text: string): string {
  const hash = [...text].reduce(
    (sum, letter) => Math.imul(sum ^ letter.charCodeAt(0), 0x01000193),
    0x811c9dc5,
  );
  return (hash >>> 0).toString(36);
}

/** The folder is named after the labels in the file, so that a replaced label is never taken for its successor. */
function fileOf(trip: Trip, parcels: Parcel[], name: string, download: LabelFile['download']): LabelFile {
  const labels = digest(parcels.map(({ trackingNumber }) => trackingNumber).join());
  return { tripId: trip.id, name, key: `${trip.id}-${labels}/${name}`, download };
}

/** The parcels whose labels still work. */
export function labeledParcels(trip: Trip): Parcel[] {
  return trip.parcels.filter((parcel) => parcel.labelUrl !== null);
}

export function labelPicture(trip: Trip, parcel: Parcel): LabelFile {
  const { id, position } = parcel;
  return fileOf(trip, [parcel], `label-${position}.png`, () => call('getLabelPicture', { params: { id } }));
}

export function counterCode(trip: Trip, parcel: Parcel): LabelFile {
  const { id, position } = parcel;
  return fileOf(trip, [parcel], `code-${position}.png`, () => call('getCounterCode', { params: { id } }));
}

/** One parcel's label, or without a parcel every label that still works. */
export function labelPdf(trip: Trip, paper: LabelPaper, parcel?: Parcel): LabelFile {
  const query = { paper };
  if (parcel) {
    const name = `label-${trip.reference}-bag-${parcel.position}-${paper}.pdf`;
    return fileOf(trip, [parcel], name, () => call('getLabel', { params: { id: parcel.id }, query }));
  }
  const live = labeledParcels(trip).map(({ position }) => position);
  const bags = live.length < trip.parcels.length ? `-bags-${live.join('-')}` : '';
  const name = `labels-${trip.reference}${bags}-${paper}.pdf`;
  return fileOf(trip, labeledParcels(trip), name, () =>
    call('getTripLabels', { params: { id: trip.id }, query }),
  );
}

/** Every file that this device may hold for a trip, the most needed first. */
export function labelFilesOf(trip: Trip): LabelFile[] {
  const parcels = labeledParcels(trip);
  const onEachPaper = (parcel?: Parcel): LabelFile[] =>
    labelPaper.options.map((paper) => labelPdf(trip, paper, parcel));
  return [
    ...(trip.noPrinter ? parcels.map((parcel) => counterCode(trip, parcel)) : []),
    ...(PdfView ? [] : parcels.map((parcel) => labelPicture(trip, parcel))),
    ...(parcels.length > 1 ? onEachPaper() : []),
    ...parcels.flatMap((parcel) => onEachPaper(parcel)),
  ];
}
