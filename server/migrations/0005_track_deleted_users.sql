CREATE TABLE "deleted_users" (
	"user_id_hash" text PRIMARY KEY NOT NULL
);
