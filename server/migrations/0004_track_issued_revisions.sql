CREATE TABLE "issued_revisions" (
	"clinic_id" uuid NOT NULL,
	"first" bigint NOT NULL,
	"last" bigint NOT NULL,
	CONSTRAINT "issued_revisions_clinic_id_first_pk" PRIMARY KEY("clinic_id","first")
);
--> statement-breakpoint
ALTER TABLE "issued_revisions" ADD CONSTRAINT "issued_revisions_clinic_id_clinics_id_fk" FOREIGN KEY ("clinic_id") REFERENCES "public"."clinics"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
INSERT INTO "issued_revisions" ("clinic_id", "first", "last") SELECT "id", 1, "revision" FROM "clinics" WHERE "revision" > 0;
