package httpapi

import "karwan/internal/cardscan"

// CardServices are the services behind the card handlers.
type CardServices struct {
	Cards *cardscan.Service
}
