package seed

import (
	"fmt"

	"hoverspot/internal/database"
	"hoverspot/internal/dronemodel"
)

func (l loader) loadDroneModels() (string, error) {
	models, err := readCSV[dronemodel.Model](l.files, droneModelsFile)
	if err != nil {
		return "", err
	}
	for index := range models {
		models[index].UpdatedAt = l.now
	}
	contentColumns := []string{"maker", "name", "weight_g", "class", "weight_basis", "has_camera"}
	result := l.tx.Clauses(database.BuildUpsert("drone_models", "id", contentColumns)).CreateInBatches(models, database.BatchSize)
	return fmt.Sprintf("%d added or changed", result.RowsAffected), result.Error
}
