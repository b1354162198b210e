import { hasEnded, isBookedTrip, type LabelPaper, type Trip } from '@luggage/core';
import { and, eq } from 'drizzle-orm';
import { statement, type Given } from '../../db/statement';
import { conflict, notFound, Refusal } from '../../errors';
import { TryAgain } from '../../jobs/jobs';
import { KEPT_DAYS } from '../../kept-days';
import type { Attachment } from '../../ports/mail';
import type { Services } from '../../services';
import { labels, parcels, trips } from '../trips/tables';
import { getTrip } from '../trips/view';
import type { NamedPdf } from './download-turns';
import { composeSheets } from './printer';

export interface LabelFile {
  id: string;
  tripId: string;
  position: number;
  trackingNumber: string;
  pdf: Uint8Array;
}

const FILE = {
  id: labels.id,
  tripId: parcels.tripId,
  position: parcels.position,
  trackingNumber: labels.trackingNumber,
  pdf: labels.pdf,
};

const findOwned = statement((orm, given: Given<{ id: string; userId: string }>) =>
  orm
    .select({ ...FILE, state: labels.state, endedAt: trips.endedAt, returnOf: trips.returnOf })
    .from(parcels)
    .innerJoin(trips, eq(trips.id, parcels.tripId))
    .innerJoin(labels, eq(labels.id, parcels.labelId))
    .where(and(eq(parcels.id, given('id')), eq(trips.userId, given('userId')))),
);

const findOfTrip = statement((orm, given: Given<{ tripId: string }>) =>
  orm
    .select(FILE)
    .from(parcels)
    .innerJoin(labels, eq(labels.id, parcels.labelId))
    .where(eq(parcels.tripId, given('tripId')))
    .orderBy(parcels.position),
);

function labelExpired(): Refusal {
  const message = `Labels are deleted ${KEPT_DAYS.labelFiles} days after their trip ends. The trip and its receipt are still here`;
  return new Refusal(410, 'label_expired', message);
}

export async function ownedLabel(
  { db }: Services,
  userId: string,
  parcelId: string,
): Promise<LabelFile & Pick<Trip, 'returnOf'>> {
  const [file] = await findOwned(db, { id: parcelId, userId });
  if (!file) throw notFound('label');
  if (!file.pdf && file.state === 'live' && file.endedAt) throw labelExpired();
  if (!file.pdf) throw new Refusal(410, 'label_voided', 'This label is void. Destroy any copies of it');
  return { ...file, pdf: file.pdf };
}

/** Voiding a label deletes its file, so these are the ones that still work. */
export async function liveLabels({ db }: Services, tripId: string): Promise<LabelFile[]> {
  return (await findOfTrip(db, { tripId })).flatMap(({ pdf, ...file }) => (pdf ? { ...file, pdf } : []));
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
      isReturn: trip.returnOf !== null,
      bagCount: trip.parcels.at(-1)?.position ?? 0,
    },
    labels: files.map(({ position, trackingNumber, pdf }) => ({
      pdf,
      bag: {
        position,
        trackingNumber,
        nickname: trip.parcels.find((parcel) => parcel.position === position)?.nickname ?? null,
      },
    })),
  });
}

function labelsFileName({ reference }: Trip): string {
  return `labels-${reference}.pdf`;
}

/** The trip's live labels, or those of them with these ids, for an e-mail. `null` if there are none. */
export async function labelsAttachment(
  services: Services,
  trip: Trip,
  ids?: string[],
): Promise<{ attachment: Attachment; positions: number[] } | null> {
  const files = (await liveLabels(services, trip.id)).filter(({ id }) => ids?.includes(id) ?? true);
  const listed = (file: LabelFile): boolean =>
    trip.parcels.some(({ trackingNumber }) => trackingNumber === file.trackingNumber);
  // The trip was changed between the two reads, so the text would not match the file.
  if (!files.every(listed)) throw new TryAgain();
  if (files.length === 0) return null;
  const content = await printLabels(trip, files, 'letter');
  return {
    attachment: { filename: labelsFileName(trip), contentType: 'application/pdf', content },
    positions: files.map(({ position }) => position),
  };
}

export async function printOne(
  services: Services,
  userId: string,
  parcelId: string,
  paper: LabelPaper,
): Promise<NamedPdf> {
  const file = await ownedLabel(services, userId, parcelId);
  const name = `label-${encodeURIComponent(file.trackingNumber)}.pdf`;
  if (paper === '4x6' && !file.returnOf) return { name, pdf: file.pdf };
  return { name, pdf: await printLabels(await getTrip(services, userId, file.tripId), [file], paper) };
}

export async function printAll(
  services: Services,
  userId: string,
  tripId: string,
  paper: LabelPaper,
): Promise<NamedPdf> {
  const trip = await getTrip(services, userId, tripId);
  if (!isBookedTrip(trip.status))
    throw conflict('not_booked', 'This trip isn’t booked, so it has no labels yet');
  const files = await liveLabels(services, tripId);
  if (files.length === 0 && hasEnded(trip.status) && trip.parcels.some(({ status }) => status !== 'voided'))
    throw labelExpired();
  if (files.length === 0)
    throw new Refusal(410, 'label_voided', 'This trip’s labels are void. Destroy any copies of them');
  return { name: labelsFileName(trip), pdf: await printLabels(trip, files, paper) };
}
