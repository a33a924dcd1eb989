package zonefile

import (
	"bytes"
	"cmp"
	"encoding/json"
	"errors"
	"fmt"
	"strings"
)

// text decodes every way in which publishers write a scalar: a string, a number, a boolean, null, a list
// of strings, or a list of translations, of which it keeps the English one or else the first.
type text string

type translation struct {
	Text     string `json:"text"`
	Lang     string `json:"lang"`
	Message  string `json:"message"`
	Language string `json:"language"`
}

func (value *text) UnmarshalJSON(data []byte) error {
	var decoded string
	var err error
	switch data[0] {
	case 'n':
	case '"':
		err = json.Unmarshal(data, &decoded)
	case '[', '{':
		decoded, err = decodeTextList(data)
	default:
		decoded = string(data)
	}
	*value = text(strings.TrimSpace(decoded))
	return err
}

func decodeTextList(data []byte) (string, error) {
	var elements list[json.RawMessage]
	if err := json.Unmarshal(data, &elements); err != nil {
		return "", err
	}
	if len(elements) > 0 && elements[0][0] == '{' {
		return decodeTranslations(data)
	}
	var sentences list[text]
	err := json.Unmarshal(data, &sentences)
	return joinTexts(sentences, " "), err
}

func decodeTranslations(data []byte) (string, error) {
	var translations list[translation]
	if err := json.Unmarshal(data, &translations); err != nil {
		return "", err
	}
	var first string
	for _, candidate := range translations {
		content := strings.TrimSpace(cmp.Or(candidate.Text, candidate.Message))
		language := strings.ToLower(cmp.Or(candidate.Lang, candidate.Language))
		if content != "" && strings.HasPrefix(language, "en") {
			return content, nil
		}
		first = cmp.Or(first, content)
	}
	return first, nil
}

func joinTexts(values []text, separator string) string {
	var parts []string
	for _, value := range values {
		if value != "" {
			parts = append(parts, string(value))
		}
	}
	return strings.Join(parts, separator)
}

var tokenSeparators = strings.NewReplacer(" ", "_", "-", "_")

// toToken returns value as an enumeration constant: "Air traffic" becomes "AIR_TRAFFIC".
func (value text) toToken() string {
	return tokenSeparators.Replace(strings.ToUpper(string(value)))
}

// list decodes an array, a single element without the array, null or "".
type list[Element any] []Element

func (elements *list[Element]) UnmarshalJSON(data []byte) error {
	switch {
	case data[0] == 'n' || bytes.Equal(data, []byte(`""`)):
		return nil
	case data[0] == '[':
		return json.Unmarshal(data, (*[]Element)(elements))
	default:
		*elements = make([]Element, 1)
		return json.Unmarshal(data, &(*elements)[0])
	}
}

// describeDecodeError names the JSON field of a type mismatch and leaves out the Go types.
func describeDecodeError(err error) error {
	typeError, ok := errors.AsType[*json.UnmarshalTypeError](err)
	if !ok {
		return err
	}
	if typeError.Field == "" {
		return fmt.Errorf("unexpected JSON %.40s", typeError.Value)
	}
	return fmt.Errorf("unexpected JSON %.40s in field %q", typeError.Value, typeError.Field)
}
