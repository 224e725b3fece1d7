CREATE TABLE "former_accounts" (
	"digest" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "watched_purchases" (
	"store" text NOT NULL,
	"purchase_id" text NOT NULL,
	"owner_id" uuid NOT NULL,
	"receipt" text NOT NULL,
	"paid_until" timestamp with time zone NOT NULL,
	"due_at" timestamp with time zone NOT NULL,
	CONSTRAINT "watched_purchases_store_purchase_id_pk" PRIMARY KEY("store","purchase_id")
);
--> statement-breakpoint
ALTER TABLE "watched_purchases" ADD CONSTRAINT "watched_purchases_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "watched_purchases_by_owner" ON "watched_purchases" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "watched_purchases_due" ON "watched_purchases" USING btree ("due_at");