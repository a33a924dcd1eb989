package zonefile

import (
	"net/url"
	"regexp"
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"

	"golang.org/x/net/html"
	"golang.org/x/text/unicode/norm"
)

// Lengths in code points.
const (
	maxLineLength  = 200
	maxProseLength = 2000
	// maxRawTextBytes bounds the work on one value. Markup can be many times longer than its text.
	maxRawTextBytes    = 64 << 10
	minPhoneDigitCount = 9
)

var (
	tagPattern         = regexp.MustCompile(`(?i)</?(a|b|i|u|p|br|hr|div|span|font|em|strong|ul|ol|li|h[1-6]|table|tbody|tr|td|th|img|script|style|html|body)\b[^<>]*>|</[a-z]+>`)
	inlineTags         = []string{"a", "b", "i", "u", "em", "strong", "span", "font", "sup", "sub"}
	sentencePattern    = regexp.MustCompile(`.+?(?:[.!?] |$)`)
	emailPattern       = regexp.MustCompile(`(?i)\w ?(@|\(at\)|\[at\]) ?[\w-]+\.\w`)
	phoneNumberPattern = regexp.MustCompile(`(?i)(\+|\b(?:tel|tlf|tfn|tfno|puh|phone|telefon\w*|t[eé]l[eé](?:phone|fono))\b\W*)\(?\d[\d ()./-]{5,}\d|\b0\d{1,3}[ /-]\d{2,4}(?: \d{2,4}){1,3}\b|\b0\d{8,}\b`)
	// A full stop after one of these does not end a sentence, which would separate a name from its number.
	abbreviationPattern = regexp.MustCompile(`(?i)\b(tel|tél|tlf|tfn|tfno|puh|mr|mrs|ms|dr)\. `)
	// Estonia publishes activated restricted areas and zones that need a permit as NO_RESTRICTION.
	restrictingTextPattern = regexp.MustCompile(
		`(?i)\b(restricted area|danger area|must (have|hold|obtain) (a |an )?(permission|authori[sz]ation)|(permission|authori[sz]ation) (must|shall) be obtained)`)
	englishPartPattern = regexp.MustCompile(`(?s)^PT ?-.*?\bEN ?- ?(.+)$`)
)

// cleanLine returns value as plain text on one line.
func cleanLine(value text) string {
	return truncate(stripMarkup(value), maxLineLength)
}

// cleanProse returns value as plain text without the sentences that hold an e-mail address, a phone
// number or one of contactNames. A person's name usually shares a sentence with the address or number.
func cleanProse(value text, contactNames []string) string {
	plainText := abbreviationPattern.ReplaceAllString(stripMarkup(value), "$1.\u00a0")
	sentences := slices.DeleteFunc(sentencePattern.FindAllString(plainText, -1), func(sentence string) bool {
		return hasContactDetails(collapseWhitespace(sentence), contactNames)
	})
	return truncate(collapseWhitespace(strings.Join(sentences, "")), maxProseLength)
}

func hasContactDetails(sentence string, contactNames []string) bool {
	return emailPattern.MatchString(sentence) ||
		slices.ContainsFunc(phoneNumberPattern.FindAllString(sentence, -1), isPhoneNumber) ||
		slices.ContainsFunc(contactNames, func(name string) bool { return strings.Contains(sentence, name) })
}

// isPhoneNumber tells a national number from a date or a time range, which have fewer digits.
func isPhoneNumber(match string) bool {
	digitCount := 0
	for _, character := range match {
		if unicode.IsDigit(character) {
			digitCount++
		}
	}
	return match[0] != '0' || digitCount >= minPhoneDigitCount
}

// stripMarkup tokenizes only text that has a tag, so that "if <900G" and "height<limit" stay as they are.
func stripMarkup(value text) string {
	content := string(value[:min(len(value), maxRawTextBytes)])
	if !tagPattern.MatchString(content) {
		return collapseWhitespace(html.UnescapeString(content))
	}
	var builder strings.Builder
	tokenizer, isInCode := html.NewTokenizer(strings.NewReader(content)), false
	for tokenizer.Next() != html.ErrorToken {
		token := tokenizer.Token()
		switch {
		case token.Type == html.TextToken && !isInCode:
			builder.WriteString(token.Data)
		case token.Type != html.TextToken && !slices.Contains(inlineTags, token.Data):
			builder.WriteByte(' ')
		}
		isInCode = token.Type == html.StartTagToken && (token.Data == "script" || token.Data == "style")
	}
	return collapseWhitespace(builder.String())
}

// collapseWhitespace also composes accents, and drops control characters and invalid UTF-8, which PostgreSQL refuses.
func collapseWhitespace(content string) string {
	words := strings.FieldsFunc(norm.NFC.String(strings.ToValidUTF8(content, "")), func(character rune) bool {
		return unicode.IsSpace(character) || unicode.IsControl(character)
	})
	return strings.Join(words, " ")
}

func truncate(content string, maxLength int) string {
	if utf8.RuneCountInString(content) <= maxLength {
		return content
	}
	return string([]rune(content)[:maxLength-1]) + "…"
}

// selectEnglishPart returns the English half of Portugal's "PT-… EN-…" messages, and other text unchanged.
func selectEnglishPart(value text) text {
	if match := englishPartPattern.FindStringSubmatch(string(value)); match != nil {
		return text(match[1])
	}
	return value
}

// parseWebAddress returns "" for anything but an HTTP or HTTPS address, since the app opens it.
func parseWebAddress(value text) string {
	address := string(value)
	if strings.HasPrefix(strings.ToLower(address), "www.") {
		address = "https://" + address
	}
	parsed, err := url.Parse(address)
	if err != nil || (parsed.Scheme != "http" && parsed.Scheme != "https") || parsed.Host == "" || parsed.User != nil {
		return ""
	}
	if address = parsed.String(); len(address) > maxProseLength || address != collapseWhitespace(address) {
		return ""
	}
	return address
}
