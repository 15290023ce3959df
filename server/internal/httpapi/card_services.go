package httpapi

// CardServices are the services behind the card handlers.
type CardServices struct{}
