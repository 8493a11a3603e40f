CREATE TABLE "second_opinions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"token_hash" text NOT NULL,
	"database_fingerprint" text DEFAULT get_database_fingerprint() NOT NULL,
	"clinic_id" uuid NOT NULL,
	"visit_id" text NOT NULL,
	"created_by" uuid NOT NULL,
	"question" text NOT NULL,
	"utc_offset_minutes" integer NOT NULL,
	"date_order" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "second_opinions_tokenHash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
ALTER TABLE "second_opinions" ADD CONSTRAINT "second_opinions_created_by_memberships_user_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."memberships"("user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "second_opinions" ADD CONSTRAINT "second_opinions_visit_fk" FOREIGN KEY ("clinic_id","visit_id") REFERENCES "public"."visits"("clinic_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "second_opinions_visit" ON "second_opinions" USING btree ("clinic_id","visit_id");--> statement-breakpoint
CREATE FUNCTION delete_visit_second_opinions() RETURNS trigger LANGUAGE plpgsql SET search_path FROM CURRENT AS $$
BEGIN
	DELETE FROM second_opinions WHERE clinic_id = NEW.clinic_id AND visit_id = NEW.id;
	RETURN NULL;
END
$$;--> statement-breakpoint
CREATE TRIGGER visits_delete_second_opinions AFTER UPDATE ON "visits" FOR EACH ROW WHEN (NEW.record IS NULL) EXECUTE FUNCTION delete_visit_second_opinions();
