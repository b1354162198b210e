import { isDeepStrictEqual } from 'node:util';
import {
  isSamePlace,
  LIMITS,
  type Address,
  type AddressInput,
  type Page,
  type PostalAddress,
  type SavedAddress,
} from '@luggage/core';
import { cityQuestion } from '@luggage/core/zips';
import { and, desc, eq, lt, ne, sql, type SQL } from 'drizzle-orm';
import { idsBelow, PAGE_PROBE, toPage } from '../../db/paging';
import { statement, type Given } from '../../db/statement';
import { conflict, notFound } from '../../errors';
import { newId } from '../../ids';
import type { PickupRequest } from '../../ports/carrier';
import type { Services } from '../../services';
import { users } from '../../users/tables';
import { hasOpenTrip, isBeingPaidFor } from '../trips/address-use';
import { checkedAddress } from './check';
import { addresses, type AddressRow } from './tables';

function toAddress({ id, userId, postal, isDefault, pickupSpot, driverNote }: AddressRow): Address {
  return { id, userId, ...postal, isDefault, pickupSpot, driverNote };
}

type Owned = Pick<AddressRow, 'id' | 'userId'>;
const owned = (given: Given<Owned>): SQL | undefined =>
  and(eq(addresses.id, given('id')), eq(addresses.userId, given('userId')));
const findOwned = statement((orm, given: Given<Owned>) => orm.select().from(addresses).where(owned(given)));
const lockOwned = statement((orm, given: Given<Owned>) =>
  orm.select().from(addresses).where(owned(given)).for('update'),
);

const findPage = statement((orm, given: Given<{ userId: string; below: string }>) =>
  orm
    .select()
    .from(addresses)
    .where(and(eq(addresses.userId, given('userId')), lt(addresses.id, given('below'))))
    .orderBy(desc(addresses.id))
    .limit(PAGE_PROBE),
);

type Door = Pick<PostalAddress, 'line1' | 'line2' | 'zip'>;
const storePickupHabits = statement(
  (orm, given: Given<Pick<AddressRow, 'id' | 'pickupSpot' | 'driverNote'> & Door>) =>
    orm
      .update(addresses)
      .set(given.columns(addresses, ['pickupSpot', 'driverNote']))
      .where(
        and(
          eq(addresses.id, given('id')),
          sql`(postal->>'line1', postal->>'line2', postal->>'zip') is not distinct from (${given('line1')}::text, ${given('line2')}::text, ${given('zip')}::text)`,
          sql`(pickup_spot, driver_note) is distinct from (${given('pickupSpot')}::text, ${given('driverNote')}::text)`,
        ),
      ),
);

export async function ownedAddress({ db }: Services, userId: string, id: string): Promise<AddressRow> {
  const [address] = await findOwned(db, { id, userId });
  if (!address) throw notFound('address');
  return address;
}

export async function listAddresses(
  { db }: Services,
  userId: string,
  cursor?: string,
): Promise<Page<Address>> {
  return toPage((await findPage(db, { userId, below: idsBelow(cursor) })).map(toAddress));
}

/** A trip keeps its own copy of an address, so its gate code is remembered only if the saved one is still that door. */
export async function rememberPickupHabits(
  { db }: Services,
  id: string,
  { address, spot, note }: Pick<PickupRequest, 'address' | 'spot' | 'note'>,
): Promise<void> {
  const { line1, line2, zip } = address;
  await storePickupHabits(db, { id, line1, line2, zip, pickupSpot: spot, driverNote: note });
}

function withQuestion(address: Address): SavedAddress {
  return { ...address, question: cityQuestion(address) };
}

/** One change at a time for each user, so that the count and the single default both hold. */
function changingAddresses<Result>(
  { db }: Services,
  userId: string,
  change: () => Promise<Result>,
): Promise<Result> {
  return db.transaction(async () => {
    await db.orm.select({ id: users.id }).from(users).where(eq(users.id, userId)).for('no key update');
    return change();
  });
}

async function dropOtherDefault({ db }: Services, userId: string, id: string): Promise<void> {
  await db.orm
    .update(addresses)
    .set({ isDefault: false })
    .where(and(eq(addresses.userId, userId), sql`is_default`, ne(addresses.id, id)));
}

export async function lockAddress({ db }: Services, userId: string, id: string): Promise<AddressRow> {
  const [address] = await lockOwned(db, { id, userId });
  if (!address) throw notFound('address');
  return address;
}

export function addAddress(
  services: Services,
  userId: string,
  { isDefault, ...typed }: AddressInput,
): Promise<SavedAddress> {
  const { orm } = services.db;
  const postal = checkedAddress(typed);
  return changingAddresses(services, userId, async () => {
    const count = await orm.$count(addresses, eq(addresses.userId, userId));
    if (count >= LIMITS.addressesPerUser) {
      throw conflict(
        'too_many_addresses',
        `You can save at most ${LIMITS.addressesPerUser} addresses. Delete one first`,
      );
    }
    const address = {
      id: newId(),
      userId,
      postal,
      version: 1,
      isDefault: isDefault ?? count === 0,
      pickupSpot: null,
      driverNote: null,
    };
    if (address.isDefault) await dropOtherDefault(services, userId, address.id);
    await orm.insert(addresses).values(address);
    return withQuestion(toAddress(address));
  });
}

export function editAddress(
  services: Services,
  userId: string,
  id: string,
  { isDefault, ...typed }: AddressInput,
): Promise<SavedAddress> {
  const postal = checkedAddress(typed);
  return changingAddresses(services, userId, async () => {
    const before = await lockAddress(services, userId, id);
    const changed = !isDeepStrictEqual(postal, before.postal);
    if (changed && (await isBeingPaidFor(services, before)))
      throw conflict(
        'address_in_use',
        'A payment for a trip with this address is going through. Try again in a moment',
      );
    if (isDefault) await dropOtherDefault(services, userId, id);
    // A gate code belongs to the old door.
    const moved = !isSamePlace(postal, before.postal);
    const changes = {
      postal,
      version: before.version + (changed ? 1 : 0),
      isDefault: isDefault ?? before.isDefault,
      ...(moved && { pickupSpot: null, driverNote: null }),
    };
    await services.db.orm.update(addresses).set(changes).where(eq(addresses.id, id));
    return withQuestion(toAddress({ ...before, ...changes }));
  });
}

export function makeAddressDefault(services: Services, userId: string, id: string): Promise<Address> {
  return changingAddresses(services, userId, async () => {
    const address = await lockAddress(services, userId, id);
    await dropOtherDefault(services, userId, id);
    await services.db.orm.update(addresses).set({ isDefault: true }).where(eq(addresses.id, id));
    return toAddress({ ...address, isDefault: true });
  });
}

/** Trips start from the default, so a home comes before a business, and then the newest. */
async function chooseNewDefault({ db: { orm } }: Services, userId: string): Promise<void> {
  const next = orm
    .select({ id: addresses.id })
    .from(addresses)
    .where(eq(addresses.userId, userId))
    .orderBy(desc(sql`postal->>'kind' = 'residential'`), desc(addresses.id))
    .limit(1);
  await orm.update(addresses).set({ isDefault: true }).where(eq(addresses.id, next));
}

export function removeAddress(services: Services, userId: string, id: string): Promise<void> {
  return changingAddresses(services, userId, async () => {
    const address = await lockAddress(services, userId, id);
    const message =
      'An active trip uses this address. You can delete it once that trip is delivered or cancelled';
    if ((await isBeingPaidFor(services, address)) || (await hasOpenTrip(services, address)))
      throw conflict('address_in_use', message);
    await services.db.orm.delete(addresses).where(eq(addresses.id, id));
    if (address.isDefault) await chooseNewDefault(services, userId);
  });
}
