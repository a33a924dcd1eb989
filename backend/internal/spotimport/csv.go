package spotimport

import (
	"bytes"
	"encoding/csv"
	"errors"
	"fmt"
	"io"
	"slices"
	"strings"
)

// maxTitleRows is the number of rows that may precede the header.
const maxTitleRows = 20

type csvHeader struct {
	cells         []string
	columnByField map[field]int
}

func readCSV(text []byte) ([]Record, error) {
	for _, delimiter := range ",;\t|" {
		reader := csv.NewReader(bytes.NewReader(text))
		reader.Comma = delimiter
		reader.FieldsPerRecord = -1
		// With a tab delimiter, trimming would also remove empty cells.
		reader.TrimLeadingSpace = delimiter != '\t'
		if header, found := findHeader(reader); found {
			return header.readRows(reader)
		}
	}
	return nil, errors.New("found neither GeoJSON nor a CSV header with the columns name, latitude (or lat) and longitude (or lng, lon)")
}

func findHeader(reader *csv.Reader) (csvHeader, bool) {
	for range maxTitleRows + 1 {
		cells, err := reader.Read()
		if err != nil {
			continue
		}
		columnByField := matchFields(cells)
		if !slices.ContainsFunc(requiredFields, func(name field) bool { _, found := columnByField[name]; return !found }) {
			return csvHeader{cells: cells, columnByField: columnByField}, true
		}
	}
	return csvHeader{}, false
}

func (h csvHeader) readRows(reader *csv.Reader) ([]Record, error) {
	var records []Record
	for {
		cells, err := reader.Read()
		if errors.Is(err, io.EOF) {
			return records, nil
		}
		if parseError, ok := errors.AsType[*csv.ParseError](err); ok {
			// An unclosed quote consumes the following rows, which would be lost without a message each.
			if parseError.Line != parseError.StartLine {
				return nil, fmt.Errorf("line %d: a quote is not closed", parseError.StartLine)
			}
			records = append(records, Record{Line: parseError.Line, err: parseError.Err})
			continue
		}
		if err != nil {
			return nil, err
		}
		if !isBlank(cells) && !slices.Equal(cells, h.cells) {
			line, _ := reader.FieldPos(0)
			records = append(records, h.buildRecord(line, cells))
		}
	}
}

func (h csvHeader) buildRecord(line int, cells []string) Record {
	values := map[field]string{}
	for name, column := range h.columnByField {
		if column < len(cells) {
			values[name] = cells[column]
		}
	}
	// An unquoted decimal comma splits 46,5 into two whole numbers, and moves empty cells past the last column.
	hasWholeDegrees := !strings.ContainsAny(values[latField]+values[lngField], ".,")
	if len(cells) > len(h.cells) && (hasWholeDegrees || !isBlank(cells[len(h.cells):])) {
		return Record{Line: line, err: fmt.Errorf("the row has %d cells and the header has %d: quote values that contain the delimiter", len(cells), len(h.cells))}
	}
	return Record{Line: line, values: values}
}

func isBlank(cells []string) bool {
	return strings.TrimSpace(strings.Join(cells, "")) == ""
}
