package migrations

import "gorm.io/gorm"

func createAirspaceTables(tx *gorm.DB) error {
	if err := createZoneTables(tx); err != nil {
		return err
	}
	return createCountryRuleTable(tx)
}

func createZoneTables(tx *gorm.DB) error {
	return tx.Exec(`
		CREATE TABLE zone_sources (
			id text PRIMARY KEY,
			name text NOT NULL,
			kind text NOT NULL CHECK (kind IN ('official', 'estimated', 'reviewer')),
			country_codes text[] NOT NULL,
			partial boolean NOT NULL,
			publishes_rules boolean NOT NULL CHECK (NOT (partial AND publishes_rules)),
			expires_at timestamptz,
			data_date timestamptz NOT NULL,
			attribution text NOT NULL
		);

		CREATE TABLE zones (
			id uuid PRIMARY KEY,
			source_id text NOT NULL REFERENCES zone_sources,
			group_id text NOT NULL,
			name text NOT NULL,
			type text NOT NULL CHECK (type IN ('prohibited', 'restricted', 'controlled', 'nature', 'advisory')),
			category text NOT NULL CHECK (category IN ('airport', 'airfield', 'heliport', 'country', 'park', 'city',
				'government', 'heritage', 'military', 'nuclear', 'other')),
			geometry geometry(Polygon, 4326) NOT NULL CHECK (ST_IsValid(geometry) AND NOT ST_IsEmpty(geometry)),
			max_altitude_m integer CHECK (max_altitude_m >= 0),
			authority text NOT NULL,
			authority_url text,
			notes text NOT NULL,
			conditions text NOT NULL,
			schedule text NOT NULL,
			floor_altitude_m integer,
			floor_reference text CHECK (floor_reference IN ('ground', 'sea_level', 'unknown')),
			valid_from timestamptz,
			valid_to timestamptz,
			content_hash bytea,
			version integer NOT NULL,
			updated_at timestamptz NOT NULL,
			reviewed_at timestamptz,
			deleted_at timestamptz,
			CHECK ((floor_altitude_m IS NULL) = (floor_reference IS NULL)),
			CHECK (deleted_at IS NULL OR reviewed_at IS NOT NULL)
		);
		CREATE INDEX zones_geometry ON zones USING gist (geometry);
		CREATE INDEX zones_source ON zones (source_id);
		CREATE INDEX zones_valid_to ON zones (valid_to) WHERE valid_to IS NOT NULL;
		CREATE INDEX zones_reviewed ON zones (reviewed_at, id) WHERE reviewed_at IS NOT NULL;
	`).Error
}

func createCountryRuleTable(tx *gorm.DB) error {
	return tx.Exec(`
		CREATE TABLE country_rules (
			country_code text PRIMARY KEY,
			regime text NOT NULL CHECK (regime IN ('open', 'permit', 'visitors_barred', 'banned')),
			default_max_altitude_m integer,
			registration text NOT NULL CHECK (registration IN ('by_weight', 'always', 'none', 'unknown')),
			registration_above_g integer,
			registration_includes_threshold boolean NOT NULL,
			registration_if_camera boolean NOT NULL,
			camera_rule_min_weight_g integer,
			summary text NOT NULL,
			summary_translations jsonb NOT NULL,
			authority text NOT NULL,
			authority_url text,
			official_map_url text,
			reviewed_on date NOT NULL,
			publication_override boolean,
			edited_at timestamptz,
			version integer NOT NULL,
			updated_at timestamptz NOT NULL
		);
	`).Error
}
