ALTER TABLE "tournaments" ADD COLUMN "has_consolation" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "tournaments" ADD COLUMN "promoted" smallint DEFAULT 2 NOT NULL;--> statement-breakpoint
ALTER TABLE "tournaments" ADD COLUMN "reminded_on" date;--> statement-breakpoint
ALTER TABLE "entries" ADD COLUMN "is_leaving" boolean DEFAULT false NOT NULL;--> statement-breakpoint
CREATE INDEX "tournaments_to_remind" ON "tournaments" USING btree ("reminded_on") WHERE status = 'running' and reminded_on is not null;
