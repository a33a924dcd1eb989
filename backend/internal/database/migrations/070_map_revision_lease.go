package migrations

import "gorm.io/gorm"

// A transaction waits between its update of the map revision and its commit, so that a server can reuse the revision
// that it read for 10 ms. Places and country areas now change the revision, because cached responses contain them.
func addMapRevisionLease(tx *gorm.DB) error {
	return tx.Exec(`
		CREATE FUNCTION wait_for_map_revision_leases() RETURNS trigger LANGUAGE plpgsql AS $$
		BEGIN
			PERFORM pg_sleep(0.011);
			RETURN NULL;
		END $$;

		CREATE TRIGGER wait_for_leases AFTER UPDATE ON map_revision EXECUTE FUNCTION wait_for_map_revision_leases();
		CREATE TRIGGER record_change AFTER INSERT OR UPDATE OR DELETE OR TRUNCATE ON places
			EXECUTE FUNCTION record_map_change();
		CREATE TRIGGER record_change AFTER INSERT OR UPDATE OR DELETE OR TRUNCATE ON country_areas
			EXECUTE FUNCTION record_map_change();
	`).Error
}
