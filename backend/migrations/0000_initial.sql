CREATE TYPE "public"."record_kind" AS ENUM('contact', 'call', 'event', 'task');--> statement-breakpoint
CREATE TABLE "analyses" (
	"user_id" uuid NOT NULL,
	"call_id" uuid NOT NULL,
	"job_id" uuid NOT NULL,
	"encrypted_outcome" "bytea",
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "analyses_user_id_call_id_pk" PRIMARY KEY("user_id","call_id")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"subject_hash" "bytea" NOT NULL,
	"name" text NOT NULL,
	"count" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "rate_limits_subject_hash_name_pk" PRIMARY KEY("subject_hash","name")
);
--> statement-breakpoint
CREATE TABLE "records" (
	"user_id" uuid NOT NULL,
	"kind" "record_kind" NOT NULL,
	"key_hash" "bytea" NOT NULL,
	"version" bigint NOT NULL,
	"updated_at_ms" bigint NOT NULL,
	"deleted" boolean NOT NULL,
	"encrypted_content" "bytea" NOT NULL,
	"content_hash" "bytea" NOT NULL,
	"contact_key_hash" "bytea",
	CONSTRAINT "records_user_id_key_hash_pk" PRIMARY KEY("user_id","key_hash")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" "bytea" PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email_hash" "bytea" PRIMARY KEY NOT NULL,
	"code_hash" "bytea" NOT NULL,
	"guess_count" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY NOT NULL,
	"email" text NOT NULL,
	"encrypted_settings" "bytea" NOT NULL,
	"sync_version" bigint DEFAULT 0 NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
ALTER TABLE "analyses" ADD CONSTRAINT "analyses_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "records" ADD CONSTRAINT "records_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "analyses_expires_at_index" ON "analyses" USING btree ("expires_at");--> statement-breakpoint
CREATE UNIQUE INDEX "records_user_id_version_index" ON "records" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "records_user_id_contact_key_hash_index" ON "records" USING btree ("user_id","contact_key_hash") WHERE "records"."contact_key_hash" is not null;--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_expires_at_index" ON "sessions" USING btree ("expires_at");