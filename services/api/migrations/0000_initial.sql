CREATE TABLE "assistant_answers" (
	"owner_id" uuid NOT NULL,
	"request_id" uuid NOT NULL,
	"answer" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "assistant_answers_owner_id_request_id_pk" PRIMARY KEY("owner_id","request_id")
);
--> statement-breakpoint
CREATE TABLE "captures" (
	"upload_id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"backup_upload_id" uuid,
	"owner_id" uuid NOT NULL,
	"capture_id" uuid NOT NULL,
	"project_id" uuid NOT NULL,
	"size_bytes" bigint NOT NULL,
	"sha256" text NOT NULL,
	"type" text NOT NULL,
	"mime_type" text NOT NULL,
	"captured_at" text NOT NULL,
	"captured_instant" timestamp with time zone NOT NULL,
	"day" date NOT NULL,
	"lat" double precision,
	"lon" double precision,
	"accuracy_m" double precision,
	"device_model" text,
	"os_version" text,
	"source" text NOT NULL,
	"duration_ms" bigint,
	"interrupted" boolean NOT NULL,
	"interrupt_reason" text,
	"delivery" text DEFAULT 'none' NOT NULL,
	"last_error" text,
	"relay_key" uuid,
	"staged_at" timestamp with time zone,
	"expires_at" timestamp with time zone,
	"delivered_at" timestamp with time zone,
	"backup" text DEFAULT 'none' NOT NULL,
	"last_change" bigint DEFAULT 0 NOT NULL,
	"staged_change" bigint DEFAULT 0 NOT NULL,
	"content_id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"content_revision" integer DEFAULT 0 NOT NULL,
	"missing" "int8multirange" NOT NULL,
	"touched_at" timestamp with time zone NOT NULL,
	"keep_until" timestamp with time zone,
	"audit_due_at" timestamp with time zone,
	CONSTRAINT "captures_by_backup_upload" UNIQUE("backup_upload_id"),
	CONSTRAINT "captures_by_relay_key" UNIQUE("relay_key"),
	CONSTRAINT "captures_by_content" UNIQUE("content_id")
);
--> statement-breakpoint
CREATE TABLE "installation" (
	"singleton" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"store_root" uuid DEFAULT gen_random_uuid() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "projects" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"name" text NOT NULL,
	"desktop_online_at" timestamp with time zone,
	"updated_at" timestamp with time zone NOT NULL,
	"removed_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "purchases" (
	"store" text NOT NULL,
	"purchase_id" text NOT NULL,
	"owner_id" uuid NOT NULL,
	CONSTRAINT "purchases_store_purchase_id_pk" PRIMARY KEY("store","purchase_id")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" text PRIMARY KEY NOT NULL,
	"used" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "segments" (
	"content_id" uuid NOT NULL,
	"start_byte" bigint NOT NULL,
	"end_byte" bigint NOT NULL,
	"blob_name" text NOT NULL,
	"blob_start_byte" bigint NOT NULL,
	CONSTRAINT "segments_content_id_end_byte_pk" PRIMARY KEY("content_id","end_byte")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"tries" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "thumbnails" (
	"upload_id" uuid PRIMARY KEY NOT NULL,
	"jpeg" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"subscription_expires_at" timestamp with time zone,
	"credits_month" integer DEFAULT 0 NOT NULL,
	"credits_month_ends_at" timestamp with time zone,
	"credits_week_used" integer DEFAULT 0 NOT NULL,
	"credits_week_ends_at" timestamp with time zone,
	"storage_used_bytes" bigint DEFAULT 0 NOT NULL,
	"undelivered_bytes" bigint DEFAULT 0 NOT NULL,
	"assistant_consent" boolean DEFAULT false NOT NULL,
	"calendar_feed_id" uuid,
	"last_change" bigint DEFAULT 0 NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email"),
	CONSTRAINT "users_calendarFeedId_unique" UNIQUE("calendar_feed_id")
);
--> statement-breakpoint
ALTER TABLE "assistant_answers" ADD CONSTRAINT "assistant_answers_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "captures" ADD CONSTRAINT "captures_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "captures" ADD CONSTRAINT "captures_project_id_projects_id_fk" FOREIGN KEY ("project_id") REFERENCES "public"."projects"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "projects" ADD CONSTRAINT "projects_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "purchases" ADD CONSTRAINT "purchases_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "segments" ADD CONSTRAINT "segments_content_id_captures_content_id_fk" FOREIGN KEY ("content_id") REFERENCES "public"."captures"("content_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "thumbnails" ADD CONSTRAINT "thumbnails_upload_id_captures_upload_id_fk" FOREIGN KEY ("upload_id") REFERENCES "public"."captures"("upload_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "assistant_answers_by_expiry" ON "assistant_answers" USING btree ("expires_at");--> statement-breakpoint
CREATE UNIQUE INDEX "captures_by_owner" ON "captures" USING btree ("owner_id","capture_id");--> statement-breakpoint
CREATE INDEX "captures_feed" ON "captures" USING btree ("owner_id","last_change");--> statement-breakpoint
CREATE INDEX "captures_by_project" ON "captures" USING btree ("project_id","day");--> statement-breakpoint
CREATE INDEX "captures_relay" ON "captures" USING btree ("owner_id","staged_change") WHERE delivery = 'staged';--> statement-breakpoint
CREATE INDEX "captures_undelivered" ON "captures" USING btree ("owner_id","project_id") WHERE delivery in ('uploading', 'staged', 'failed');--> statement-breakpoint
CREATE INDEX "captures_backed_up" ON "captures" USING btree ("owner_id","captured_instant","capture_id") WHERE backup = 'stored';--> statement-breakpoint
CREATE INDEX "captures_expiring" ON "captures" USING btree ("expires_at") WHERE delivery = 'staged';--> statement-breakpoint
CREATE INDEX "captures_unfinished" ON "captures" USING btree ("touched_at") WHERE delivery = 'uploading' or backup = 'pending';--> statement-breakpoint
CREATE INDEX "captures_kept" ON "captures" USING btree ("keep_until") WHERE keep_until is not null;--> statement-breakpoint
CREATE INDEX "captures_to_audit" ON "captures" USING btree ("audit_due_at") WHERE audit_due_at is not null;--> statement-breakpoint
CREATE INDEX "projects_by_owner" ON "projects" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "purchases_by_owner" ON "purchases" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "rate_limits_by_expiry" ON "rate_limits" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "sessions_by_owner" ON "sessions" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "sessions_by_expiry" ON "sessions" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "sign_in_codes_by_expiry" ON "sign_in_codes" USING btree ("expires_at");