// Package secret derives every key that the server uses from SECRET_KEY.
package secret

import (
	"crypto/aes"
	"crypto/cipher"
	"crypto/hmac"
	"crypto/sha256"
	"encoding/base64"
	"encoding/hex"
	"fmt"
)

const keyBytes = 32

// Keys signs and encrypts with keys derived from SECRET_KEY.
type Keys struct {
	master []byte
	cipher cipher.AEAD
}

// NewKeys parses SECRET_KEY.
func NewKeys(secretKey string) (*Keys, error) {
	master, err := hex.DecodeString(secretKey)
	if err != nil || len(master) != keyBytes {
		return nil, fmt.Errorf("SECRET_KEY must be %d hex digits, got %d characters", 2*keyBytes, len(secretKey))
	}
	keys := &Keys{master: master}
	block, err := aes.NewCipher(keys.DeriveKey("encryption"))
	if err != nil {
		return nil, err
	}
	keys.cipher, err = cipher.NewGCMWithRandomNonce(block)
	return keys, err
}

// DeriveKey returns the key for one purpose. Keys of different purposes are independent.
func (k *Keys) DeriveKey(purpose string) []byte {
	return computeHMAC(k.master, purpose)
}

// Sign returns a URL-safe keyed hash of value.
func (k *Keys) Sign(purpose, value string) string {
	return base64.RawURLEncoding.EncodeToString(computeHMAC(k.DeriveKey(purpose), value))
}

// Verify reports, in constant time, whether signature is Sign(purpose, value).
func (k *Keys) Verify(purpose, value, signature string) bool {
	return hmac.Equal([]byte(signature), []byte(k.Sign(purpose, value)))
}

// Encrypt seals plaintext with AES-GCM. Decrypt needs the same associatedData.
func (k *Keys) Encrypt(plaintext, associatedData []byte) []byte {
	return k.cipher.Seal(nil, nil, plaintext, associatedData)
}

// Decrypt opens the result of Encrypt.
func (k *Keys) Decrypt(ciphertext, associatedData []byte) ([]byte, error) {
	return k.cipher.Open(nil, nil, ciphertext, associatedData)
}

func computeHMAC(key []byte, value string) []byte {
	mac := hmac.New(sha256.New, key)
	mac.Write([]byte(value))
	return mac.Sum(nil)
}
