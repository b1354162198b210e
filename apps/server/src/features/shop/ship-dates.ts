import { awaitsShipping, latestShipDate } from '@luggage/core';
import { inArray } from 'drizzle-orm';
import type { Services } from '../../services';
import { bagModels } from '../bags/tables';
import type { OrderRow } from './tables';

const isWaiting = ({ preorder, status }: OrderRow): boolean => preorder && awaitsShipping(status);

/** Returns what gives a waiting pre-order the ship dates that its products have now. */
export async function currentShipDates(
  { db }: Services,
  rows: OrderRow[],
): Promise<(row: OrderRow) => OrderRow> {
  const ids = rows.filter(isWaiting).flatMap(({ lines }) => lines.map((line) => line.bagModelId));
  const products =
    ids.length > 0 ? await db.orm.select().from(bagModels).where(inArray(bagModels.id, ids)) : [];
  const dates = new Map(products.map(({ id, estShipDate }) => [id, estShipDate]));
  return (row) => {
    if (!isWaiting(row)) return row;
    const lines = row.lines.map((line) => ({ ...line, estShipDate: dates.get(line.bagModelId) ?? null }));
    return { ...row, lines, estShipDate: latestShipDate(lines) };
  };
}
