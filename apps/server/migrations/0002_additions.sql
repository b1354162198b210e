CREATE TABLE "known_networks" (
	"user_id" uuid NOT NULL,
	"network_hash" text NOT NULL,
	"seen_at" timestamp with time zone NOT NULL,
	CONSTRAINT "known_networks_user_id_network_hash_pk" PRIMARY KEY("user_id","network_hash")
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
ALTER TABLE "known_networks" ADD CONSTRAINT "known_networks_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "known_networks_age" ON "known_networks" USING btree ("seen_at");--> statement-breakpoint
CREATE INDEX "kept_answers_age" ON "kept_answers" USING btree ("kept_at");--> statement-breakpoint
CREATE INDEX "ended_sign_ins_age" ON "ended_sign_ins" USING btree ("ended_at");--> statement-breakpoint
CREATE UNIQUE INDEX "mailed_codes_asker" ON "mailed_codes" USING btree ("user_id","purpose","asked_from");