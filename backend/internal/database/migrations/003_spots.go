package migrations

import "gorm.io/gorm"

func createSpotTable(tx *gorm.DB) error {
	return tx.Exec(`
		CREATE TABLE spots (
			id uuid PRIMARY KEY,
			owner_id uuid,
			origin text NOT NULL CHECK (origin IN ('catalogue', 'pilot')),
			seeded boolean NOT NULL DEFAULT false,
			name text NOT NULL CHECK (char_length(name) BETWEEN 3 AND 60),
			description text NOT NULL CHECK (char_length(description) <= 1000),
			lat double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
			lng double precision NOT NULL CHECK (lng BETWEEN -180 AND 180),
			location geometry(Point, 4326) GENERATED ALWAYS AS (ST_SetSRID(ST_MakePoint(lng, lat), 4326)) STORED,
			country_code text,
			kind text NOT NULL,
			styles text[] NOT NULL,
			photo_ids uuid[] NOT NULL,
			status text NOT NULL CHECK (status IN ('pending', 'approved', 'rejected')),
			reject_reason text,
			version integer NOT NULL,
			created_at timestamptz NOT NULL,
			updated_at timestamptz NOT NULL,
			submitted_at timestamptz NOT NULL,
			reviewed_at timestamptz
		);
		CREATE INDEX spots_location ON spots USING gist (location);
		CREATE INDEX spots_owner ON spots (owner_id) WHERE owner_id IS NOT NULL;
		CREATE INDEX spots_pending ON spots (submitted_at, id) WHERE status = 'pending';
	`).Error
}
