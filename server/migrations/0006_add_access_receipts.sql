CREATE TABLE "known_receipts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"issued_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "server_keys" (
	"receipt_key" text PRIMARY KEY NOT NULL,
	"rollback_id" uuid
);
--> statement-breakpoint
ALTER TABLE "clinics" ADD COLUMN "settings_changed_at" timestamp with time zone DEFAULT now() NOT NULL;--> statement-breakpoint
ALTER TABLE "memberships" ADD COLUMN "role_changed_at" timestamp with time zone DEFAULT now() NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "credentials_changed_at" timestamp with time zone DEFAULT now() NOT NULL;--> statement-breakpoint
CREATE INDEX "known_receipts_issued_at" ON "known_receipts" USING btree ("issued_at");--> statement-breakpoint
INSERT INTO "server_keys" ("receipt_key")
VALUES (encode(sha256(uuid_send(gen_random_uuid()) || uuid_send(gen_random_uuid()) || uuid_send(gen_random_uuid())), 'hex'));--> statement-breakpoint
-- concat_ws skips a null rollback_id, so existing sessions, invites and links stay valid.
CREATE OR REPLACE FUNCTION get_database_fingerprint() RETURNS text LANGUAGE plpgsql STABLE AS $$
BEGIN
	RETURN concat_ws(
		':',
		(pg_control_system()).system_identifier,
		left(pg_walfile_name(pg_current_wal_lsn()), 8),
		(SELECT oid FROM pg_database WHERE datname = current_database()),
		to_regclass('sessions')::oid,
		(SELECT rollback_id FROM server_keys)
	);
END
$$;
