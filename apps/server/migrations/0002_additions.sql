CREATE TABLE "spent_keys" (
	"user_id" uuid NOT NULL,
	"key" text NOT NULL,
	CONSTRAINT "spent_keys_user_id_key_pk" PRIMARY KEY("user_id","key")
);
--> statement-breakpoint
CREATE TABLE "closures" (
	"trip_id" uuid PRIMARY KEY NOT NULL,
	"reason" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "known_networks" (
	"user_id" uuid NOT NULL,
	"network_hash" text NOT NULL,
	"seen_at" timestamp with time zone NOT NULL,
	CONSTRAINT "known_networks_user_id_network_hash_pk" PRIMARY KEY("user_id","network_hash")
);
--> statement-breakpoint
CREATE TABLE "promo_uses" (
	"code" text NOT NULL,
	"user_id" uuid NOT NULL,
	"count" integer NOT NULL,
	CONSTRAINT "promo_uses_code_user_id_pk" PRIMARY KEY("code","user_id")
);
--> statement-breakpoint
CREATE TABLE "copies" (
	"id" uuid PRIMARY KEY NOT NULL,
	"trip_id" uuid NOT NULL,
	"email" text NOT NULL,
	"labels" boolean NOT NULL,
	"stop_token" text NOT NULL,
	"stopped" boolean DEFAULT false NOT NULL,
	"removed" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "kept_answers" (
	"user_id" uuid NOT NULL,
	"key" text NOT NULL,
	"fingerprint" text NOT NULL,
	"answer" json,
	"kept_at" timestamp with time zone NOT NULL,
	CONSTRAINT "kept_answers_user_id_key_pk" PRIMARY KEY("user_id","key")
);
--> statement-breakpoint
CREATE TABLE "ended_sign_ins" (
	"id" uuid PRIMARY KEY NOT NULL,
	"cause" text NOT NULL,
	"ended_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
DROP INDEX "mailed_codes_user";--> statement-breakpoint
ALTER TABLE "mailed_codes" ADD COLUMN "asked_from" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "mailed_codes" ADD COLUMN "tries_from_elsewhere" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "email_confirmed" boolean DEFAULT true NOT NULL;--> statement-breakpoint
ALTER TABLE "promo_codes" ADD COLUMN "uses_per_user" integer;--> statement-breakpoint
ALTER TABLE "orders" ADD COLUMN "tracking_number" text;--> statement-breakpoint
ALTER TABLE "trips" ADD COLUMN "schedule" json;--> statement-breakpoint
ALTER TABLE "trips" ADD COLUMN "promo_shared_with" uuid;--> statement-breakpoint
ALTER TABLE "trips" ADD COLUMN "share_token" text;--> statement-breakpoint
ALTER TABLE "trips" ADD COLUMN "warned_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "trips" ADD COLUMN "ended_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "trips" ADD COLUMN "schedule_due_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "trips" ADD COLUMN "cancel_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "trips" ADD COLUMN "purge_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "parcels" ADD COLUMN "first_scan_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "parcels" ADD COLUMN "following" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "parcels" ADD COLUMN "late" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "closures" ADD CONSTRAINT "closures_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "known_networks" ADD CONSTRAINT "known_networks_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "copies" ADD CONSTRAINT "copies_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "known_networks_age" ON "known_networks" USING btree ("seen_at");--> statement-breakpoint
CREATE UNIQUE INDEX "copies_trip" ON "copies" USING btree ("trip_id","email");--> statement-breakpoint
CREATE UNIQUE INDEX "copies_stop_token" ON "copies" USING btree ("stop_token");--> statement-breakpoint
CREATE INDEX "kept_answers_age" ON "kept_answers" USING btree ("kept_at");--> statement-breakpoint
CREATE INDEX "ended_sign_ins_age" ON "ended_sign_ins" USING btree ("ended_at");--> statement-breakpoint
CREATE INDEX "attempts_age" ON "attempts" USING btree ("opened_at");--> statement-breakpoint
CREATE UNIQUE INDEX "mailed_codes_asker" ON "mailed_codes" USING btree ("user_id","purpose","asked_from");--> statement-breakpoint
CREATE INDEX "staff_actions_age" ON "staff_actions" USING btree ("at");--> statement-breakpoint
CREATE INDEX "users_name_search" ON "users" USING gin (array_remove(regexp_split_to_array(lower(regexp_replace(normalize(coalesce(name, ''), NFD), '[\u0300-\u036f\u0027\u2019.]', '', 'g')), '[\s,-]+'), '')) WITH (fastupdate=off);--> statement-breakpoint
CREATE INDEX "users_email_search" ON "users" USING gin (string_to_array(regexp_replace(substr(email, 1), '(...)', '\1 ', 'g') || ' ' || regexp_replace(substr(email, 2), '(...)', '\1 ', 'g') || ' ' || regexp_replace(substr(email, 3), '(...)', '\1 ', 'g'), ' ')) WITH (fastupdate=off);--> statement-breakpoint
CREATE INDEX "staff_flags_resolved" ON "staff_flags" USING btree ("resolved_at") WHERE "staff_flags"."resolved_at" is not null;--> statement-breakpoint
CREATE INDEX "mails_age" ON "mails" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "orders_status" ON "orders" USING btree ("status","id");--> statement-breakpoint
CREATE INDEX "orders_tracking" ON "orders" USING btree ("tracking_number") WHERE "orders"."tracking_number" is not null;--> statement-breakpoint
CREATE INDEX "orders_search" ON "orders" USING gin (array_remove(regexp_split_to_array(lower(regexp_replace(normalize(coalesce("ship_to"->>'name', '') || ' ' || coalesce("ship_to"->>'phone', ''), NFD), '[\u0300-\u036f\u0027\u2019.]', '', 'g')), '[\s,-]+'), '')) WITH (fastupdate=off);--> statement-breakpoint
CREATE INDEX "trips_schedule_due" ON "trips" USING btree ("schedule_due_at") WHERE "trips"."schedule_due_at" is not null;--> statement-breakpoint
CREATE INDEX "trips_search" ON "trips" USING gin (array_remove(regexp_split_to_array(lower(regexp_replace(normalize(coalesce("from"->>'name', '') || ' ' || coalesce("from"->>'phone', '') || ' ' || coalesce("to"->>'name', '') || ' ' || coalesce("to"->>'phone', '') || ' ' || coalesce(hold_for->>'guestName', ''), NFD), '[\u0300-\u036f\u0027\u2019.]', '', 'g')), '[\s,-]+'), '')) WITH (fastupdate=off);--> statement-breakpoint
CREATE INDEX "trips_cancel" ON "trips" USING btree ("cancel_at") WHERE "trips"."cancel_at" is not null;--> statement-breakpoint
CREATE INDEX "trips_purge" ON "trips" USING btree ("purge_at") WHERE "trips"."purge_at" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "trips_share_token" ON "trips" USING btree ("share_token") WHERE "trips"."share_token" is not null;--> statement-breakpoint
CREATE INDEX "pickups_confirmation" ON "pickups" USING btree ("confirmation");--> statement-breakpoint
-- A payment that was in flight has taken its promo use already.
INSERT INTO promo_uses (code, user_id, count)
SELECT code, user_id, count(*) FROM (
  SELECT promo_code, user_id, id FROM trips WHERE status <> 'cancelled'
  UNION SELECT promo_code, user_id, checkout_id FROM orders
    WHERE status NOT IN ('cancelled', 'refunded') AND (status <> 'pending_payment' OR activity IS NOT NULL)
  UNION SELECT plan #>> '{detail,promoTaken}', user_id, subject_id FROM attempts
    WHERE status = 'running' AND procedure = 'book-trip'
) AS uses(code, user_id, subject_id) WHERE code IS NOT NULL GROUP BY code, user_id;
--> statement-breakpoint
-- A trip ends, by delivery or cancelling, when the carrier is asked for the last time.
UPDATE trips SET ended_at = coalesce(checked_at, created_at) WHERE status IN ('delivered', 'cancelled');--> statement-breakpoint
UPDATE trips SET purge_at = ended_at + interval '30 days' WHERE ended_at IS NOT NULL;
--> statement-breakpoint
UPDATE parcels SET first_scan_at = (
  SELECT min(occurred_at) FROM tracking_events WHERE parcel_id = parcels.id AND kind NOT IN ('label_created', 'other')
) WHERE status NOT IN ('labeled', 'voided');
