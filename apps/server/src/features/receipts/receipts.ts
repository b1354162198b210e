import {
  dateIn,
  formatCents,
  formatShipDate,
  heldRefundLines,
  isCancelledOrder,
  orderPriceLines,
  paymentTitle,
  signedCents,
  tripPriceLines,
  type Order,
  type PriceLine,
  type Trip,
} from '@luggage/core';
import { locateZip } from '@luggage/core/zips';
import { conflict } from '../../errors';
import { addressLines } from '../../printing/address-lines';
import { offThread } from '../../printing/pool';
import type { Services } from '../../services';
import { getUser } from '../../users/users';
import type { NamedPdf } from '../labels/download-turns';
import { methodsOf } from '../payment-methods/methods';
import { getOrder } from '../shop/view';
import { getTrip } from '../trips/view';
import type { PrintableReceipt } from './printable';
import type draw from './receipt.worker';

const drawReceipt = offThread<typeof draw>('receipt');

/** What differs between a trip's receipt and an order's. */
interface Sale extends Pick<PrintableReceipt, 'facts' | 'closing'> {
  noun: string;
  lines: PriceLine[];
  timeZone: string;
}

async function print(services: Services, bought: Trip | Order, sale: Sale): Promise<NamedPdf> {
  const { reference, payments, paymentNotice } = bought;
  const buyer = await getUser(services, bought.userId);
  const methods = await methodsOf(services, buyer);
  const dayOf = (instant: string | Date): string => formatShipDate(dateIn(new Date(instant), sale.timeZone));
  const movements = payments.map((entry) => {
    const method = methods.find(({ ref }) => ref === entry.paymentMethodRef);
    const how = `${dayOf(entry.createdAt)}  ·  ${method?.name ?? 'A payment method that was since removed'}`;
    return {
      label: paymentTitle(entry),
      cents: signedCents(entry),
      details: entry.note ? [how, entry.note] : [how],
    };
  });
  const [first, second] = payments.filter(({ kind }) => kind === 'charge');
  const paidOn = first ? `${second ? 'First paid' : 'Paid'} ${dayOf(first.createdAt)}` : null;
  const pdf = await drawReceipt({
    subject: `${sale.noun} ${reference}`,
    seller: services.settings.seller,
    facts: [
      ['Billed to', [buyer.name, buyer.email]],
      ['Date', [paidOn, `Issued ${dayOf(services.clock.now())}`]],
      ...sale.facts,
    ],
    tables: [
      { heading: 'Price', lines: sale.lines, totalLabel: 'Total' },
      {
        heading: 'Charges and refunds',
        lines: [...movements, ...heldRefundLines(bought)],
        totalLabel: 'Paid in all',
      },
    ],
    closing: sale.closing,
    notice: paymentNotice,
  });
  return { name: `receipt-${reference}.pdf`, pdf };
}

export async function printTripReceipt(services: Services, userId: string, id: string): Promise<NamedPdf> {
  const trip = await getTrip(services, userId, id);
  if (trip.parcels.every(({ trackingNumber }) => !trackingNumber))
    throw conflict('not_booked', 'Nothing has been charged for this trip, so it has no receipt');
  return print(services, trip, {
    noun: 'Trip',
    timeZone: trip.timeZone,
    lines: tripPriceLines(trip),
    facts: [
      ['From', addressLines(trip.from)],
      ['To', addressLines(trip.to)],
      ['Service', [`${trip.serviceName}, ${trip.carrierName}`]],
      ['Ship date', [formatShipDate(trip.shipDate)]],
    ],
    closing: trip.status === 'cancelled' ? 'This trip was cancelled.' : null,
  });
}

function orderClosing({ status, totalCents, paidCents }: Order): string | null {
  if (isCancelledOrder(status)) return 'This order was cancelled.';
  const dueCents = totalCents - paidCents;
  return dueCents > 0 ? `The balance of ${formatCents(dueCents)} is due before this order ships.` : null;
}

export async function printOrderReceipt(services: Services, userId: string, id: string): Promise<NamedPdf> {
  const order = await getOrder(services, userId, id);
  const { shipTo } = order;
  return print(services, order, {
    noun: order.preorder ? 'Pre-order' : 'Order',
    timeZone: (shipTo && locateZip(shipTo.zip)?.timeZone) ?? 'UTC',
    lines: orderPriceLines(order),
    facts: shipTo ? [['Ship to', addressLines(shipTo)]] : [],
    closing: orderClosing(order),
  });
}
