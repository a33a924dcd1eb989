package migrations

import (
	"fmt"

	"gorm.io/gorm"
)

func createPostGISExtension(tx *gorm.DB) error {
	if err := tx.Exec("CREATE EXTENSION IF NOT EXISTS postgis").Error; err != nil {
		return fmt.Errorf("PostGIS is required: install it, then migrate as a superuser or have one run `CREATE EXTENSION postgis` (%w)", err)
	}
	return nil
}
