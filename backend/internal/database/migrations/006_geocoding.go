package migrations

import "gorm.io/gorm"

func createGeocodingTables(tx *gorm.DB) error {
	return tx.Exec(`
		CREATE TABLE countries (
			code text PRIMARY KEY,
			name text NOT NULL,
			search_names text[] NOT NULL,
			west double precision NOT NULL,
			south double precision NOT NULL,
			east double precision NOT NULL,
			north double precision NOT NULL
		);

		CREATE TABLE country_areas (
			country_code text NOT NULL REFERENCES countries ON DELETE CASCADE,
			geometry geometry(Polygon, 4326) NOT NULL
		);
		CREATE INDEX country_areas_geometry ON country_areas USING gist (geometry);

		CREATE TABLE places (
			id integer PRIMARY KEY,
			name text NOT NULL,
			region text,
			country_code text NOT NULL,
			lat double precision NOT NULL,
			lng double precision NOT NULL,
			population integer NOT NULL,
			location geometry(Point, 4326) GENERATED ALWAYS AS (ST_SetSRID(ST_MakePoint(lng, lat), 4326)) STORED
		);
		CREATE INDEX places_location ON places USING gist (location);

		CREATE TABLE place_names (
			search_name text COLLATE "C" NOT NULL,
			place_id integer NOT NULL,
			is_primary boolean NOT NULL,
			population integer NOT NULL,
			cell integer NOT NULL
		);
		CREATE INDEX place_names_name ON place_names (search_name);
		CREATE INDEX place_names_cell ON place_names (cell, search_name);

		CREATE TABLE place_prefixes (
			prefix text COLLATE "C" PRIMARY KEY,
			place_ids integer[] NOT NULL
		);
	`).Error
}
