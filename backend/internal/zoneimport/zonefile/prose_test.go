package zonefile_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	fixture "hoverspot/internal/zoneimport/zonefixture"
)

func TestParseReadsName(t *testing.T) {
	for name, testCase := range map[string]struct{ value, expected string }{
		"untrimmed":           {`" North\r\n field "`, "North field"},
		"list of strings":     {`["North field"]`, "North field"},
		"English translation": {`[{"text":"Norra","lang":"se-SE"},{"text":"North","lang":"en-GB"}]`, "North"},
		"no English":          {`[{"text":"","lang":"en-GB"},{"text":"Norra","lang":"se-SE"}]`, "Norra"},
		"decomposed accent":   {`"He\u0301liport"`, "Héliport"},
		"number":              {`12`, "12"},
		"NUL":                 {`"North\u0000field"`, "North field"},
		"HTML":                {`"<b>N</b>orth &amp; south"`, "North & south"},
		"too long":            {`"` + strings.Repeat("é", 300) + `"`, strings.Repeat("é", 199) + "…"},
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, parseFeature(t, fixture.BuildZone(t, `{"name":`+testCase.value+`}`)).Name)
		})
	}
}

func TestParseReadsMessage(t *testing.T) {
	for name, testCase := range map[string]struct{ members, expected string }{
		"null":                {`{"message":null}`, ""},
		"other reason":        {`{"message":"","otherReasonInfo":"Prison"}`, "Prison"},
		"HTML blocks":         {`{"message":"<p>No flights.</p><p>Ask<br/>first.</p><script>run()</script>"}`, "No flights. Ask first."},
		"comparison sign":     {`{"message":"If mass<limit, or <900 g, notify."}`, "If mass<limit, or <900 g, notify."},
		"localized message":   {`{"message":"Cut","extendedProperties":{"localizedMessages":[{"language":"et-EE","message":"Keelatud"},{"language":"en-GB","message":"Cut no more"}]}}`, "Cut no more"},
		"two languages":       {`{"message":"PT-Proibido. EN-Prohibited."}`, "Prohibited."},
		"e-mail address":      {`{"message":"Permit needed. Write to First Last, first.last@example.org. Allow 3 days."}`, "Permit needed. Allow 3 days."},
		"obfuscated address":  {`{"message":"Permit needed. First Last first.last(at)example.org"}`, "Permit needed."},
		"international phone": {`{"message":"Permit needed. Manager First Last\nTel. +000 00 000 000"}`, "Permit needed."},
		"national phone":      {`{"message":"Permit needed. Call First Last on 000-000 00 00."}`, "Permit needed."},
		"named contact":       {`{"message":"Permit needed. Ask First Last.","zoneAuthority":[{"name":"Tower","contactName":"First Last"}]}`, "Permit needed."},
		"times, coordinates":  {`{"message":"Active 01-31 0600-1959 at 592206N 0271008E."}`, "Active 01-31 0600-1959 at 592206N 0271008E."},
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, parseFeature(t, fixture.BuildZone(t, testCase.members)).Message)
		})
	}
}

func TestParseJoinsConditions(t *testing.T) {
	feature := parseFeature(t, fixture.BuildZone(t, `{"restrictionConditions":["Under 250 g.","","By day."]}`))
	assert.Equal(t, "Under 250 g. By day.", feature.Conditions)
}

func TestParseReadsFinnishConditions(t *testing.T) {
	feature := parseFeature(t, fixture.BuildZone(t, `{"extendedProperties":{"exceptionPermit":"Vain luvalla. First Last\nPuh: 000 0000"}}`))
	assert.Equal(t, "Vain luvalla.", feature.Conditions)
}

func TestParseReadsLocalizedAuthorityName(t *testing.T) {
	feature := parseFeature(t, fixture.BuildZone(t, `{"zoneAuthority":[{"name":[{"text":"Tower","lang":"en-GB"}],
		"email":[{"text":"tower@example.org","lang":"en-GB"}]}]}`))
	assert.Equal(t, "Tower", feature.Authority)
}

func TestParseKeepsOnlyWebAddressOfAuthority(t *testing.T) {
	for siteURL, expected := range map[string]string{
		"https://example.org/drones?a=1#b": "https://example.org/drones?a=1#b",
		"www.example.org":                  "https://www.example.org",
		"mailto:tower@example.org":         "",
		"javascript:run()":                 "",
		"https://name@example.org":         "",
	} {
		t.Run(siteURL, func(t *testing.T) {
			feature := parseFeature(t, fixture.BuildZone(t, `{"zoneAuthority":[{"name":"Tower","siteURL":"`+siteURL+`"}]}`))
			assert.Equal(t, expected, feature.AuthorityURL)
		})
	}
}
