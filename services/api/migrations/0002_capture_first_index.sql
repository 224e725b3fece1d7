DROP INDEX "captures_by_owner";--> statement-breakpoint
CREATE UNIQUE INDEX "captures_by_capture" ON "captures" USING btree ("capture_id","owner_id");