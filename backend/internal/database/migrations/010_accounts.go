package migrations

import "gorm.io/gorm"

func createAccountTables(tx *gorm.DB) error {
	return tx.Exec(`
		CREATE TABLE users (
			id uuid PRIMARY KEY,
			email text NOT NULL UNIQUE,
			password_hash text NOT NULL,
			display_name text NOT NULL,
			role text NOT NULL CHECK (role IN ('pilot', 'reviewer')),
			language text NOT NULL,
			plus_until timestamptz,
			created_at timestamptz NOT NULL
		);

		CREATE TABLE sessions (
			token_hash text PRIMARY KEY,
			user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
			expires_at timestamptz NOT NULL
		);
		CREATE INDEX sessions_user ON sessions (user_id);
		CREATE INDEX sessions_expiry ON sessions (expires_at);

		CREATE TABLE password_resets (
			user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
			code_hash text NOT NULL,
			attempt_count integer NOT NULL,
			expires_at timestamptz NOT NULL
		);

		ALTER TABLE spots ADD FOREIGN KEY (owner_id) REFERENCES users ON DELETE SET NULL;
	`).Error
}
