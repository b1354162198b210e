import type { LabelPaper, Trip } from '@luggage/core';
import { and, eq } from 'drizzle-orm';
import { statement, type Given } from '../../db/statement';
import { conflict, notFound, Refusal } from '../../errors';
import type { Services } from '../../services';
import { labelFiles, parcels, trips } from '../trips/tables';
import { getTrip } from '../trips/view';
import { composeSheets } from './printer';

export interface LabelFile {
  tripId: string;
  position: number;
  trackingNumber: string;
  pdf: Uint8Array;
}

const FILE = {
  tripId: parcels.tripId,
  position: parcels.position,
  trackingNumber: parcels.trackingNumber,
  pdf: labelFiles.pdf,
};

const findOwned = statement((orm, given: Given<Record<string, unknown>>) =>
  orm
    .select(FILE)
    .from(parcels)
    .innerJoin(trips, eq(trips.id, parcels.tripId))
    .leftJoin(labelFiles, eq(labelFiles.parcelId, parcels.id))
    .where(and(eq(parcels.id, given('id')), eq(trips.userId, given('userId')))),
);

const findOfTrip = statement((orm, given: Given<Record<string, unknown>>) =>
  orm
    .select(FILE)
    .from(parcels)
    .innerJoin(labelFiles, eq(labelFiles.parcelId, parcels.id))
    .where(eq(parcels.tripId, given('tripId')))
    .orderBy(parcels.position),
);

export async function ownedLabel({ db }: Services, userId: string, parcelId: string): Promise<LabelFile> {
  const [file] = await findOwned(db, { id: parcelId, userId });
  if (!file) throw notFound('label');
  if (!file.pdf) throw new Refusal(410, 'label_voided', 'This label is void. Destroy any copies of it');
  return { ...file, pdf: file.pdf };
}

/** Voiding a label deletes its file, so these are the ones that still work. */
export function liveLabels({ db }: Services, tripId: string): Promise<LabelFile[]> {
  return findOfTrip(db, { tripId });
}

export function printLabels(trip: Trip, files: LabelFile[], paper: LabelPaper): Promise<Uint8Array> {
  const { from, to, holdFor, carrierNotice } = trip;
  return composeSheets({
    paper,
    trip: {
      from,
      to,
      holdFor,
      carrierNotice,
      reference: trip.reference ?? '',
      bagCount: trip.parcels.length,
    },
    labels: files.map(({ position, trackingNumber, pdf }) => ({
      pdf,
      bag: { position, trackingNumber, nickname: trip.parcels[position - 1]?.nickname ?? null },
    })),
  });
}

/** Made of our own references only, so that no one's text reaches a header. */
export function labelsFileName({ reference }: Trip): string {
  return `labels-${reference}.pdf`;
}

export interface NamedPdf {
  name: string;
  pdf: Uint8Array;
}

export async function printOne(
  services: Services,
  userId: string,
  parcelId: string,
  paper: LabelPaper,
): Promise<NamedPdf> {
  const file = await ownedLabel(services, userId, parcelId);
  const name = `label-${encodeURIComponent(file.trackingNumber)}.pdf`;
  if (paper === '4x6') return { name, pdf: file.pdf };
  return { name, pdf: await printLabels(await getTrip(services, userId, file.tripId), [file], paper) };
}

export async function printAll(
  services: Services,
  userId: string,
  tripId: string,
  paper: LabelPaper,
): Promise<NamedPdf> {
  const trip = await getTrip(services, userId, tripId);
  if (trip.status === 'quoted')
    throw conflict('not_booked', 'This trip isn’t booked, so it has no labels yet');
  const files = await liveLabels(services, tripId);
  if (files.length === 0)
    throw new Refusal(410, 'label_voided', 'This trip’s labels are void. Destroy any copies of them');
  return { name: labelsFileName(trip), pdf: await printLabels(trip, files, paper) };
}
