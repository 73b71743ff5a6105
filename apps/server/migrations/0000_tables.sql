CREATE TABLE "request_keys" (
	"user_id" uuid NOT NULL,
	"key" text NOT NULL,
	"kind" text,
	"made_id" uuid,
	"fingerprint" text,
	CONSTRAINT "request_keys_user_id_key_pk" PRIMARY KEY("user_id","key")
);
--> statement-breakpoint
CREATE TABLE "balances" (
	"user_id" uuid NOT NULL,
	"book" text NOT NULL,
	"asset" text NOT NULL,
	"available" numeric NOT NULL,
	"held" numeric NOT NULL,
	"owed" numeric NOT NULL,
	"cost" numeric NOT NULL,
	"cost_thb" numeric NOT NULL,
	CONSTRAINT "balances_user_id_book_asset_pk" PRIMARY KEY("user_id","book","asset"),
	CONSTRAINT "balances_not_negative" CHECK (available >= 0 and held >= 0 and owed >= 0)
);
--> statement-breakpoint
CREATE TABLE "entries" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "entries_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"at" timestamp with time zone NOT NULL,
	"user_id" uuid NOT NULL,
	"book" text NOT NULL,
	"asset" text NOT NULL,
	"pocket" text NOT NULL,
	"amount" numeric NOT NULL,
	"cause_kind" text NOT NULL,
	"cause_id" text NOT NULL,
	"settles_on" date
);
--> statement-breakpoint
CREATE TABLE "muted_notifications" (
	"user_id" uuid NOT NULL,
	"type" text NOT NULL,
	CONSTRAINT "muted_notifications_user_id_type_pk" PRIMARY KEY("user_id","type")
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "notifications_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"type" text NOT NULL,
	"title" jsonb NOT NULL,
	"body" jsonb NOT NULL,
	"subject" jsonb NOT NULL,
	"read" boolean DEFAULT false NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "exchange_rates" (
	"currency" text PRIMARY KEY NOT NULL,
	"rate_thb" numeric NOT NULL,
	"as_of" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE INDEX "balances_by_instrument" ON "balances" USING btree ("asset","user_id") WHERE asset not in ('THB', 'USD');--> statement-breakpoint
CREATE INDEX "entries_unsettled" ON "entries" USING btree ("user_id","settles_on") WHERE settles_on is not null and cause_kind <> 'buy';--> statement-breakpoint
CREATE INDEX "notifications_inbox" ON "notifications" USING btree ("user_id","sequence");--> statement-breakpoint
CREATE INDEX "notifications_unread" ON "notifications" USING btree ("user_id") WHERE not read;
--> statement-breakpoint
CREATE FUNCTION refuse_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION '% is append only', TG_TABLE_NAME;
END $$;
--> statement-breakpoint
CREATE TRIGGER entries_append_only BEFORE UPDATE OR DELETE ON entries
FOR EACH STATEMENT EXECUTE FUNCTION refuse_change();
--> statement-breakpoint
-- Free space on each page lets a balance be rewritten without touching its indexes.
ALTER TABLE balances SET (fillfactor = 70);
