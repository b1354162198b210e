-- Splits a trip into drafts, trips, parcels, labels and pickups, and moves all money into one ledger.
CREATE SCHEMA v1;
--> statement-breakpoint
ALTER TABLE "tracking_events" DROP CONSTRAINT "tracking_events_parcel_id_parcels_id_fk";
--> statement-breakpoint
ALTER TABLE "trips" SET SCHEMA v1;
--> statement-breakpoint
ALTER TABLE "parcels" SET SCHEMA v1;
--> statement-breakpoint
ALTER TABLE "label_files" SET SCHEMA v1;
--> statement-breakpoint
ALTER TABLE "payments" SET SCHEMA v1;
--> statement-breakpoint
CREATE TABLE "drafts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"reference" text,
	"activity" text,
	"failure" json,
	"revision" integer DEFAULT 1 NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"from_address_id" uuid NOT NULL,
	"to_address_id" uuid NOT NULL,
	"from" json NOT NULL,
	"to" json NOT NULL,
	"time_zone" text NOT NULL,
	"need_by" date,
	"hold_for" json,
	"return_of" uuid,
	"from_version" integer NOT NULL,
	"to_version" integer NOT NULL,
	"bags" json NOT NULL,
	"collection" json NOT NULL,
	"tax_rate_ppm" integer NOT NULL,
	"quotes" json,
	"quoted_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "trips" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"reference" text,
	"activity" text,
	"failure" json,
	"revision" integer DEFAULT 1 NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"from_address_id" uuid NOT NULL,
	"to_address_id" uuid NOT NULL,
	"from" json NOT NULL,
	"to" json NOT NULL,
	"time_zone" text NOT NULL,
	"need_by" date,
	"hold_for" json,
	"return_of" uuid,
	"status" text NOT NULL,
	"terms_accepted_at" timestamp with time zone,
	"return_trip_id" uuid,
	"books_on" date,
	"ship_date" date NOT NULL,
	"dropoff" json,
	"service_code" text NOT NULL,
	"service_name" text NOT NULL,
	"est_delivery_date" date NOT NULL,
	"due_by" text,
	"price" json NOT NULL,
	"promo_code" text,
	"label_mail_id" uuid,
	"resent_at" timestamp with time zone,
	"checked_at" timestamp with time zone,
	"refreshed_at" timestamp with time zone,
	"next_poll_at" timestamp with time zone,
	"remind_at" timestamp with time zone,
	"handover_check_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "parcels" (
	"id" uuid PRIMARY KEY NOT NULL,
	"trip_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"kind" text NOT NULL,
	"bag_model_id" uuid,
	"packaging" text,
	"nickname" text,
	"length_in" numeric(6, 2) NOT NULL,
	"width_in" numeric(6, 2) NOT NULL,
	"height_in" numeric(6, 2) NOT NULL,
	"weight_lb" numeric(6, 2) NOT NULL,
	"declared_value_cents" integer NOT NULL,
	"coverage" boolean NOT NULL,
	"charges" json NOT NULL,
	"rate_cents" integer NOT NULL,
	"coverage_cents" integer NOT NULL,
	"share_cents" integer NOT NULL,
	"status" text,
	"label_id" uuid,
	"last_event" json,
	"left_behind" boolean DEFAULT false NOT NULL,
	"removed" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "labels" (
	"id" uuid PRIMARY KEY NOT NULL,
	"parcel_id" uuid NOT NULL,
	"state" text NOT NULL,
	"reference" text NOT NULL,
	"handle" text NOT NULL,
	"tracking_number" text NOT NULL,
	"ship_date" date NOT NULL,
	"pdf" "bytea"
);
--> statement-breakpoint
CREATE TABLE "pickups" (
	"id" uuid PRIMARY KEY NOT NULL,
	"trip_id" uuid NOT NULL,
	"state" text NOT NULL,
	"outcome" text,
	"date" date NOT NULL,
	"ready_time" text NOT NULL,
	"close_time" text NOT NULL,
	"spot" text,
	"note" text,
	"parcel_ids" uuid[] NOT NULL,
	"handle" text,
	"confirmation" text
);
--> statement-breakpoint
CREATE TABLE "ledger" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"subject_kind" text NOT NULL,
	"subject_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"state" text NOT NULL,
	"amount_cents" integer NOT NULL,
	"reason" text NOT NULL,
	"note" text,
	"payment_id" uuid NOT NULL,
	"processor_id" text,
	"payment_method_ref" text,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "provider"."labels" ADD COLUMN "dropoff_date" date;
--> statement-breakpoint
ALTER TABLE "provider"."pickups" ADD COLUMN "updates" text[] DEFAULT '{}' NOT NULL;
--> statement-breakpoint
ALTER TABLE "drafts" ADD CONSTRAINT "drafts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "trips" ADD CONSTRAINT "trips_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "parcels" ADD CONSTRAINT "parcels_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE cascade ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "labels" ADD CONSTRAINT "labels_parcel_id_parcels_id_fk" FOREIGN KEY ("parcel_id") REFERENCES "public"."parcels"("id") ON DELETE cascade ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "pickups" ADD CONSTRAINT "pickups_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE cascade ON UPDATE no action;
--> statement-breakpoint
CREATE INDEX "drafts_user" ON "drafts" USING btree ("user_id");
--> statement-breakpoint
CREATE INDEX "drafts_age" ON "drafts" USING btree ("quoted_at");
--> statement-breakpoint
CREATE UNIQUE INDEX "drafts_reference" ON "drafts" USING btree ("reference") WHERE "drafts"."reference" is not null;
--> statement-breakpoint
CREATE INDEX "trips_user" ON "trips" USING btree ("user_id","id");
--> statement-breakpoint
CREATE INDEX "trips_open" ON "trips" USING btree ("user_id","id") WHERE trips.status in ('scheduled', 'paid', 'labeled', 'in_transit', 'exception');
--> statement-breakpoint
CREATE UNIQUE INDEX "trips_reference" ON "trips" USING btree ("reference");
--> statement-breakpoint
CREATE INDEX "trips_poll" ON "trips" USING btree ("next_poll_at") WHERE "trips"."next_poll_at" is not null;
--> statement-breakpoint
CREATE INDEX "trips_remind" ON "trips" USING btree ("remind_at") WHERE "trips"."remind_at" is not null;
--> statement-breakpoint
CREATE INDEX "trips_handover_check" ON "trips" USING btree ("handover_check_at") WHERE "trips"."handover_check_at" is not null;
--> statement-breakpoint
CREATE UNIQUE INDEX "parcels_trip" ON "parcels" USING btree ("trip_id","position");
--> statement-breakpoint
CREATE INDEX "labels_parcel" ON "labels" USING btree ("parcel_id");
--> statement-breakpoint
CREATE INDEX "labels_tracking" ON "labels" USING btree ("tracking_number");
--> statement-breakpoint
CREATE INDEX "pickups_trip" ON "pickups" USING btree ("trip_id");
--> statement-breakpoint
CREATE INDEX "ledger_subject" ON "ledger" USING btree ("subject_id");
--> statement-breakpoint

-- Helpers, which go with the v1 schema at the end.
CREATE FUNCTION v1.parcel_id(trip uuid, number bigint) RETURNS uuid LANGUAGE sql AS $$
  SELECT overlay(overlay(trip::text PLACING '8' FROM 15) PLACING to_hex(number) FROM 36)::uuid
$$;
--> statement-breakpoint
-- An id that sorts just after another, for a refund whose own id was not kept.
CREATE FUNCTION v1.id_after(id uuid, steps int) RETURNS uuid LANGUAGE sql AS $$
  SELECT overlay(id::text PLACING to_hex(7 + steps) FROM 15)::uuid
$$;
--> statement-breakpoint
-- A code's terms were not frozen. Today's are taken if they give the discount that was granted.
CREATE FUNCTION v1.price(quote jsonb, promo text, discount int, tax int, tax_ppm int, pickup_share int, pickup_refunded boolean)
RETURNS jsonb LANGUAGE sql AS $$
  SELECT jsonb_build_object(
    'taxRatePpm', tax_ppm, 'discountCents', discount, 'taxCents', tax, 'pickupCents', quote -> 'pickupCents',
    'pickupShareCents', pickup_share, 'pickupRefunded', pickup_refunded,
    'discount', CASE WHEN promo IS NOT NULL THEN coalesce(
      (SELECT jsonb_build_object('percentOff', percent_off, 'amountOffCents', amount_off_cents) FROM promo_codes
       WHERE code = promo AND discount = least((quote ->> 'subtotalCents')::int,
         coalesce(amount_off_cents, round((quote ->> 'subtotalCents')::numeric * percent_off / 100)))),
      jsonb_build_object('percentOff', NULL, 'amountOffCents', discount)) END)
$$;
--> statement-breakpoint
CREATE FUNCTION v1.switched(trip v1.trips) RETURNS boolean LANGUAGE sql AS $$
  SELECT trip.collection ->> 'collection' = 'dropoff' AND (trip.price ->> 'pickupCents')::int > 0
$$;
--> statement-breakpoint
CREATE FUNCTION v1.agreement(trip v1.trips, quote jsonb, shares jsonb, price jsonb, promo text) RETURNS jsonb LANGUAGE sql AS $$
  SELECT jsonb_build_object(
    'fromAddressId', trip.from_address_id, 'toAddressId', trip.to_address_id, 'from', trip."from", 'to', trip."to",
    'timeZone', trip.time_zone, 'needBy', trip.need_by, 'holdFor', trip.hold_for, 'collection', trip.collection,
    'serviceCode', quote -> 'serviceCode', 'serviceName', quote -> 'serviceName',
    'estDeliveryDate', quote -> 'estDeliveryDate', 'dueBy', quote -> 'dueBy', 'price', price, 'promoCode', promo,
    'parcels', (SELECT jsonb_agg(bag || jsonb_build_object(
        'id', v1.parcel_id(trip.id, number), 'position', number, 'shareCents', shares -> (number::int - 1),
        'charges', rate -> 'charges', 'rateCents', rate -> 'rateCents', 'coverageCents', rate -> 'coverageCents') ORDER BY number)
      FROM ROWS FROM (jsonb_array_elements(trip.bags::jsonb), jsonb_array_elements(quote -> 'parcels'))
        WITH ORDINALITY AS bags(bag, rate, number)))
$$;
--> statement-breakpoint

-- Trips, parcels, labels and pickups.
INSERT INTO drafts (id, user_id, reference, activity, failure, revision, created_at, from_address_id, to_address_id, "from", "to",
  time_zone, need_by, hold_for, from_version, to_version, collection, tax_rate_ppm, quotes, quoted_at, bags)
SELECT id, user_id, reference, activity, failure, revision, created_at, from_address_id, to_address_id, "from", "to",
  time_zone, need_by, hold_for, from_version, to_version, collection, tax_rate_ppm, quotes, quoted_at,
  (SELECT json_agg(bag || jsonb_build_object('id', v1.parcel_id(id, number)) ORDER BY number)
   FROM jsonb_array_elements(bags::jsonb) WITH ORDINALITY AS listed(bag, number))
FROM v1.trips WHERE status = 'quoted';
--> statement-breakpoint
INSERT INTO trips (id, user_id, reference, activity, failure, revision, created_at, from_address_id, to_address_id, "from", "to",
  time_zone, need_by, hold_for, status, terms_accepted_at, est_delivery_date, promo_code, label_mail_id, resent_at, checked_at,
  refreshed_at, next_poll_at, remind_at, handover_check_at, ship_date, dropoff, service_code, service_name, due_by, price)
SELECT id, user_id, reference, activity, failure, revision, created_at, from_address_id, to_address_id, "from", "to",
  time_zone, need_by, hold_for, status, terms_accepted_at, est_delivery_date, promo_code, label_mail_id, resent_at, checked_at,
  refreshed_at, next_poll_at, remind_at, miss_check_at,
  coalesce(collection ->> 'pickupDate', collection ->> 'shipDate')::date,
  CASE WHEN collection ->> 'collection' = 'dropoff' THEN (collection::jsonb - 'collection' - 'shipDate')::json END,
  price ->> 'serviceCode', price ->> 'serviceName', price ->> 'dueBy',
  v1.price(price::jsonb, promo_code, discount_cents, tax_cents, tax_rate_ppm, pickup_share_cents, v1.switched(trip))::json
FROM v1.trips trip WHERE status <> 'quoted';
--> statement-breakpoint
INSERT INTO parcels (id, trip_id, position, status, last_event, rate_cents, share_cents, label_id, charges, coverage_cents,
  kind, bag_model_id, packaging, nickname, length_in, width_in, height_in, weight_lb, declared_value_cents, coverage)
SELECT parcel.id, trip_id, position, parcel.status, last_event, rate_cents, share_cents, parcel.id,
  rate -> 'charges', (rate ->> 'coverageCents')::int, bag.*
FROM v1.parcels parcel JOIN v1.trips trip ON trip.id = trip_id,
  LATERAL (SELECT trip.price -> 'parcels' -> (position - 1)) AS quoted(rate),
  json_to_record(trip.bags -> (position - 1)) AS bag(kind text, "bagModelId" uuid, packaging text, nickname text,
    "lengthIn" numeric, "widthIn" numeric, "heightIn" numeric, "weightLb" numeric, "declaredValueCents" int, coverage boolean);
--> statement-breakpoint
-- The ship date that a label shows was frozen with the built-in carrier, the only one there was.
INSERT INTO labels (id, parcel_id, state, reference, handle, tracking_number, ship_date, pdf)
SELECT parcel.id, parcel.id, CASE WHEN parcel.status = 'voided' THEN 'void' ELSE 'live' END, label_reference, label_handle,
  parcel.tracking_number, coalesce(sold.ship_date, trips.ship_date), pdf
FROM v1.parcels parcel JOIN trips ON trips.id = trip_id
  LEFT JOIN v1.label_files ON parcel_id = parcel.id
  LEFT JOIN provider.labels sold ON sold.reference = label_reference;
--> statement-breakpoint
-- A pickup that is still being called off takes its reversal's id.
INSERT INTO pickups (id, trip_id, state, outcome, date, ready_time, close_time, spot, note, handle, confirmation, parcel_ids)
SELECT coalesce(reversals.id, trip.id), trip.id,
  CASE WHEN reversals.id IS NOT NULL THEN 'cancelling' WHEN status = 'cancelled' THEN 'cancelled' ELSE 'booked' END,
  CASE WHEN pickup_missed THEN 'missed' WHEN miss_check_at IS NULL AND status <> 'cancelled' THEN 'made' END,
  (collection ->> 'pickupDate')::date, collection ->> 'readyTime', collection ->> 'closeTime', collection ->> 'pickupSpot',
  collection ->> 'driverNote', pickup_handle, pickup_confirmation,
  ARRAY(SELECT id FROM parcels WHERE trip_id = trip.id AND parcels.status <> 'voided' ORDER BY position)
FROM v1.trips trip LEFT JOIN reversals ON subject_id = trip.id AND undo ->> 'handle' = pickup_handle
WHERE status <> 'quoted' AND collection ->> 'collection' = 'pickup';
--> statement-breakpoint
-- A voided bag no longer makes its trip an exception.
UPDATE trips SET status = CASE WHEN unscanned THEN 'labeled' ELSE 'in_transit' END
FROM (SELECT trip_id, bool_and(status = 'labeled') AS unscanned FROM parcels WHERE status <> 'voided'
      GROUP BY trip_id HAVING NOT bool_or(status = 'exception')) live
WHERE trip_id = trips.id AND trips.status = 'exception';
--> statement-breakpoint
UPDATE pickups SET outcome = 'missed' FROM trips WHERE trips.id = trip_id AND outcome = 'made' AND trips.status = 'labeled';
--> statement-breakpoint
-- A cancellation that stopped halfway never took its voided bags off the pickup. A new database has no job table yet.
DO $$ BEGIN IF to_regclass('pgboss.job') IS NOT NULL THEN
  WITH queued AS (
    INSERT INTO reversals (id, user_id, subject_kind, subject_id, undo)
    SELECT gen_random_uuid(), user_id, 'trip', trips.id, json_build_object('kind', 'pickup_bags', 'handle', pickups.handle,
      'contents', json_build_object('spot', spot, 'note', note, 'labelReferences', ARRAY(
        SELECT labels.reference FROM labels WHERE parcel_id = ANY (parcel_ids) ORDER BY parcel_id)))
    FROM pickups JOIN trips ON trips.id = trip_id
    WHERE state = 'booked' AND outcome IS NULL AND activity IS NULL
      AND EXISTS (SELECT FROM parcels WHERE trip_id = trips.id AND parcels.status = 'voided')
    RETURNING id)
  INSERT INTO pgboss.job (id, name, data, retry_limit, retry_delay, expire_in, policy)
  SELECT id, 'reverse', '{}', 1000000000, 1, '6 seconds', 'standard' FROM queued;
END IF; END $$;
--> statement-breakpoint
-- Drop-offs, and bags that were left behind earlier, are now looked at too.
UPDATE trips SET handover_check_at = (ship_date + time '22:00') AT TIME ZONE time_zone
WHERE handover_check_at IS NULL AND EXISTS (SELECT FROM parcels WHERE trip_id = trips.id AND parcels.status = 'labeled');
--> statement-breakpoint

-- The ledger. The method that paid was not kept.
INSERT INTO ledger (id, user_id, subject_kind, subject_id, kind, state, amount_cents, reason, payment_id, processor_id, created_at)
SELECT id, user_id, CASE purpose WHEN 'trip' THEN 'trip' ELSE 'order' END, ref_id, 'charge',
  CASE status WHEN 'failed' THEN 'failed' ELSE 'done' END, amount_cents,
  CASE purpose WHEN 'trip' THEN 'booking' WHEN 'shop' THEN 'order' ELSE purpose END, id, processor_id, created_at
FROM v1.payments WHERE purpose IN ('trip', 'balance') OR status = 'failed'
UNION ALL
-- A mixed cart's one payment becomes an entry for each of its orders.
SELECT orders.id, orders.user_id, 'order', orders.id, 'charge', 'done', total_cents - balance_cents,
  CASE WHEN preorder THEN 'deposit' ELSE 'order' END, payment.id, processor_id, payment.created_at
FROM orders JOIN v1.payments payment ON payment.id = payment_id WHERE total_cents > balance_cents;
--> statement-breakpoint
-- When a refund was made is known only from the e-mail that told of it.
CREATE FUNCTION v1.told_at(charge ledger, kinds text[]) RETURNS timestamptz LANGUAGE sql AS $$
  SELECT coalesce(max(created_at), charge.created_at) FROM mails
  WHERE user_id = charge.user_id AND subject_id = charge.subject_id AND kind = ANY (kinds)
$$;
--> statement-breakpoint
INSERT INTO ledger (id, user_id, subject_kind, subject_id, kind, state, amount_cents, reason, payment_id, processor_id, created_at)
SELECT reversals.id, charge.user_id, charge.subject_kind, charge.subject_id, 'refund', 'pending', (undo ->> 'amountCents')::int,
  CASE WHEN v1.switched(trip) AND (undo ->> 'amountCents')::int = pickup_share_cents THEN 'pickup_fee' ELSE 'cancellation' END,
  charge.payment_id, processor_id, v1.told_at(charge, '{cancellation,order-cancelled,collection changed}')
FROM reversals JOIN ledger charge ON charge.subject_id = reversals.subject_id AND charge.payment_id = (undo ->> 'paymentId')::uuid
  LEFT JOIN v1.trips trip ON trip.id = reversals.subject_id
WHERE undo ->> 'kind' = 'refund';
--> statement-breakpoint
INSERT INTO ledger (id, user_id, subject_kind, subject_id, kind, state, amount_cents, reason, payment_id, processor_id, created_at)
SELECT v1.id_after(charge.id, steps), charge.user_id, charge.subject_kind, charge.subject_id, 'refund', 'done', cents, why,
  charge.payment_id, charge.processor_id, v1.told_at(charge, kinds)
FROM ledger charge JOIN v1.payments payment ON payment.id = charge.payment_id
  LEFT JOIN v1.trips trip ON trip.id = charge.subject_id
  LEFT JOIN orders ON orders.id = charge.subject_id,
  LATERAL (SELECT ARRAY(SELECT reason FROM ledger
    WHERE subject_id = charge.subject_id AND payment_id = charge.payment_id AND state = 'pending')) AS waiting(reasons),
  LATERAL (SELECT CASE WHEN v1.switched(trip) AND NOT 'pickup_fee' = ANY (reasons) THEN pickup_share_cents ELSE 0 END) AS fee(fee_cents),
  LATERAL (VALUES
    (1, 'pickup_fee', '{collection changed}'::text[], fee_cents),
    (2, 'cancellation', '{cancellation,order-cancelled}'::text[], CASE
      WHEN charge.subject_kind = 'trip' THEN payment.refunded_cents - fee_cents
      WHEN orders.status IN ('cancelled', 'refunded') AND reasons = '{}' THEN charge.amount_cents END)
  ) AS refund(steps, why, kinds, cents)
WHERE charge.kind = 'charge' AND charge.state = 'done' AND cents > 0;
--> statement-breakpoint

-- Work that was in flight: refunds, attempts and e-mails.
UPDATE reversals SET undo = (undo::jsonb || jsonb_build_object('handle', processor_id))::json
FROM v1.payments payment WHERE undo ->> 'kind' = 'refund' AND payment.id = (undo ->> 'paymentId')::uuid;
--> statement-breakpoint
CREATE FUNCTION v1.plan(plan jsonb, entries jsonb, detail jsonb) RETURNS json LANGUAGE sql AS $$
  SELECT json_build_object(
    'charge', CASE WHEN plan -> 'charge' <> 'null' THEN jsonb_build_object('request', plan #> '{charge,request}', 'entries', entries) END,
    'labels', plan -> 'labels',
    'pickups', CASE WHEN plan -> 'pickup' = 'null' THEN '[]' ELSE jsonb_build_array(plan -> 'pickup') END,
    'pickupUpdates', '[]'::json, 'detail', detail)
$$;
--> statement-breakpoint
CREATE FUNCTION v1.whole_charge(attempt attempts, reason text) RETURNS jsonb LANGUAGE sql AS $$
  SELECT jsonb_build_array(jsonb_build_object(
    'subjectId', attempt.subject_id, 'amountCents', attempt.plan #> '{charge,request,amountCents}', 'reason', reason))
$$;
--> statement-breakpoint
UPDATE attempts SET plan = v1.plan(plan::jsonb, v1.whole_charge(attempts, 'booking'), jsonb_build_object(
  'returnLeg', NULL, 'paymentMethodRef', coalesce(plan #>> '{charge,request,paymentMethodRef}', ''), 'promoTaken', plan ->> 'promoCode',
  'trip', jsonb_build_object('id', trip.id, 'reference', trip.reference, 'booksOn', NULL, 'wasScheduled', false, 'copyTo', NULL, 'agreement',
  v1.agreement(trip, plan::jsonb #> '{detail,quote}', plan::jsonb #> '{detail,shares,parcels}',
    v1.price(plan::jsonb #> '{detail,quote}', plan ->> 'promoCode', (plan #>> '{detail,totals,discountCents}')::int,
      (plan #>> '{detail,totals,taxCents}')::int, trip.tax_rate_ppm, (plan #>> '{detail,shares,pickup}')::int, false),
    plan ->> 'promoCode'))))
FROM v1.trips trip WHERE trip.id = subject_id AND attempts.status = 'running' AND procedure = 'book-trip';
--> statement-breakpoint
UPDATE attempts SET plan = v1.plan(plan::jsonb, NULL, jsonb_build_object(
  'after', v1.agreement(trip, trip.price::jsonb,
      (SELECT jsonb_agg(share_cents ORDER BY position) FROM parcels WHERE trip_id = trip.id),
      trips.price::jsonb || jsonb_build_object('pickupRefunded', plan::jsonb -> 'pickup' = 'null'), trip.promo_code)
    || ((plan::jsonb -> 'detail') - 'refundCents'),
  'waitingIds', (SELECT jsonb_agg(id ORDER BY position) FROM parcels WHERE trip_id = trip.id),
  'pickup', CASE WHEN plan::jsonb -> 'pickup' = 'null' THEN 'given_up' ELSE 'booked' END,
  'moved', true, 'booksOn', NULL, 'sentences', NULL,
  'standing', CASE WHEN trip.pickup_missed THEN 'No pickup is booked.' ELSE 'Your earlier pickup still stands.' END))
FROM v1.trips trip JOIN trips USING (id) WHERE trip.id = subject_id AND attempts.status = 'running' AND procedure = 'reschedule';
--> statement-breakpoint
UPDATE attempts SET plan = json_build_object(
  'parcelIds', (SELECT json_agg(id ORDER BY position) FROM parcels WHERE trip_id = trip.id),
  'costCents', trip.total_cents - trip.refund_owed_cents, 'cause', 'traveller')
FROM v1.trips trip WHERE trip.id = subject_id AND attempts.status = 'running' AND procedure = 'cancel-trip';
--> statement-breakpoint
UPDATE attempts SET plan = v1.plan(plan::jsonb, CASE procedure WHEN 'pay-balance' THEN v1.whole_charge(attempts, 'balance') ELSE
  (SELECT jsonb_agg(jsonb_build_object('subjectId', id, 'amountCents', total_cents - balance_cents,
     'reason', CASE WHEN preorder THEN 'deposit' ELSE 'order' END))
   FROM orders WHERE checkout_id = subject_id AND total_cents > balance_cents) END, NULL)
WHERE status = 'running' AND procedure IN ('place-order', 'pay-balance');
--> statement-breakpoint
UPDATE mails SET data = (data::jsonb || jsonb_build_object('moved', true, 'switched', v1.switched(trip),
  'refundCents', CASE WHEN v1.switched(trip) THEN pickup_share_cents ELSE 0 END))::json
FROM v1.trips trip WHERE trip.id = subject_id AND kind = 'collection changed';
--> statement-breakpoint
UPDATE mails SET data = (data::jsonb || '{"cause": "traveller"}')::json WHERE kind = 'cancellation';
--> statement-breakpoint

ALTER TABLE "tracking_events" ADD CONSTRAINT "tracking_events_parcel_id_parcels_id_fk" FOREIGN KEY ("parcel_id") REFERENCES "public"."parcels"("id") ON DELETE cascade ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "orders" DROP COLUMN "payment_id";
--> statement-breakpoint
ALTER TABLE "orders" DROP COLUMN "balance_payment_id";
--> statement-breakpoint
ALTER TABLE "orders" DROP COLUMN "refunded_cents";
--> statement-breakpoint
DROP SCHEMA v1 CASCADE;
