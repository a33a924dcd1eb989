package migrations

import "gorm.io/gorm"

// Each statement logs the approved spots and the zone envelopes that it touched, so that a server updates only those.
// A log row has no revision_number until its transaction commits. Other transactions cannot see it before that.
func createMapChangeLog(tx *gorm.DB) error {
	return tx.Exec(`
		CREATE TABLE map_revision_history (
			number bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
			revision uuid NOT NULL UNIQUE
		);
		INSERT INTO map_revision_history (revision) SELECT revision FROM map_revision;

		CREATE TABLE map_change_log (
			revision_number bigint REFERENCES map_revision_history ON DELETE CASCADE,
			spot_ids uuid[],
			zone_envelopes geometry[]
		);
		CREATE INDEX map_change_log_revision ON map_change_log (revision_number);

		CREATE OR REPLACE FUNCTION replace_map_revision() RETURNS trigger LANGUAGE plpgsql AS $$
		DECLARE
			new_number bigint;
		BEGIN
			DELETE FROM map_changes WHERE transaction_id = NEW.transaction_id;
			-- The row lock of this update makes the order of the numbers the order of the commits.
			UPDATE map_revision SET revision = gen_random_uuid();
			INSERT INTO map_revision_history (revision) SELECT revision FROM map_revision RETURNING number INTO new_number;
			UPDATE map_change_log SET revision_number = new_number WHERE revision_number IS NULL;
			DELETE FROM map_revision_history WHERE number <= new_number - 1000;
			RETURN NULL;
		END $$;
	` + mapChangeLogTriggers).Error
}

const mapChangeLogTriggers = `
	CREATE FUNCTION log_spot_changes() RETURNS trigger LANGUAGE plpgsql AS $$
	BEGIN
		INSERT INTO map_change_log (spot_ids) SELECT array_agg(id) FROM changed_rows WHERE status = 'approved' HAVING count(*) > 0;
		RETURN NULL;
	END $$;

	CREATE FUNCTION log_zone_changes() RETURNS trigger LANGUAGE plpgsql AS $$
	BEGIN
		IF TG_OP = 'TRUNCATE' THEN
			INSERT INTO map_change_log (zone_envelopes) VALUES (ARRAY[ST_MakeEnvelope(-180, -90, 180, 90, 4326)]);
		ELSE
			INSERT INTO map_change_log (zone_envelopes) SELECT array_agg(ST_Envelope(geometry)) FROM changed_rows HAVING count(*) > 0;
		END IF;
		RETURN NULL;
	END $$;

	DROP TRIGGER record_insert ON spots;
	DROP TRIGGER record_update ON spots;
	DROP TRIGGER record_delete ON spots;
	DROP TRIGGER record_change ON zones;
	CREATE TRIGGER record_change AFTER INSERT ON map_change_log FOR EACH ROW EXECUTE FUNCTION record_map_change();

	CREATE TRIGGER log_insert AFTER INSERT ON spots REFERENCING NEW TABLE AS changed_rows EXECUTE FUNCTION log_spot_changes();
	CREATE TRIGGER log_update_old AFTER UPDATE ON spots REFERENCING OLD TABLE AS changed_rows EXECUTE FUNCTION log_spot_changes();
	CREATE TRIGGER log_update_new AFTER UPDATE ON spots REFERENCING NEW TABLE AS changed_rows EXECUTE FUNCTION log_spot_changes();
	CREATE TRIGGER log_delete AFTER DELETE ON spots REFERENCING OLD TABLE AS changed_rows EXECUTE FUNCTION log_spot_changes();

	CREATE TRIGGER log_insert AFTER INSERT ON zones REFERENCING NEW TABLE AS changed_rows EXECUTE FUNCTION log_zone_changes();
	CREATE TRIGGER log_update_old AFTER UPDATE ON zones REFERENCING OLD TABLE AS changed_rows EXECUTE FUNCTION log_zone_changes();
	CREATE TRIGGER log_update_new AFTER UPDATE ON zones REFERENCING NEW TABLE AS changed_rows EXECUTE FUNCTION log_zone_changes();
	CREATE TRIGGER log_delete AFTER DELETE ON zones REFERENCING OLD TABLE AS changed_rows EXECUTE FUNCTION log_zone_changes();
	CREATE TRIGGER log_truncate AFTER TRUNCATE ON zones EXECUTE FUNCTION log_zone_changes();
`
