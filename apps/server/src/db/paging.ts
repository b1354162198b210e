import { LIMITS, type Page } from '@luggage/core';

/** One more than a page, to learn whether another follows. */
export const PAGE_PROBE = LIMITS.pageSize + 1;

/** Lists run newest first, so each page holds the ids below its cursor. */
export function idsBelow(cursor: string | undefined): string {
  return cursor || 'ffffffff-ffff-ffff-ffff-ffffffffffff';
}

export function toPage<Row extends { id: string }>(rows: Row[]): Page<Row> {
  const items = rows.slice(0, LIMITS.pageSize);
  return { items, nextCursor: rows.length > items.length ? (items.at(-1)?.id ?? null) : null };
}
