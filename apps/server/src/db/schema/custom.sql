-- What Drizzle's schema cannot declare. `npm run db:generate` appends this file to the migration.

-- An organisation and its first owner refer to each other, so the check waits for the commit.
ALTER TABLE organisations ADD CONSTRAINT organisations_owner_fk
    FOREIGN KEY (id, owner_id) REFERENCES members (org_id, id) DEFERRABLE INITIALLY DEFERRED;

-- Checked at the end of the statement, so that one batch can swap two tags.
ALTER TABLE items ADD CONSTRAINT items_tag_unique UNIQUE (org_id, tag_uid) DEFERRABLE;

CREATE FUNCTION reject_event_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    RAISE insufficient_privilege USING MESSAGE = format('events is insert-only, received %s', TG_OP);
END
$$;

-- Also binds the table's owner. The cascade from a deleted organisation runs at depth 1 and passes.
CREATE TRIGGER events_insert_only BEFORE UPDATE OR DELETE OR TRUNCATE ON events
    FOR EACH STATEMENT WHEN (pg_trigger_depth() = 0) EXECUTE FUNCTION reject_event_change();

GRANT SELECT, UPDATE ON organisations, revisions TO pg_database_owner;
GRANT SELECT, UPDATE (display_name, role, home_site_id, active) ON members TO pg_database_owner;
GRANT SELECT, INSERT, DELETE ON invites TO pg_database_owner;
GRANT SELECT, INSERT, UPDATE ON sites, items, assignments, maintenance_reports, media TO pg_database_owner;
GRANT SELECT, INSERT, UPDATE (reviewed_by, reviewed_at) ON actions TO pg_database_owner;
GRANT SELECT, INSERT ON events TO pg_database_owner;
