CREATE TABLE "alerts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "alerts_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"instrument_id" uuid NOT NULL,
	"condition" text NOT NULL,
	"price" numeric NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"fired_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "device_keys" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"digest" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "one_time_codes" (
	"key" text PRIMARY KEY NOT NULL,
	"code_digest" text NOT NULL,
	"tries" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"token_digest" text NOT NULL,
	"refresh_digest" text NOT NULL,
	"previous_refresh_digest" text,
	"expires" boolean NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"refreshed_at" timestamp with time zone NOT NULL,
	"last_seen_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY NOT NULL,
	"phone" text,
	"email" text,
	"name" text DEFAULT '' NOT NULL,
	"language" text NOT NULL,
	"kyc_status" text DEFAULT 'draft' NOT NULL,
	"national_id_digest" text,
	"risk_level" integer,
	"risk_answers" jsonb,
	"risk_scored_at" timestamp with time zone,
	"bank_code" text,
	"account_masked" text,
	"ats_status" text,
	"mandate_ref" text,
	"password_hash" text,
	"pin_hash" text,
	"pin_misses" integer DEFAULT 0 NOT NULL,
	"suspended" boolean DEFAULT false NOT NULL,
	"deletion_requested_at" timestamp with time zone,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "users_phone_unique" UNIQUE("phone"),
	CONSTRAINT "users_email_unique" UNIQUE("email"),
	CONSTRAINT "users_national_id_digest_unique" UNIQUE("national_id_digest")
);
--> statement-breakpoint
CREATE TABLE "conversion_quotes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"bank_ref" text NOT NULL,
	"amount" numeric NOT NULL,
	"currency" text NOT NULL,
	"proceeds" numeric NOT NULL,
	"rate_thb" numeric NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "transfers" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"direction" text NOT NULL,
	"amount" numeric NOT NULL,
	"currency" text NOT NULL,
	"status" text NOT NULL,
	"failure_reason" text,
	"bank_ref" text NOT NULL,
	"proceeds" numeric,
	"rate_thb" numeric,
	"due_at" timestamp with time zone,
	"created_at" timestamp with time zone NOT NULL,
	"finished_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "extra_holidays" (
	"asset_class" text NOT NULL,
	"day" date NOT NULL,
	CONSTRAINT "extra_holidays_asset_class_day_pk" PRIMARY KEY("asset_class","day")
);
--> statement-breakpoint
CREATE TABLE "instruments" (
	"id" uuid PRIMARY KEY NOT NULL,
	"position" integer GENERATED ALWAYS AS IDENTITY (sequence name "instruments_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"symbol" text NOT NULL,
	"name" text NOT NULL,
	"name_th" text NOT NULL,
	"asset_class" text NOT NULL,
	"currency" text NOT NULL,
	"risk_level" integer,
	"lot_size" integer NOT NULL,
	"min_amount" numeric,
	"fee_rate" numeric,
	"sector" text,
	"sector_th" text,
	"fund_house" text,
	"fund_house_th" text,
	"tax_type" text,
	"cut_off" text,
	"sell_cut_off" text,
	"settlement_days" integer,
	"coupon_rate" numeric,
	"coupons_per_year" integer,
	"maturity" date,
	"control" text DEFAULT 'normal' NOT NULL,
	"simulated" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "insights" (
	"id" uuid PRIMARY KEY NOT NULL,
	"kind" text NOT NULL,
	"status" text NOT NULL,
	"title" jsonb NOT NULL,
	"body" jsonb NOT NULL,
	"summary" jsonb NOT NULL,
	"instrument_ids" jsonb NOT NULL,
	"sample" boolean NOT NULL,
	"version" integer NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"published_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "erasures" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"stage" text NOT NULL,
	"due_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "disclosure_acks" (
	"user_id" uuid NOT NULL,
	"topic" text NOT NULL,
	"version" text NOT NULL,
	"acked_at" timestamp with time zone NOT NULL,
	CONSTRAINT "disclosure_acks_user_id_topic_version_pk" PRIMARY KEY("user_id","topic","version")
);
--> statement-breakpoint
CREATE TABLE "intake_pauses" (
	"asset_class" text PRIMARY KEY NOT NULL,
	"paused_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "request_keys" (
	"user_id" uuid NOT NULL,
	"key" text NOT NULL,
	"kind" text,
	"made_id" uuid,
	"fingerprint" text,
	CONSTRAINT "request_keys_user_id_key_pk" PRIMARY KEY("user_id","key")
);
--> statement-breakpoint
CREATE TABLE "kyc_drafts" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"sealed" text NOT NULL,
	"images" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "kyc_images" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"media_type" text NOT NULL,
	"sealed" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "kyc_submissions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "kyc_submissions_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"status" text NOT NULL,
	"sealed" text NOT NULL,
	"images" jsonb NOT NULL,
	"reviewer_id" uuid,
	"reviewer_note" text,
	"submitted_at" timestamp with time zone NOT NULL,
	"decided_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "mandates" (
	"id" uuid PRIMARY KEY NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "mandates_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"status" text NOT NULL,
	"sealed" text NOT NULL,
	"due_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "adjustments" (
	"id" uuid PRIMARY KEY NOT NULL,
	"at" timestamp with time zone NOT NULL,
	"reference" text NOT NULL,
	"kind" text NOT NULL,
	"reason" text NOT NULL,
	"user_id" uuid NOT NULL,
	"book" text NOT NULL,
	"instrument_id" text,
	"units" numeric NOT NULL,
	"cost" numeric NOT NULL,
	"currency" text,
	"cash" numeric NOT NULL,
	"ratio" numeric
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
CREATE TABLE "corrections" (
	"reference" text PRIMARY KEY NOT NULL,
	"fingerprint" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "fills" (
	"asset_class" text NOT NULL,
	"fill_id" text NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "fills_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"order_id" uuid NOT NULL,
	"order_version" integer NOT NULL,
	"user_id" uuid NOT NULL,
	"book" text NOT NULL,
	"instrument_id" uuid NOT NULL,
	"side" text NOT NULL,
	"quantity" numeric NOT NULL,
	"currency" text NOT NULL,
	"price" numeric NOT NULL,
	"value" numeric NOT NULL,
	"realised_gain" numeric,
	"accrued_interest" numeric NOT NULL,
	"fee" numeric NOT NULL,
	"cash" numeric NOT NULL,
	"rate_thb" numeric NOT NULL,
	"trade_date" date NOT NULL,
	"settles_on" date NOT NULL,
	"filled_at" timestamp with time zone NOT NULL,
	CONSTRAINT "fills_order_id_fill_id_pk" PRIMARY KEY("order_id","fill_id")
);
--> statement-breakpoint
CREATE TABLE "orders" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"book" text NOT NULL,
	"instrument_id" uuid NOT NULL,
	"asset_class" text NOT NULL,
	"currency" text NOT NULL,
	"side" text NOT NULL,
	"type" text NOT NULL,
	"limit_price" numeric,
	"quantity" numeric,
	"amount" numeric,
	"hold_price" numeric,
	"fee_rate" numeric NOT NULL,
	"pay_rate" numeric NOT NULL,
	"accrued_per_unit" numeric NOT NULL,
	"filled_qty" numeric NOT NULL,
	"filled_value" numeric NOT NULL,
	"status" text NOT NULL,
	"reason" jsonb,
	"held" numeric NOT NULL,
	"released" numeric NOT NULL,
	"estimated_fee" numeric NOT NULL,
	"fx_rate" numeric,
	"nav_date" date,
	"settles_on" date,
	"send_at" timestamp with time zone,
	"send_by" timestamp with time zone,
	"cancel_requested" boolean NOT NULL,
	"amend" jsonb,
	"revision" integer NOT NULL,
	"report" jsonb,
	"history" jsonb NOT NULL,
	"version" integer NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"closed_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "outbox" (
	"asset_class" text NOT NULL,
	"order_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"command" json NOT NULL,
	CONSTRAINT "outbox_asset_class_order_id_kind_pk" PRIMARY KEY("asset_class","order_id","kind")
);
--> statement-breakpoint
CREATE TABLE "venue_leases" (
	"asset_class" text PRIMARY KEY NOT NULL,
	"holder" uuid NOT NULL,
	"epoch" bigint NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	"fills_booked_until" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "plan_events" (
	"plan_id" uuid NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "plan_events_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"kind" text NOT NULL,
	"amount" numeric,
	"at" timestamp with time zone NOT NULL,
	CONSTRAINT "plan_events_plan_id_sequence_pk" PRIMARY KEY("plan_id","sequence")
);
--> statement-breakpoint
CREATE TABLE "plan_models" (
	"id" text PRIMARY KEY NOT NULL,
	"risk_level" integer NOT NULL,
	"name" text NOT NULL,
	"name_th" text NOT NULL,
	"min_amount" numeric NOT NULL,
	"weights" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "plan_values" (
	"plan_id" uuid NOT NULL,
	"day" date NOT NULL,
	"value" numeric NOT NULL,
	"gain" numeric NOT NULL,
	CONSTRAINT "plan_values_plan_id_day_pk" PRIMARY KEY("plan_id","day")
);
--> statement-breakpoint
CREATE TABLE "plans" (
	"id" uuid PRIMARY KEY NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "plans_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"model_id" text NOT NULL,
	"theme_id" uuid,
	"name" jsonb NOT NULL,
	"risk_level" integer NOT NULL,
	"weights" jsonb NOT NULL,
	"initial_amount" numeric NOT NULL,
	"monthly_amount" numeric,
	"contributed" numeric NOT NULL,
	"returned" numeric NOT NULL,
	"status" text NOT NULL,
	"step" text NOT NULL,
	"next_rebalance" date NOT NULL,
	"sold_on" date,
	"due_at" timestamp with time zone,
	"created_at" timestamp with time zone NOT NULL,
	"closed_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "last_prices" (
	"instrument_id" uuid PRIMARY KEY NOT NULL,
	"price" numeric NOT NULL,
	"previous_close" numeric NOT NULL,
	"as_of" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "exchange_rates" (
	"currency" text PRIMARY KEY NOT NULL,
	"rate_thb" numeric NOT NULL,
	"as_of" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "staff_actions" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "staff_actions_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"at" timestamp with time zone NOT NULL,
	"staff_id" uuid,
	"operator" text,
	"action" text NOT NULL,
	"subject" text,
	"detail" jsonb
);
--> statement-breakpoint
CREATE TABLE "staff_members" (
	"id" uuid PRIMARY KEY NOT NULL,
	"email" text NOT NULL,
	"name" text NOT NULL,
	"password_hash" text NOT NULL,
	"sealed_totp_secret" text NOT NULL,
	"last_totp_step" integer DEFAULT 0 NOT NULL,
	"disabled_at" timestamp with time zone,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "staff_members_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "staff_sessions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"staff_id" uuid NOT NULL,
	"token_digest" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"last_seen_at" timestamp with time zone NOT NULL,
	CONSTRAINT "staff_sessions_token_digest_unique" UNIQUE("token_digest")
);
--> statement-breakpoint
CREATE TABLE "throttles" (
	"key" text PRIMARY KEY NOT NULL,
	"attempts" integer NOT NULL,
	"resets_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "watchlist_items" (
	"user_id" uuid NOT NULL,
	"instrument_id" uuid NOT NULL,
	"position" integer NOT NULL,
	CONSTRAINT "watchlist_items_user_id_instrument_id_pk" PRIMARY KEY("user_id","instrument_id")
);
--> statement-breakpoint
ALTER TABLE "device_keys" ADD CONSTRAINT "device_keys_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "staff_sessions" ADD CONSTRAINT "staff_sessions_staff_id_staff_members_id_fk" FOREIGN KEY ("staff_id") REFERENCES "public"."staff_members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "alerts_of_user" ON "alerts" USING btree ("user_id","sequence");--> statement-breakpoint
CREATE INDEX "alerts_active_by_price" ON "alerts" USING btree ("instrument_id","condition","price") WHERE fired_at is null;--> statement-breakpoint
CREATE INDEX "device_keys_by_user" ON "device_keys" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_by_user" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "conversion_quotes_by_expiry" ON "conversion_quotes" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "transfers_by_user" ON "transfers" USING btree ("user_id","id");--> statement-breakpoint
CREATE INDEX "transfers_live" ON "transfers" USING btree ("user_id") WHERE due_at is not null;--> statement-breakpoint
CREATE INDEX "transfers_due" ON "transfers" USING btree ("due_at") WHERE due_at is not null;--> statement-breakpoint
CREATE INDEX "insights_published" ON "insights" USING btree ("status","published_at","id");--> statement-breakpoint
CREATE INDEX "insights_changed" ON "insights" USING btree ("updated_at","id");--> statement-breakpoint
CREATE INDEX "erasures_due" ON "erasures" USING btree ("due_at");--> statement-breakpoint
CREATE INDEX "kyc_images_by_user" ON "kyc_images" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "kyc_queue" ON "kyc_submissions" USING btree ("status","sequence");--> statement-breakpoint
CREATE INDEX "kyc_submissions_by_user" ON "kyc_submissions" USING btree ("user_id","kind","sequence");--> statement-breakpoint
CREATE UNIQUE INDEX "kyc_one_pending" ON "kyc_submissions" USING btree ("user_id","kind") WHERE status = 'pending';--> statement-breakpoint
CREATE INDEX "mandates_by_user" ON "mandates" USING btree ("user_id","sequence");--> statement-breakpoint
CREATE INDEX "mandates_due" ON "mandates" USING btree ("due_at") WHERE due_at is not null;--> statement-breakpoint
CREATE INDEX "adjustments_by_user" ON "adjustments" USING btree ("user_id","at");--> statement-breakpoint
CREATE INDEX "balances_by_instrument" ON "balances" USING btree ("asset","user_id") WHERE asset not in ('THB', 'USD');--> statement-breakpoint
CREATE INDEX "entries_unsettled" ON "entries" USING btree ("user_id","settles_on") WHERE settles_on is not null and cause_kind <> 'buy';--> statement-breakpoint
CREATE INDEX "notifications_inbox" ON "notifications" USING btree ("user_id","sequence");--> statement-breakpoint
CREATE INDEX "notifications_unread" ON "notifications" USING btree ("user_id") WHERE not read;--> statement-breakpoint
CREATE INDEX "fills_by_user" ON "fills" USING btree ("user_id","filled_at","sequence");--> statement-breakpoint
CREATE INDEX "orders_by_user" ON "orders" USING btree ("user_id","id");--> statement-breakpoint
CREATE INDEX "orders_live" ON "orders" USING btree ("user_id","id") WHERE closed_at is null;--> statement-breakpoint
CREATE INDEX "orders_queued" ON "orders" USING btree ("send_at","id") WHERE send_at is not null;--> statement-breakpoint
CREATE INDEX "plans_by_user" ON "plans" USING btree ("user_id","sequence");--> statement-breakpoint
CREATE INDEX "plans_due" ON "plans" USING btree ("due_at") WHERE due_at is not null;--> statement-breakpoint
CREATE INDEX "plans_in_progress" ON "plans" USING btree ("id") WHERE step <> 'rest';--> statement-breakpoint
CREATE INDEX "staff_actions_by_subject" ON "staff_actions" USING btree ("subject","id");--> statement-breakpoint
CREATE INDEX "throttles_by_reset" ON "throttles" USING btree ("resets_at");--> statement-breakpoint
CREATE INDEX "watchlist_items_watchers" ON "watchlist_items" USING btree ("instrument_id");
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
--> statement-breakpoint
CREATE TRIGGER staff_actions_append_only BEFORE UPDATE OR DELETE ON staff_actions
FOR EACH STATEMENT EXECUTE FUNCTION refuse_change();
--> statement-breakpoint
ALTER TABLE orders SET (fillfactor = 70);
--> statement-breakpoint
CREATE TRIGGER fills_append_only BEFORE UPDATE OR DELETE ON fills
FOR EACH STATEMENT EXECUTE FUNCTION refuse_change();
