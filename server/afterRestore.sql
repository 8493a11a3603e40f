-- Run once on a restored database, before the server starts.
begin;

-- Phones hold revisions from after the backup. Each counter moves past all of them, to the current
-- time in milliseconds, and phones resend the records whose revision is in the skipped range.
with restore as (select (extract(epoch from now()) * 1000)::bigint as revision)
update clinics
set lost_revisions = lost_revisions
      || jsonb_build_object('first', clinics.revision + 1, 'last', restore.revision),
    revision = restore.revision
from restore;

-- The backup holds tokens that were revoked after it.
delete from sessions where user_id is not null and not is_membership_revoked;

commit;
