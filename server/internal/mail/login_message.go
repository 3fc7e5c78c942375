package mail

import (
	"embed"
	"errors"
	"fmt"
	htmltemplate "html/template"
	texttemplate "text/template"

	gomail "github.com/wneessen/go-mail"

	"hullkeep/server/internal/openapi"
)

//go:embed templates
var templateFiles embed.FS

var (
	loginTextTemplate = texttemplate.Must(texttemplate.ParseFS(templateFiles, "templates/login.txt"))
	loginHTMLTemplate = htmltemplate.Must(htmltemplate.ParseFS(templateFiles, "templates/login.html"))
)

type loginTemplateData struct {
	Language openapi.Language
	Code     string
	Text     loginTranslation
}

func buildLoginMessage(from, recipient string, language openapi.Language, code string) (*gomail.Msg, error) {
	data := loginTemplateData{Language: language, Code: code, Text: loginTranslations[language]}
	message := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	message.Subject(fmt.Sprintf(data.Text.SubjectFormat, code))
	message.SetGenHeader("Auto-Submitted", "auto-generated")
	return message, errors.Join(
		message.From(from),
		message.To(recipient),
		message.SetBodyTextTemplate(loginTextTemplate, data),
		message.AddAlternativeHTMLTemplate(loginHTMLTemplate, data),
	)
}
