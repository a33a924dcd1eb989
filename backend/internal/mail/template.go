package mail

import (
	"embed"
	"fmt"
	"strings"
	"text/template"
)

// Template names a text in the templates directory. Its first line is the subject.
type Template string

// The texts that exist in every language.
const (
	PasswordReset   Template = "password_reset"
	SpotApproved    Template = "spot_approved"
	SpotRejected    Template = "spot_rejected"
	SpotUnpublished Template = "spot_unpublished"
)

//go:embed templates/*.tmpl
var templateFiles embed.FS

var templates = template.Must(template.New("mail").Option("missingkey=error").ParseFS(templateFiles, "templates/*.tmpl"))

// Compose returns the message for the address to, with the text name in language and values substituted.
func Compose(to, language string, name Template, values map[string]string) (Message, error) {
	var text strings.Builder
	if err := templates.ExecuteTemplate(&text, language+"/"+string(name), values); err != nil {
		return Message{}, fmt.Errorf("compose mail %s in language %q: %w", name, language, err)
	}
	subject, body, _ := strings.Cut(text.String(), "\n")
	return Message{To: to, Subject: subject, Body: strings.TrimLeft(body, "\n")}, nil
}
