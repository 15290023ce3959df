package secret

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
)

func createTestKeys(t *testing.T) *Keys {
	keys, err := NewKeys(strings.Repeat("ab", 32))
	require.NoError(t, err)
	return keys
}

func TestNewKeys_RejectsAShortKey(t *testing.T) {
	_, err := NewKeys("abcd")

	require.EqualError(t, err, "SECRET_KEY must be 64 hex digits, got 4 characters")
}

func TestDecrypt_NeedsTheSameAssociatedData(t *testing.T) {
	keys := createTestKeys(t)
	ciphertext := keys.Encrypt([]byte("token"), []byte("channel 1"))

	plaintext, err := keys.Decrypt(ciphertext, []byte("channel 1"))
	require.NoError(t, err)
	require.Equal(t, "token", string(plaintext))
	_, err = keys.Decrypt(ciphertext, []byte("channel 2"))
	require.Error(t, err)
}

func TestVerify_RejectsASignatureOfAnotherPurpose(t *testing.T) {
	keys := createTestKeys(t)
	signature := keys.Sign("file-url", "value")

	require.True(t, keys.Verify("file-url", "value", signature))
	require.False(t, keys.Verify("unsubscribe", "value", signature))
}
