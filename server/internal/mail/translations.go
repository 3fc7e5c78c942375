package mail

import "hullkeep/server/internal/openapi"

type loginTranslation struct {
	SubjectFormat string
	Heading       string
	Instruction   string
	Validity      string
	Footer        string
}

var loginTranslations = map[openapi.Language]loginTranslation{
	openapi.LanguageEn: {
		SubjectFormat: "%s is your Hullkeep sign-in code",
		Heading:       "Welcome aboard",
		Instruction:   "Enter this code in Hullkeep to sign in:",
		Validity:      "The code works once and expires in 10 minutes. Don’t share it with anyone.",
		Footer:        "If you didn’t ask for a code, you can ignore this e-mail.",
	},
	openapi.LanguageDe: {
		SubjectFormat: "%s ist dein Anmeldecode für Hullkeep",
		Heading:       "Willkommen an Bord",
		Instruction:   "Gib diesen Code in Hullkeep ein, um dich anzumelden:",
		Validity:      "Der Code gilt einmal und läuft in 10 Minuten ab. Gib ihn nicht weiter.",
		Footer:        "Falls du keinen Code angefordert hast, kannst du diese E-Mail ignorieren.",
	},
	openapi.LanguageEs: {
		SubjectFormat: "%s es tu código de acceso a Hullkeep",
		Heading:       "Te damos la bienvenida a bordo",
		Instruction:   "Introduce este código en Hullkeep para iniciar sesión:",
		Validity:      "El código es de un solo uso y caduca en 10 minutos. No lo compartas con nadie.",
		Footer:        "Si no has solicitado un código, puedes ignorar este correo.",
	},
	openapi.LanguageFr: {
		SubjectFormat: "%s est votre code de connexion Hullkeep",
		Heading:       "Bienvenue à bord",
		Instruction:   "Saisissez ce code dans Hullkeep pour vous connecter\u00a0:",
		Validity:      "Ce code est à usage unique et expire dans 10 minutes. Ne le communiquez à personne.",
		Footer:        "Si vous n’avez pas demandé de code, vous pouvez ignorer cet e-mail.",
	},
	openapi.LanguageIt: {
		SubjectFormat: "%s è il tuo codice di accesso a Hullkeep",
		Heading:       "Ti diamo il benvenuto a bordo",
		Instruction:   "Inserisci questo codice in Hullkeep per accedere:",
		Validity:      "Il codice è monouso e scade tra 10 minuti. Non condividerlo con nessuno.",
		Footer:        "Se non hai richiesto un codice, puoi ignorare questa e-mail.",
	},
	openapi.LanguageNl: {
		SubjectFormat: "%s is je inlogcode voor Hullkeep",
		Heading:       "Welkom aan boord",
		Instruction:   "Voer deze code in Hullkeep in om in te loggen:",
		Validity:      "De code werkt één keer en verloopt over 10 minuten. Deel hem met niemand.",
		Footer:        "Heb je geen code aangevraagd? Dan kun je deze e-mail negeren.",
	},
}
