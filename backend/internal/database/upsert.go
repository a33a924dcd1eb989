package database

import (
	"fmt"
	"slices"
	"strings"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// BuildUpsert returns the ON CONFLICT clause that updates contentColumns and updated_at, only in rows whose content differs.
func BuildUpsert(table, keyColumn string, contentColumns []string) clause.OnConflict {
	listColumns := func(qualifier string) string {
		return qualifier + "." + strings.Join(contentColumns, ", "+qualifier+".")
	}
	return clause.OnConflict{
		Columns:   []clause.Column{{Name: keyColumn}},
		DoUpdates: clause.AssignmentColumns(slices.Concat(contentColumns, []string{"updated_at"})),
		Where: clause.Where{Exprs: []clause.Expression{
			gorm.Expr(fmt.Sprintf("(%s) IS DISTINCT FROM (%s)", listColumns(table), listColumns("excluded"))),
		}},
	}
}

// BuildVersionedUpsert is BuildUpsert that also increments the version column.
func BuildVersionedUpsert(table, keyColumn string, contentColumns []string) clause.OnConflict {
	upsert := BuildUpsert(table, keyColumn, contentColumns)
	upsert.DoUpdates = append(upsert.DoUpdates, clause.Assignment{Column: clause.Column{Name: "version"}, Value: gorm.Expr(table + ".version + 1")})
	return upsert
}
