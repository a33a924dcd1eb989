package migrations

import "gorm.io/gorm"

// A write records its transaction in map_changes, and a deferred trigger replaces the revision at commit.
// The single revision row is therefore locked only during the commit, and a long import blocks no other writer.
func createMapRevision(tx *gorm.DB) error {
	return tx.Exec(`
		CREATE TABLE map_revision (revision uuid PRIMARY KEY);
		INSERT INTO map_revision VALUES (gen_random_uuid());
		CREATE TABLE map_changes (transaction_id xid8 PRIMARY KEY);

		CREATE FUNCTION record_map_change() RETURNS trigger LANGUAGE plpgsql AS $$
		BEGIN
			INSERT INTO map_changes VALUES (pg_current_xact_id()) ON CONFLICT DO NOTHING;
			RETURN NULL;
		END $$;

		CREATE FUNCTION replace_map_revision() RETURNS trigger LANGUAGE plpgsql AS $$
		BEGIN
			DELETE FROM map_changes WHERE transaction_id = NEW.transaction_id;
			UPDATE map_revision SET revision = gen_random_uuid();
			RETURN NULL;
		END $$;

		CREATE CONSTRAINT TRIGGER replace_map_revision AFTER INSERT ON map_changes
			DEFERRABLE INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION replace_map_revision();

		CREATE TRIGGER record_change AFTER INSERT OR UPDATE OR DELETE OR TRUNCATE ON zones
			EXECUTE FUNCTION record_map_change();
		CREATE TRIGGER record_change AFTER INSERT OR UPDATE OR DELETE OR TRUNCATE ON zone_sources
			EXECUTE FUNCTION record_map_change();
		CREATE TRIGGER record_change AFTER INSERT OR UPDATE OR DELETE OR TRUNCATE ON country_rules
			EXECUTE FUNCTION record_map_change();
		CREATE TRIGGER record_insert AFTER INSERT ON spots
			FOR EACH ROW WHEN (NEW.status = 'approved') EXECUTE FUNCTION record_map_change();
		CREATE TRIGGER record_update AFTER UPDATE ON spots
			FOR EACH ROW WHEN ('approved' IN (OLD.status, NEW.status)) EXECUTE FUNCTION record_map_change();
		CREATE TRIGGER record_delete AFTER DELETE ON spots
			FOR EACH ROW WHEN (OLD.status = 'approved') EXECUTE FUNCTION record_map_change();
	`).Error
}
