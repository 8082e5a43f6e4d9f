CREATE TABLE "unsubscribe_key" (
	"secret" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
INSERT INTO "unsubscribe_key" VALUES (gen_random_uuid()::text || gen_random_uuid()::text);
--> statement-breakpoint
ALTER TABLE "challenges" ADD COLUMN "code_hashes" text[] DEFAULT '{}' NOT NULL;
--> statement-breakpoint
UPDATE "challenges" SET "code_hashes" = ARRAY["code_hash"] WHERE "code_hash" IS NOT NULL;
--> statement-breakpoint
ALTER TABLE "challenges" DROP COLUMN "code_hash";
