import { formatCents, LIMITS } from '@luggage/core';
import { afterAll, describe, expect, test } from 'vitest';
import { barcodesIn, barcodesInPicture, textIn } from '../labels/barcodes';
import { startMailServer } from '../labels/mail-server';
import { agreement, BOOKING_MORNING, schedule } from '../support/plans';
import { useServer } from '../support/server';
import { BOX, boxes, DROPOFF, PICKUP } from '../support/travellers';
import { about, allMailSent, bookFor, changeTrip, person, setCopies } from './people';

const ORIGIN = 'https://bags.example.com';
const smtp = await startMailServer();
afterAll(smtp.stop);
const server = useServer({ SMTP_URL: smtp.url, PUBLIC_URL: ORIGIN });

async function mailsOf({ email }) {
  await allMailSent(server);
  return smtp.received.filter(({ recipients }) => recipients.includes(email));
}
const attached = (mail, type) => mail.attachments.find(({ contentType }) => contentType === type)?.content;
const scanned = async (pdf, dpi = 203) =>
  (await barcodesIn(pdf, dpi)).map((page) => page.map(({ text }) => text));
const twice = (parcels) => parcels.map(({ trackingNumber }) => [trackingNumber, trackingNumber]);
const linksIn = ({ html }) => [...html.matchAll(/href="([^"]*)"/g)].map(([, url]) => url);
const open = (url, options?) => fetch(server.url + new URL(url).pathname, options);
const ONE_BAG = { parcels: boxes(1) };

/** Every word that its reader can get at. */
async function wordsOf(mail) {
  const pdf = attached(mail, 'application/pdf');
  const headers = mail.headerLines.map(({ line }) => line);
  const files = [
    pdf && (await textIn(pdf)),
    attached(mail, 'text/calendar')?.toString().replaceAll('\r\n ', ''),
  ];
  return [...headers, mail.subject, mail.text, mail.html, ...files].join('\n');
}

test('a student gets all that the packer needs and nothing of money, and a friend only the link', async () => {
  const [parent, student, friend] = [await server.traveller(), person(true), person(false)];
  const plan = { pickupDate: '2027-03-12', driverNote: 'Gate code zebra' };
  const trip = await bookFor(parent, [student, friend], {
    ...plan,
    parcels: [{ ...BOX, nickname: 'Cello' }, BOX],
  });
  await allMailSent(server);
  const [first, second] = trip.parcels;
  const changed = await changeTrip(parent, trip, {
    parcels: [{ id: first.id, weightLb: 48, declaredValueCents: 90_000 }, { id: second.id }],
    collection: { ...PICKUP, ...plan, driverNote: 'Gate code okapi' },
  });
  await allMailSent(server);
  await server.setClock('2027-03-12T13:00:00Z');
  await allMailSent(server);
  await parent.call('reschedule', { ...about(trip), body: { ...DROPOFF, shipDate: '2027-03-15' } });
  await allMailSent(server);
  await parent.call('cancelTrip', about(trip));

  const [own, copied] = [await mailsOf(parent), await mailsOf(student)];
  const subjects = [/labels for Miami/, /1 new label/, /^Reminder/, /switched to drop-off/, /is cancelled/];
  for (const mails of [own, copied])
    expect(mails.map(({ subject }) => subject)).toEqual(
      subjects.map((words) => expect.stringMatching(words)),
    );
  for (const mail of own) expect(linksIn(mail)).toEqual([`${ORIGIN}/trips/${trip.id}`]);
  expect(own[1].text).toContain(`Paid in all: ${formatCents(changed.totalCents)}`);
  expect(own[1].text).toContain('Gate code okapi');

  for (const [labels, change] of [own, copied]) {
    for (const dpi of [203, 300])
      expect(await scanned(attached(labels, 'application/pdf'), dpi)).toEqual(twice(trip.parcels));
    expect(await scanned(attached(change, 'application/pdf'))).toEqual(twice([changed.parcels[0]]));
    expect(change.text).toContain(`DESTROY THESE LABELS\n\nBag 1: ${first.trackingNumber}\n\n`);
  }
  for (const mail of copied) {
    expect(await wordsOf(mail)).not.toMatch(
      /\$|price|receipt|refund|paid|charge|gate code|driver note|traveller-/i,
    );
    expect(mail.recipients).toEqual([student.email]);
    expect(linksIn(mail)).toEqual([trip.shareUrl, expect.stringMatching(/\/copies\/\w+\/stop$/)]);
  }

  const [link, ...more] = await mailsOf(friend);
  expect([...more, ...link.attachments]).toEqual([]);
  expect(linksIn(link)[0]).toBe(trip.shareUrl);
  const words = await wordsOf(link);
  for (const secret of [
    'Dana',
    'Beacon',
    'Biscayne',
    'Seagrape',
    '555-01',
    '$',
    'Cello',
    'zebra',
    trip.reference,
  ])
    expect(words).not.toContain(secret);
  for (const { trackingNumber } of trip.parcels) expect(words).not.toContain(trackingNumber);
});

test('someone added after booking is mailed then, once, and with no printer gets the counter’s codes', async () => {
  const [traveller, spouse] = [await server.traveller(), person(false)];
  const trip = await traveller.book({ ...DROPOFF, ...ONE_BAG, noPrinter: true });
  await Promise.all([1, 2, 3].map(() => setCopies(traveller, trip, [spouse])));
  expect(await mailsOf(spouse)).toHaveLength(1);

  const { body } = await setCopies(traveller, trip, [{ ...spouse, labels: true }]);
  expect(body.copyTo).toEqual([{ email: spouse.email, labels: true, stopped: false }]);
  const [, labels] = await mailsOf(spouse);
  expect(labels.text).not.toContain('in the app');
  expect(await barcodesInPicture(attached(labels, 'image/png'))).toMatchObject([
    { text: trip.parcels[0].trackingNumber },
  ]);
  await traveller.call('resendLabels', about(trip));
  expect(await mailsOf(spouse)).toHaveLength(3);

  await setCopies(traveller, trip, [spouse]);
  await traveller.call('cancelTrip', about(trip));
  expect(await mailsOf(spouse)).toHaveLength(3);
  expect((await setCopies(traveller, trip, [person(true)])).body.code).toBe('trip_ended');
  expect((await setCopies(traveller, trip, [])).body.copyTo).toEqual([]);
});

test('labels that still wait to be sent never reach an address that is taken off', async () => {
  const [traveller, mistyped] = [await server.traveller(), person(true)];
  await server.fault({ call: 'sendMail', mode: 'fail', times: 1_000 });
  const trip = await bookFor(traveller, [mistyped], ONE_BAG);
  await setCopies(traveller, trip, []);
  await server.services.jobs.runWaiting();
  await server.sandbox.call('clearFaults');
  expect(await mailsOf(traveller)).toHaveLength(1);
  expect(await mailsOf(mistyped)).toEqual([]);
});

test('a scheduled trip copies nobody until it is booked', async () => {
  const [traveller, student, friend] = [await server.traveller(), person(true), person(false)];
  const trip = await schedule(traveller, ONE_BAG, { copyTo: [student] });
  await setCopies(traveller, trip, [student, friend]);
  expect([...(await mailsOf(student)), ...(await mailsOf(friend))]).toEqual([]);
  await server.setClock(BOOKING_MORNING);
  await expect.poll(async () => (await traveller.trip(trip.id)).status).toBe('labeled');
  expect(await mailsOf(student)).toMatchObject([{ subject: expect.stringContaining('luggage label') }]);
  expect(await mailsOf(friend)).toMatchObject([{ subject: 'Follow 1 bag to Miami, FL' }]);
});

test('a return has its own e-mail and copies, and every sheet of it is marked and still scans', async () => {
  const MARK = 'Return: pack this, do not attach it yet';
  const [traveller, host] = [await server.traveller(), person(true)];
  const input = await agreement(traveller, { out: ONE_BAG, back: { ...ONE_BAG, pickupDate: '2027-03-22' } });
  input.body.returnLeg.copyTo = [host];
  const back = await traveller.trip((await traveller.call('payForTrip', input)).returnTripId);
  const own = await mailsOf(traveller);
  const isReturn = ({ subject }) => subject.includes('for the return to Boston');
  expect(own.map(isReturn).sort()).toEqual([false, true]);
  expect(await wordsOf(own.find((mail) => !isReturn(mail)))).not.toContain(MARK);
  const copied = await mailsOf(host);
  expect(copied).toMatchObject([{ text: expect.stringContaining(MARK) }]);

  const files = [own.find(isReturn), ...copied].map((mail) => attached(mail, 'application/pdf'));
  for (const query of [{ paper: 'letter' }, { paper: '4x6' }])
    files.push(
      await traveller.call('getTripLabels', { ...about(back), query }),
      await traveller.call('getLabel', { ...about(back.parcels[0]), query }),
    );
  for (const pdf of files) {
    expect(await textIn(pdf)).toEqual([expect.stringContaining(MARK)]);
    for (const dpi of [203, 300]) expect(await scanned(pdf, dpi)).toEqual(twice(back.parcels));
  }
});

describe('stopping', () => {
  test('takes a POST, and outlasts being added again', async () => {
    const [traveller, student] = [await server.traveller(), person(true)];
    const trip = await bookFor(traveller, [student], ONE_BAG);
    const [, stopUrl] = linksIn((await mailsOf(student))[0]);
    expect(await (await open(stopUrl)).text()).toContain('<form method="post">');
    expect((await traveller.trip(trip.id)).copyTo[0].stopped).toBe(false);
    const stopped = await open(stopUrl, { method: 'POST', body: new URLSearchParams() });
    expect(await stopped.text()).toContain('These e-mails are stopped');

    await setCopies(traveller, trip, []);
    const again = await setCopies(traveller, trip, [
      { ...student, email: ` ${student.email.toUpperCase()}` },
    ]);
    expect(again.body.copyTo).toEqual([{ ...student, stopped: true }]);
    await traveller.call('cancelTrip', about(trip));
    expect(await mailsOf(student)).toHaveLength(1);
    for (const token of ['0'.repeat(32), '%00'])
      expect((await open(`${ORIGIN}/copies/${token}/stop`, { method: 'POST' })).status).toBe(404);
  });

  test('takes one click in a mail program', async () => {
    const [traveller, friend] = [await server.traveller(), person(false)];
    const trip = await bookFor(traveller, [friend], ONE_BAG);
    const list = (await mailsOf(friend))[0].headers.get('list');
    expect(list['unsubscribe-post'].name).toBe('List-Unsubscribe=One-Click');
    const body = new FormData();
    body.set('List-Unsubscribe', 'One-Click');
    expect((await open(list.unsubscribe.url, { method: 'POST', body, redirect: 'error' })).status).toBe(200);
    expect((await traveller.trip(trip.id)).copyTo[0].stopped).toBe(true);
  });
});

describe('the limits', () => {
  const people = (count) => Array.from({ length: count }, () => person(false));
  const tooMany = (limit) => ({
    status: 429,
    body: { code: 'rate_limited', message: expect.stringContaining(` ${limit} `) },
  });

  test('of people on a trip, at once and in all', async () => {
    const traveller = await server.traveller();
    const trip = await traveller.book(ONE_BAG);
    expect((await setCopies(traveller, trip, people(LIMITS.copiesPerTrip + 1))).status).toBe(400);
    const allowed = people(LIMITS.copyAddressesPerTrip);
    for (const friend of allowed) expect((await setCopies(traveller, trip, [friend])).status).toBe(200);
    expect(await setCopies(traveller, trip, people(1))).toMatchObject(tooMany(LIMITS.copyAddressesPerTrip));
    expect((await traveller.trip(trip.id)).copyTo).toMatchObject([allowed.at(-1)]);
  });

  test('of e-mails to one address, which a cancellation passes', async () => {
    const [traveller, target] = [await server.traveller(), person(true)];
    const trip = await traveller.book(ONE_BAG);
    for (let sent = 0; sent < LIMITS.dailyCopiesPerAddress; sent++) {
      await setCopies(traveller, trip, []);
      await setCopies(traveller, trip, [target]);
      await allMailSent(server);
    }
    const another = await traveller.book(ONE_BAG);
    expect(await setCopies(traveller, another, [target])).toMatchObject(
      tooMany(LIMITS.dailyCopiesPerAddress),
    );
    await traveller.call('resendLabels', about(trip));
    expect(await mailsOf(target)).toHaveLength(LIMITS.dailyCopiesPerAddress);
    await traveller.call('cancelTrip', about(trip));
    expect((await mailsOf(target)).at(-1).subject).toContain('is cancelled');
  });

  test('of e-mails from one account, which lasts a day and is met before any charge', async () => {
    const traveller = await server.traveller();
    let trip;
    for (let lists = 0; lists < LIMITS.dailyCopiesPerUser / 3; lists++) {
      if (lists % 3 === 0) trip = await traveller.book({ ...ONE_BAG, pickupDate: '2027-03-19' });
      expect((await setCopies(traveller, trip, people(3))).status).toBe(200);
      await allMailSent(server);
    }
    const copyTo = people(1);
    expect(await setCopies(traveller, trip, copyTo)).toMatchObject(tooMany(LIMITS.dailyCopiesPerUser));
    const { payments } = await server.ledger();
    const payment = traveller.payment(await traveller.quote(), { copyTo });
    expect(await traveller.try('payForTrip', payment)).toMatchObject(tooMany(LIMITS.dailyCopiesPerUser));
    expect((await server.ledger()).payments).toHaveLength(payments.length);
    await server.setClock('2027-03-10T16:30:00Z');
    expect((await setCopies(traveller, trip, copyTo)).status).toBe(200);
  });
});
