// What people really type, in the fields outside the address book.
import { afterAll, expect, test } from 'vitest';
import { textIn } from '../labels/barcodes';
import { startMailServer } from '../labels/mail-server';
import { useServer } from '../support/server';
import { BOX, PASSWORD } from '../support/travellers';

const smtp = await startMailServer();
afterAll(smtp.stop);
const server = useServer({ SMTP_URL: smtp.url });

const TYPED = { lengthIn: '70 cm', widthIn: '10-3/4', heightIn: '12¼', weightLb: '23 kg' };
const MEANT = { lengthIn: 27.56, widthIn: 10.75, heightIn: 12.25, weightLb: 50.71 };
const EMAILS = {
  'first.o’last@example.com': "first.o'last@example.com",
  'r&d@example.com': 'r&d@example.com',
  'dana@bücher.example': 'dana@xn--bcher-kva.example',
};

/** By the header as it was sent, since the parser turns punycode back. */
const mailsTo = (address) =>
  smtp.received.filter(({ headerLines }) =>
    headerLines.some(({ key, line }) => key === 'to' && line.includes(address)),
  );

test('an estimate gives the same prices for pasted ZIP codes and typed measures as for clean ones', async () => {
  const estimate = (fromZip, toZip, sizes) =>
    server.anonymous.call('estimate', {
      body: { fromZip, toZip, collection: 'pickup', parcels: [{ ...BOX, ...sizes }] },
    });
  const clean = await estimate('42223', '97635', MEANT);
  expect(clean.days).not.toEqual([]);
  expect(await estimate('\u202d42223\u202c', ' 97635 1234', TYPED)).toEqual(clean);
});

test('a change reads typed measures, leaves emoji off the label, and refuses an invisible guest', async () => {
  const traveller = await server.traveller();
  const trip = await traveller.book({ parcels: [BOX] });
  const [params, [{ id }]] = [{ id: trip.id }, trip.parcels];
  const changeFor = (guestName) => ({
    parcels: [{ id, ...TYPED, nickname: '⛷️ Boots' }],
    holdFor: { guestName, arrivalDate: '2027-03-19' },
  });
  const refused = await traveller.try('previewChange', { params, body: changeFor('\u200b') });
  expect(refused.body.fields).toEqual({ 'holdFor.guestName': 'Enter the guest’s name' });

  const body = changeFor('Maya 💸 Alvarez');
  const { differenceCents } = await traveller.call('previewChange', { params, body });
  const changed = await traveller.call('changeTrip', {
    params,
    body: { ...body, expectedDifferenceCents: differenceCents, paymentMethodRef: 'test_card' },
  });
  expect(changed.parcels).toMatchObject([{ ...MEANT, nickname: 'Boots' }]);
  const [label] = await textIn(await traveller.call('getLabel', { params: { id } }));
  expect(label).toMatch(/Maya Alvarez/i);
});

test('unusual e-mail addresses get copies, and can sign up and sign in', async () => {
  const traveller = await server.traveller();
  const { id } = await traveller.book({ parcels: [BOX] });
  const copyTo = Object.keys(EMAILS).map((email) => ({ email, labels: false }));
  const trip = await traveller.call('setCopies', { params: { id }, body: { copyTo } });
  expect(trip.copyTo.map(({ email }) => email).sort()).toEqual(Object.values(EMAILS).sort());

  for (const [typed, kept] of Object.entries(EMAILS)) {
    await expect.poll(() => mailsTo(kept)).toHaveLength(1);
    await server.anonymous.call('signUp', { body: { email: typed, password: PASSWORD, name: 'Dana' } });
    await expect.poll(() => mailsTo(kept)).toHaveLength(2);
    const { user } = await server.anonymous.call('signIn', { body: { email: typed, password: PASSWORD } });
    expect(user.email).toBe(kept);
  }
});
