// Package netguard connects to hosts that a tenant or a webhook names. It refuses private
// addresses, after DNS resolution, unless ALLOWED_PRIVATE_NETWORKS holds them.
package netguard

import (
	"errors"
	"net"
	"net/http"
	"net/netip"
	"time"

	"code.dny.dev/ssrf"
)

const dialTimeout = 10 * time.Second

// NewDialer returns a dialer that reaches public addresses and allowedNetworks only.
func NewDialer(allowedNetworks []netip.Prefix) *net.Dialer {
	var version4, version6 []netip.Prefix
	for _, network := range allowedNetworks {
		if network.Addr().Is4() {
			version4 = append(version4, network)
		} else {
			version6 = append(version6, network)
		}
	}
	guard := ssrf.New(ssrf.WithAnyPort(), ssrf.WithAllowedV4Prefixes(version4...), ssrf.WithAllowedV6Prefixes(version6...))
	return &net.Dialer{Timeout: dialTimeout, Control: guard.Safe}
}

// NewHTTPClient returns a client whose requests and redirects all go through dialer, and through no proxy.
func NewHTTPClient(dialer *net.Dialer) *http.Client {
	return &http.Client{Transport: &http.Transport{
		DialContext:         dialer.DialContext,
		TLSHandshakeTimeout: dialTimeout,
		IdleConnTimeout:     time.Minute,
	}}
}

// IsProhibited reports whether err is the refusal of a private address.
func IsProhibited(err error) bool {
	return errors.Is(err, ssrf.ErrProhibitedIP)
}
