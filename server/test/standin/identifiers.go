package standin

import (
	"cmp"
	"crypto/sha256"
	"encoding/binary"
	"encoding/hex"
	"regexp"
	"strconv"
	"strings"
)

var wordPattern = regexp.MustCompile(`\w+`)

// DeriveID returns ten digits that depend only on the account's name and the ID's purpose.
func DeriveID(accountName, purpose string) string {
	digest := sha256.Sum256([]byte(purpose + ":" + accountName))
	return strconv.FormatUint(1e9+binary.BigEndian.Uint64(digest[:])%9e9, 10)
}

// DeriveSecret returns 32 hex digits that depend only on the account's name and the secret's purpose.
func DeriveSecret(accountName, purpose string) string {
	digest := sha256.Sum256([]byte(purpose + ":" + accountName))
	return hex.EncodeToString(digest[16:])
}

// DeriveUsername returns an ASCII username for a person or a business.
func DeriveUsername(name string) string {
	return cmp.Or(strings.Join(wordPattern.FindAllString(strings.ToLower(name), -1), "_"), "user"+DeriveID(name, "username")[:5])
}
