CREATE TABLE "links" (
	"code" text PRIMARY KEY NOT NULL,
	"sender_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"subject_id" uuid NOT NULL,
	"position" smallint DEFAULT 0 NOT NULL,
	"guest_digest" text DEFAULT '' NOT NULL,
	"shows_name" boolean DEFAULT true NOT NULL,
	"shows_place" boolean DEFAULT true NOT NULL,
	"recipient_id" uuid,
	CONSTRAINT "links_once" UNIQUE("sender_id","kind","subject_id","position")
);
--> statement-breakpoint
ALTER TABLE "links" ADD CONSTRAINT "links_sender_id_users_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "links" ADD CONSTRAINT "links_recipient_id_users_id_fk" FOREIGN KEY ("recipient_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "links_recipient_id_index" ON "links" USING btree ("recipient_id") WHERE recipient_id is not null;
