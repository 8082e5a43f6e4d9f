ALTER TABLE "appeals" ADD COLUMN "answered_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "asked_guardian_id" uuid;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_asked_guardian_id_users_id_fk" FOREIGN KEY ("asked_guardian_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "users_asked_guardian_id_index" ON "users" USING btree ("asked_guardian_id") WHERE asked_guardian_id is not null;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "former_guardian_id" uuid;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_former_guardian_id_users_id_fk" FOREIGN KEY ("former_guardian_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "users_former_guardian_id_index" ON "users" USING btree ("former_guardian_id") WHERE former_guardian_id is not null;--> statement-breakpoint
DROP FUNCTION IF EXISTS pause_or_resume_courts CASCADE;
--> statement-breakpoint
CREATE TABLE "former_addresses" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "former_addresses_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"address" text NOT NULL,
	"token_hashes" text[] DEFAULT '{}' NOT NULL,
	"left_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "former_addresses" ADD CONSTRAINT "former_addresses_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "former_addresses_user_id_index" ON "former_addresses" USING btree ("user_id");
--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "language" text;
--> statement-breakpoint
ALTER TABLE "challenges" ADD COLUMN "language" text DEFAULT 'en' NOT NULL;--> statement-breakpoint
ALTER TABLE "challenges" ALTER COLUMN "language" DROP DEFAULT;
