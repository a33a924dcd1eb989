// Package searchtext normalizes names and queries for comparison.
package searchtext

import (
	"strings"
	"unicode"

	"github.com/mozillazg/go-unidecode"
	"golang.org/x/text/unicode/norm"
)

// Normalize lowers the case, removes accents, and replaces each run of other characters than letters and digits
// with one space. Latin letters become ASCII (ß is ss, ø is o), and other scripts keep their letters.
func Normalize(text string) string {
	var builder strings.Builder
	builder.Grow(len(text))
	for _, character := range norm.NFKD.String(text) {
		switch {
		case unicode.In(character, unicode.Mn, unicode.Cf) || strings.ContainsRune("'’ʻʼ‘", character):
			continue
		case character > unicode.MaxASCII && unicode.Is(unicode.Latin, character):
			builder.WriteString(strings.ToLower(unidecode.Unidecode(string(character))))
		case unicode.In(character, unicode.L, unicode.N, unicode.Mc):
			// The upper case round trip also folds the Greek final sigma.
			builder.WriteRune(unicode.ToLower(unicode.ToUpper(character)))
		default:
			builder.WriteByte(' ')
		}
	}
	return strings.Join(strings.Fields(builder.String()), " ")
}
