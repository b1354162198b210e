import { formatCents } from '@luggage/core';
import { isNull } from 'drizzle-orm';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { staffTasks } from '../../src/staff-queue/tables';
import { useServer } from '../support/server';
import { BOX, boxes, DROPOFF, MIAMI } from '../support/travellers';
import { barcodesIn, barcodesInPicture, textIn } from './barcodes';
import { startMailServer } from './mail-server';

const smtp = await startMailServer();
afterAll(smtp.stop);
const server = useServer({ SMTP_URL: smtp.url });
beforeEach(() => void (smtp.refuse.recipient = 0));

const mailsOf = ({ email }) => smtp.received.filter(({ recipients }) => recipients.includes(email));
const about = ({ id }) => ({ params: { id } });
const codesOn = (pages) => pages.map((page) => page.map(({ text }) => text));
const twice = (parcels) => parcels.map(({ trackingNumber }) => [trackingNumber, trackingNumber]);
const attached = (mail, type) => mail.attachments.find(({ contentType }) => contentType === type);
const later = (seconds) =>
  server.setClock(new Date(server.services.clock.now().getTime() + seconds * 1000).toISOString());

async function openFlags({ id }) {
  const flags = await server.services.db.orm.select().from(staffTasks).where(isNull(staffTasks.resolvedAt));
  return flags.filter((flag) => flag.kind === 'mail' && flag.subjectId === id);
}

async function mailState(traveller, trip, state) {
  await expect.poll(async () => (await traveller.trip(trip.id)).labelMail?.state).toBe(state);
}

async function booked(changes?, options?) {
  const traveller = await server.traveller(options);
  const trip = await traveller.book(changes);
  await mailState(traveller, trip, 'sent');
  return { traveller, trip, mail: mailsOf(traveller)[0] };
}

describe('the label e-mail', () => {
  test.each([1, 3, 10])('for %i bags comes once, and every barcode in its PDF scans', async (count) => {
    const { traveller, trip, mail } = await booked({ parcels: boxes(count) });
    for (const dpi of [203, 300]) {
      const pages = await barcodesIn(attached(mail, 'application/pdf').content, dpi);
      expect(codesOn(pages)).toEqual(twice(trip.parcels));
    }
    for (const { trackingNumber } of trip.parcels) {
      expect(mail.text).toContain(trackingNumber);
      expect(mail.html).toContain(trackingNumber);
    }
    expect(mailsOf(traveller)).toHaveLength(1);
  });

  test('gives the pickup, a calendar entry and a receipt that adds up to the charge', async () => {
    const promo = { code: 'MAILED', percentOff: 15, appliesTo: 'trip', validUntil: '2027-12-31', maxUses: 1 };
    await server.sandbox.call('addPromo', { body: promo });
    const traveller = await server.traveller();
    const quoted = await traveller.quote();
    const { totalCents } = await traveller.call('tryPromo', {
      body: { code: 'MAILED', quoteId: quoted.quotes[0].id },
    });
    const trip = await traveller.call(
      'payForTrip',
      traveller.payment(quoted, { promoCode: 'MAILED', expectedTotalCents: totalCents }),
    );
    await mailState(traveller, trip, 'sent');

    const [mail] = mailsOf(traveller);
    expect((await traveller.trip(trip.id)).labelMail).toMatchObject({
      to: traveller.email,
      sentAt: expect.any(String),
      resendAt: null,
    });
    for (const words of [
      'Thu, Mar 11',
      '9 AM to 5 PM',
      trip.pickupConfirmation,
      trip.carrierNotice,
      'Declared value coverage: $15.00',
      `Promo code MAILED: -${formatCents(trip.discountCents)}`,
      `Total paid: ${formatCents(totalCents)}`,
    ]) {
      expect(mail.text).toContain(words);
    }
    expect(mail.replyTo.text).toBe(server.services.settings.supportEmail);
    expect(attached(mail, 'text/calendar').content.toString()).toMatch(
      /DTSTART:20270311T140000Z\s+DTEND:20270311T220000Z/,
    );
  });

  test('names the drop-off place, and has no calendar entry', async () => {
    const [place] = (await server.services.carrier.findLocations({ zip: '02108' })).value;
    const { mail } = await booked({ ...DROPOFF, location: { id: place.id, zip: '02108' } });
    expect(mail.text).toContain(place.name);
    expect(mail.text).toContain('Drop your bags off on Thu, Mar 11');
    expect(mail.attachments).toHaveLength(1);
  });

  test.each([
    ['Zoë O’Neill-Nguyễn', 'Zoë O’Neill-Nguyễn'],
    ['林 美咲', 'Lin MeiXiao'],
    ['<b>"Al"</b>\r\nBcc: x@y.co', '<b>"Al"</b> Bcc: x@y.co'],
  ])('carries %j as text', async (name, onLabel) => {
    const to = { ...MIAMI, name, city: name };
    const { trip, mail } = await booked({ parcels: [{ ...BOX, nickname: name }] }, { to });
    expect(mail.subject).toContain(trip.to.city);
    expect(mail.text).toContain(`Bag 1 (${trip.to.name})`);
    expect(mail.html).not.toContain('<b>');
    expect(mail.recipients).toHaveLength(1);
    const { filename, content } = attached(mail, 'application/pdf');
    expect(filename).toBe(`labels-${trip.reference}.pdf`);
    expect((await textIn(content))[0]).toContain(onLabel);
  });
});

describe('delivery', () => {
  test('outlasts a mail server that is down', async () => {
    const traveller = await server.traveller();
    await smtp.stop();
    const trip = await traveller.book();
    await later(3600);
    expect((await traveller.trip(trip.id)).labelMail.state).toBe('sending');
    await smtp.start();
    await later(60);
    await mailState(traveller, trip, 'sent');
    expect(mailsOf(traveller)).toHaveLength(1);
  });

  test('repeats a send whose answer was lost, under the same Message-ID', async () => {
    const traveller = await server.traveller();
    await server.fault({ call: 'sendMail', mode: 'lose_reply' });
    await mailState(traveller, await traveller.book(), 'sent');
    const [first, second] = mailsOf(traveller);
    expect(second.messageId).toBe(first.messageId);
  });

  test('shows and flags a permanent refusal; a failed resend starts no wait', async () => {
    const traveller = await server.traveller();
    smtp.refuse.recipient = 550;
    const trip = await traveller.book();
    await mailState(traveller, trip, 'failed');
    expect(await openFlags(trip)).toMatchObject([{ reason: expect.stringContaining('550') }]);

    await traveller.call('resendLabels', about(trip));
    await mailState(traveller, trip, 'failed');
    expect(await openFlags(trip)).toHaveLength(1);

    smtp.refuse.recipient = 0;
    await traveller.call('resendLabels', about(trip));
    await mailState(traveller, trip, 'sent');
    expect(await openFlags(trip)).toEqual([]);
  });

  test('flags a mail that has been refused for a week', async () => {
    const traveller = await server.traveller();
    smtp.refuse.recipient = 451;
    const trip = await traveller.book();
    for (let day = 1; day < 7; day++) await later(86_400);
    expect((await traveller.trip(trip.id)).labelMail.state).toBe('sending');
    await later(2 * 86_400);
    await mailState(traveller, trip, 'failed');
    expect(await openFlags(trip)).toMatchObject([{ reason: expect.stringContaining('451') }]);
  });
});

test('of simultaneous resends one goes, and the next is allowed 5 minutes later', async () => {
  const { traveller, trip } = await booked();
  const answers = await Promise.all(
    Array.from({ length: 6 }, () => traveller.try('resendLabels', about(trip))),
  );
  expect(answers.map(({ status }) => status).toSorted()).toEqual([200, 429, 429, 429, 429, 429]);

  await later(200);
  const refused = await traveller.try('resendLabels', about(trip));
  expect(refused.body).toMatchObject({
    code: 'resend_too_soon',
    message: expect.stringContaining('in 2 minutes'),
  });
  expect(Number(refused.headers.get('retry-after'))).toBeLessThanOrEqual(100);

  await later(100);
  await traveller.call('resendLabels', about(trip));
  await expect.poll(() => new Set(mailsOf(traveller).map((mail) => mail.messageId)).size).toBe(3);
});

test('the owner gets each label as a PDF, a picture and a counter code, and nobody else does', async () => {
  const { traveller, trip } = await booked();
  const parcel = trip.parcels[1];
  const { trackingNumber } = parcel;
  for (const paper of ['4x6', 'letter']) {
    const pdf = await traveller.call('getLabel', { ...about(parcel), query: { paper } });
    expect(codesOn(await barcodesIn(pdf, 203))).toEqual(twice([parcel]));
  }
  const all = await traveller.call('getTripLabels', { ...about(trip), query: { paper: '4x6' } });
  expect(codesOn(await barcodesIn(all, 203))).toEqual(twice(trip.parcels));
  expect(codesOn([await barcodesInPicture(await traveller.call('getLabelPicture', about(parcel)))])).toEqual(
    twice([parcel]),
  );
  expect(await barcodesInPicture(await traveller.call('getCounterCode', about(parcel)))).toMatchObject([
    { format: 'QRCode', text: trackingNumber },
  ]);

  const stranger = await server.traveller();
  for (const route of ['getLabel', 'getLabelPicture', 'getCounterCode', 'getTripLabels', 'resendLabels']) {
    const subject = route.endsWith('Labels') ? trip : parcel;
    expect((await stranger.try(route, about(subject))).status).toBe(404);
  }
  const { tripId } = await traveller.quote();
  for (const route of ['getTripLabels', 'resendLabels']) {
    expect((await traveller.try(route, about({ id: tripId }))).body.code).toBe('not_booked');
  }
});

describe('cancelling', () => {
  const cancellationTo = async (traveller) => {
    const find = () => mailsOf(traveller).find(({ subject }) => subject.includes('cancelled'));
    await expect.poll(find).toBeDefined();
    return find();
  };

  test('withdraws the labels and says to destroy them, without calling a pending refund done', async () => {
    const { traveller, trip } = await booked();
    await server.fault({ call: 'refund', mode: 'fail', times: 100 });
    await traveller.try('cancelTrip', about(trip));
    const { text } = await cancellationTo(traveller);
    expect(text).toContain('destroy');
    expect(text).toContain(`${formatCents(trip.totalCents)} is under way`);
    expect(text).not.toContain('refunded');

    for (const route of ['getLabel', 'getLabelPicture', 'getCounterCode']) {
      expect((await traveller.try(route, about(trip.parcels[0]))).status).toBe(410);
    }
    expect((await traveller.try('getTripLabels', about(trip))).status).toBe(410);
    expect((await traveller.try('resendLabels', about(trip))).status).toBe(409);
  });

  test('stops a label e-mail that was still waiting', async () => {
    const traveller = await server.traveller();
    smtp.refuse.recipient = 451;
    const trip = await traveller.book();
    await later(1);
    await traveller.call('cancelTrip', about(trip));
    await later(1);
    smtp.refuse.recipient = 0;
    await later(1);
    expect((await cancellationTo(traveller)).text).toContain(
      `We have refunded ${formatCents(trip.totalCents)}`,
    );
    expect(mailsOf(traveller)).toHaveLength(1);
    expect((await traveller.trip(trip.id)).labelMail).toBeNull();
  });

  test('in part tells which labels are void, and a resend leaves them out', async () => {
    const { traveller, trip } = await booked();
    const [voided, standing, alsoVoided] = trip.parcels;
    const kept = [standing];
    await server.fault({ call: 'voidLabel', mode: 'refuse', parcel: 2 });
    await traveller.try('cancelTrip', about(trip));
    const [before, after] = (await cancellationTo(traveller)).text.split('STILL BOOKED');
    expect(before).toContain(voided.trackingNumber);
    expect(after).toContain(kept[0].trackingNumber);
    expect(after).toContain(formatCents(voided.shareCents + alsoVoided.shareCents));

    await traveller.call('resendLabels', about(trip));
    await mailState(traveller, trip, 'sent');
    const resent = mailsOf(traveller).at(-1);
    expect(resent.text).not.toContain(voided.trackingNumber);
    expect(codesOn(await barcodesIn(attached(resent, 'application/pdf').content, 203))).toEqual(twice(kept));
  });
});
