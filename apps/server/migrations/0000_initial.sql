CREATE SCHEMA "provider";
--> statement-breakpoint
CREATE SCHEMA "sandbox";
--> statement-breakpoint
CREATE TABLE "provider"."labels" (
	"reference" text PRIMARY KEY NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "provider"."labels_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"tracking_number" text NOT NULL,
	"from_zip" text NOT NULL,
	"to_zip" text NOT NULL,
	"service_code" text NOT NULL,
	"ship_date" date NOT NULL,
	"collection" text NOT NULL,
	"scans" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"voided_at" timestamp with time zone,
	CONSTRAINT "labels_tracking_number" UNIQUE("tracking_number")
);
--> statement-breakpoint
CREATE TABLE "provider"."pickups" (
	"reference" text PRIMARY KEY NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "provider"."pickups_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"confirmation" text NOT NULL,
	"refusal" text,
	"label_references" text[] NOT NULL,
	"date" date NOT NULL,
	"ready_time" text NOT NULL,
	"spot" text,
	"note" text,
	"missed" boolean DEFAULT false NOT NULL,
	"dropoff_date" date,
	"created_at" timestamp with time zone NOT NULL,
	"cancelled_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "provider"."holds" (
	"reference" text PRIMARY KEY NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "provider"."holds_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"amount_cents" integer NOT NULL,
	"state" text NOT NULL,
	"refusal" text,
	"refunded_cents" integer DEFAULT 0 NOT NULL,
	"refunds" jsonb DEFAULT '{}'::jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "attempts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"key" text NOT NULL,
	"fingerprint" text NOT NULL,
	"procedure" text NOT NULL,
	"subject_id" uuid NOT NULL,
	"status" text DEFAULT 'running' NOT NULL,
	"step" text DEFAULT 'authorize' NOT NULL,
	"plan" json,
	"failure" json,
	"lease_until" timestamp with time zone NOT NULL,
	"opened_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "payments" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"purpose" text NOT NULL,
	"ref_id" uuid NOT NULL,
	"processor_id" text,
	"amount_cents" integer NOT NULL,
	"refunded_cents" integer DEFAULT 0 NOT NULL,
	"status" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reversals" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"subject_kind" text NOT NULL,
	"subject_id" uuid NOT NULL,
	"undo" json NOT NULL,
	"refusals" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "generated_settings" (
	"name" text PRIMARY KEY NOT NULL,
	"value" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "mailed_codes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"purpose" text NOT NULL,
	"sent_to" text NOT NULL,
	"tries" integer DEFAULT 0 NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "stray_mails" (
	"id" uuid PRIMARY KEY NOT NULL,
	"forget_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "addresses" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"postal" json NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"is_default" boolean NOT NULL,
	"pickup_spot" text,
	"driver_note" text
);
--> statement-breakpoint
CREATE TABLE "staff_actions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"staff_id" uuid NOT NULL,
	"action" text NOT NULL,
	"subject_kind" text NOT NULL,
	"subject_id" uuid NOT NULL,
	"flag_id" uuid,
	"at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_counts" (
	"key" text PRIMARY KEY NOT NULL,
	"count" integer NOT NULL,
	"resets_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_ins" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"refresh_hash" text NOT NULL,
	"rotated_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY NOT NULL,
	"auth_subject" uuid DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"name" text NOT NULL,
	"password_hash" text NOT NULL,
	"role" text DEFAULT 'traveller' NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"deleted_at" timestamp with time zone,
	"erase_after" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "bag_models" (
	"id" uuid PRIMARY KEY NOT NULL,
	"sku" text NOT NULL,
	"series" text NOT NULL,
	"name" text NOT NULL,
	"description" text NOT NULL,
	"length_in" numeric(6, 2) NOT NULL,
	"width_in" numeric(6, 2) NOT NULL,
	"height_in" numeric(6, 2) NOT NULL,
	"empty_weight_lb" numeric(6, 2) NOT NULL,
	"price_cents" integer NOT NULL,
	"deposit_cents" integer,
	"is_preorder" boolean NOT NULL,
	"est_ship_date" date,
	"active" boolean NOT NULL,
	CONSTRAINT "bag_models_sku_unique" UNIQUE("sku")
);
--> statement-breakpoint
CREATE TABLE "owned_bags" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"bag_model_id" uuid NOT NULL,
	"quantity" integer NOT NULL,
	"added_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "staff_flags" (
	"id" uuid PRIMARY KEY NOT NULL,
	"kind" text NOT NULL,
	"source_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"subject_kind" text NOT NULL,
	"subject_id" uuid NOT NULL,
	"reason" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"resolved_at" timestamp with time zone,
	"resolved_by" uuid
);
--> statement-breakpoint
CREATE TABLE "mails" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"recipient" text NOT NULL,
	"subject_kind" text NOT NULL,
	"subject_id" uuid NOT NULL,
	"data" json,
	"status" text DEFAULT 'sending' NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"sent_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "passkey_handoffs" (
	"code_challenge" text PRIMARY KEY NOT NULL,
	"purpose" text NOT NULL,
	"user_id" uuid,
	"state" text NOT NULL,
	"redirect_uri" text NOT NULL,
	"challenge" text,
	"code_hash" text,
	"passkey" json,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "passkeys" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"credential_id" text NOT NULL,
	"public_key" text NOT NULL,
	"counter" bigint NOT NULL,
	"name" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"last_used_at" timestamp with time zone,
	CONSTRAINT "passkeys_credential" UNIQUE("credential_id")
);
--> statement-breakpoint
CREATE TABLE "promo_codes" (
	"code" text PRIMARY KEY NOT NULL,
	"percent_off" integer,
	"amount_off_cents" integer,
	"applies_to" text NOT NULL,
	"valid_until" date NOT NULL,
	"max_uses" integer NOT NULL,
	"used_count" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "orders" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"checkout_id" uuid NOT NULL,
	"reference" text NOT NULL,
	"status" text DEFAULT 'pending_payment' NOT NULL,
	"activity" text,
	"ship_to_address_id" uuid NOT NULL,
	"ship_to" json,
	"preorder" boolean NOT NULL,
	"lines" json NOT NULL,
	"est_ship_date" date,
	"subtotal_cents" integer NOT NULL,
	"discount_cents" integer NOT NULL,
	"tax_cents" integer NOT NULL,
	"total_cents" integer NOT NULL,
	"deposit_cents" integer NOT NULL,
	"balance_cents" integer NOT NULL,
	"promo_code" text,
	"payment_id" uuid,
	"balance_payment_id" uuid,
	"refunded_cents" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"shipped_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "tax_rates" (
	"state" text PRIMARY KEY NOT NULL,
	"shipping_ppm" integer DEFAULT 0 NOT NULL,
	"goods_ppm" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "tracking_events" (
	"parcel_id" uuid NOT NULL,
	"occurred_at" timestamp with time zone NOT NULL,
	"code" text NOT NULL,
	"kind" text NOT NULL,
	"city" text,
	"state" text,
	"description" text NOT NULL,
	CONSTRAINT "tracking_events_parcel_id_occurred_at_code_pk" PRIMARY KEY("parcel_id","occurred_at","code")
);
--> statement-breakpoint
CREATE TABLE "label_files" (
	"parcel_id" uuid PRIMARY KEY NOT NULL,
	"pdf" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "parcels" (
	"id" uuid PRIMARY KEY NOT NULL,
	"trip_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"status" text DEFAULT 'labeled' NOT NULL,
	"rate_cents" integer NOT NULL,
	"share_cents" integer NOT NULL,
	"tracking_number" text NOT NULL,
	"label_handle" text NOT NULL,
	"label_reference" text NOT NULL,
	"last_event" json
);
--> statement-breakpoint
CREATE TABLE "trips" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"status" text DEFAULT 'quoted' NOT NULL,
	"activity" text,
	"failure" json,
	"revision" integer DEFAULT 1 NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"from_address_id" uuid NOT NULL,
	"to_address_id" uuid NOT NULL,
	"from_version" integer NOT NULL,
	"to_version" integer NOT NULL,
	"from" json NOT NULL,
	"to" json NOT NULL,
	"time_zone" text NOT NULL,
	"bags" json NOT NULL,
	"collection" json NOT NULL,
	"need_by" date,
	"hold_for" json,
	"tax_rate_ppm" integer NOT NULL,
	"quotes" json,
	"quoted_at" timestamp with time zone NOT NULL,
	"reference" text,
	"terms_accepted_at" timestamp with time zone,
	"price" json,
	"est_delivery_date" date,
	"discount_cents" integer DEFAULT 0 NOT NULL,
	"tax_cents" integer DEFAULT 0 NOT NULL,
	"total_cents" integer DEFAULT 0 NOT NULL,
	"pickup_share_cents" integer DEFAULT 0 NOT NULL,
	"promo_code" text,
	"payment_id" uuid,
	"refund_owed_cents" integer DEFAULT 0 NOT NULL,
	"refunded_cents" integer DEFAULT 0 NOT NULL,
	"pickup_handle" text,
	"pickup_confirmation" text,
	"pickup_missed" boolean DEFAULT false NOT NULL,
	"remind_at" timestamp with time zone,
	"miss_check_at" timestamp with time zone,
	"label_mail_id" uuid,
	"resent_at" timestamp with time zone,
	"checked_at" timestamp with time zone,
	"refreshed_at" timestamp with time zone,
	"next_poll_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "sandbox"."faults" (
	"id" serial PRIMARY KEY NOT NULL,
	"call" text NOT NULL,
	"mode" text NOT NULL,
	"parcel" integer,
	"times_left" integer,
	"ms" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sandbox"."first_answers" (
	"reference" text PRIMARY KEY NOT NULL,
	"refused" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sandbox"."state" (
	"id" integer PRIMARY KEY NOT NULL,
	"clock_offset_ms" bigint DEFAULT 0 NOT NULL,
	"faults_used" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
ALTER TABLE "attempts" ADD CONSTRAINT "attempts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mailed_codes" ADD CONSTRAINT "mailed_codes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "addresses" ADD CONSTRAINT "addresses_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sign_ins" ADD CONSTRAINT "sign_ins_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "owned_bags" ADD CONSTRAINT "owned_bags_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "owned_bags" ADD CONSTRAINT "owned_bags_bag_model_id_bag_models_id_fk" FOREIGN KEY ("bag_model_id") REFERENCES "public"."bag_models"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "passkey_handoffs" ADD CONSTRAINT "passkey_handoffs_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "passkeys" ADD CONSTRAINT "passkeys_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tracking_events" ADD CONSTRAINT "tracking_events_parcel_id_parcels_id_fk" FOREIGN KEY ("parcel_id") REFERENCES "public"."parcels"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "label_files" ADD CONSTRAINT "label_files_parcel_id_parcels_id_fk" FOREIGN KEY ("parcel_id") REFERENCES "public"."parcels"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "parcels" ADD CONSTRAINT "parcels_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trips" ADD CONSTRAINT "trips_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "pickups_by_label" ON "provider"."pickups" USING gin ("label_references") WITH (fastupdate=off);--> statement-breakpoint
CREATE INDEX "pickups_by_confirmation" ON "provider"."pickups" USING btree ("confirmation");--> statement-breakpoint
CREATE UNIQUE INDEX "attempts_key" ON "attempts" USING btree ("user_id","key");--> statement-breakpoint
CREATE UNIQUE INDEX "attempts_one_live" ON "attempts" USING btree ("subject_id") WHERE status = 'running';--> statement-breakpoint
CREATE INDEX "payments_ref" ON "payments" USING btree ("ref_id");--> statement-breakpoint
CREATE INDEX "reversals_user" ON "reversals" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "mailed_codes_user" ON "mailed_codes" USING btree ("user_id","purpose");--> statement-breakpoint
CREATE INDEX "mailed_codes_expiry" ON "mailed_codes" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "stray_mails_due" ON "stray_mails" USING btree ("forget_at");--> statement-breakpoint
CREATE INDEX "addresses_user" ON "addresses" USING btree ("user_id","id");--> statement-breakpoint
CREATE UNIQUE INDEX "addresses_one_default" ON "addresses" USING btree ("user_id") WHERE is_default;--> statement-breakpoint
CREATE INDEX "staff_actions_subject" ON "staff_actions" USING btree ("subject_id");--> statement-breakpoint
CREATE INDEX "rate_counts_expiry" ON "rate_counts" USING btree ("resets_at");--> statement-breakpoint
CREATE INDEX "sign_ins_user" ON "sign_ins" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sign_ins_age" ON "sign_ins" USING btree ("rotated_at");--> statement-breakpoint
CREATE UNIQUE INDEX "users_email" ON "users" USING btree ("email") WHERE "users"."deleted_at" is null;--> statement-breakpoint
CREATE INDEX "users_to_erase" ON "users" USING btree ("erase_after") WHERE "users"."erase_after" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "owned_bags_model" ON "owned_bags" USING btree ("user_id","bag_model_id");--> statement-breakpoint
CREATE UNIQUE INDEX "staff_flags_open_source" ON "staff_flags" USING btree ("source_id") WHERE "staff_flags"."resolved_at" is null;--> statement-breakpoint
CREATE INDEX "staff_flags_user" ON "staff_flags" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "staff_flags_open" ON "staff_flags" USING btree ("id") WHERE "staff_flags"."resolved_at" is null;--> statement-breakpoint
CREATE INDEX "mails_user" ON "mails" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "passkey_handoffs_expiry" ON "passkey_handoffs" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "passkey_handoffs_user" ON "passkey_handoffs" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "passkeys_user" ON "passkeys" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "orders_user" ON "orders" USING btree ("user_id","id");--> statement-breakpoint
CREATE INDEX "orders_checkout" ON "orders" USING btree ("checkout_id");--> statement-breakpoint
CREATE INDEX "orders_all_placed" ON "orders" USING btree ("id") WHERE orders.status <> 'pending_payment';--> statement-breakpoint
CREATE UNIQUE INDEX "orders_reference" ON "orders" USING btree ("reference");--> statement-breakpoint
CREATE UNIQUE INDEX "parcels_trip" ON "parcels" USING btree ("trip_id","position");--> statement-breakpoint
CREATE INDEX "parcels_tracking" ON "parcels" USING btree ("tracking_number");--> statement-breakpoint
CREATE INDEX "trips_unpaid" ON "trips" USING btree ("user_id") WHERE trips.status = 'quoted';--> statement-breakpoint
CREATE INDEX "trips_unpaid_age" ON "trips" USING btree ("quoted_at") WHERE trips.status = 'quoted';--> statement-breakpoint
CREATE INDEX "trips_booked" ON "trips" USING btree ("user_id","id") WHERE trips.status <> 'quoted';--> statement-breakpoint
CREATE INDEX "trips_active" ON "trips" USING btree ("user_id","id") WHERE trips.status in ('paid', 'labeled', 'in_transit', 'exception');--> statement-breakpoint
CREATE INDEX "trips_all_booked" ON "trips" USING btree ("id") WHERE trips.status <> 'quoted';--> statement-breakpoint
CREATE UNIQUE INDEX "trips_reference" ON "trips" USING btree ("reference") WHERE "trips"."reference" is not null;--> statement-breakpoint
CREATE INDEX "trips_poll" ON "trips" USING btree ("next_poll_at") WHERE "trips"."next_poll_at" is not null;--> statement-breakpoint
CREATE INDEX "trips_remind" ON "trips" USING btree ("remind_at") WHERE "trips"."remind_at" is not null;--> statement-breakpoint
CREATE INDEX "trips_miss_check" ON "trips" USING btree ("miss_check_at") WHERE "trips"."miss_check_at" is not null;