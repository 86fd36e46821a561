package files

import (
	"crypto/aes"
	"crypto/cipher"
	"crypto/hkdf"
	"crypto/sha256"
	"fmt"

	"filippo.io/age"
	"github.com/google/uuid"
)

const (
	stanzaType       = "ringwell-aes256gcm"
	wrappingKeyInfo  = "ringwell blob store"
	wrappingKeyBytes = 32
)

// keyWrapper is the age recipient and identity of one blob. It seals the blob's random file key
// with blobID as associated data, so a blob that is copied over another one fails to decrypt.
type keyWrapper struct {
	aead   cipher.AEAD
	blobID uuid.UUID
}

func deriveWrappingCipher(secretKey []byte) (cipher.AEAD, error) {
	key, err := hkdf.Key(sha256.New, secretKey, nil, wrappingKeyInfo, wrappingKeyBytes)
	if err != nil {
		return nil, fmt.Errorf("derive wrapping key: %w", err)
	}
	block, err := aes.NewCipher(key)
	if err != nil {
		return nil, fmt.Errorf("create wrapping cipher: %w", err)
	}
	return cipher.NewGCMWithRandomNonce(block)
}

// Wrap implements age.Recipient.
func (w keyWrapper) Wrap(fileKey []byte) ([]*age.Stanza, error) {
	return []*age.Stanza{{Type: stanzaType, Body: w.aead.Seal(nil, nil, fileKey, w.blobID[:])}}, nil
}

// Unwrap implements age.Identity.
func (w keyWrapper) Unwrap(stanzas []*age.Stanza) ([]byte, error) {
	if len(stanzas) != 1 || stanzas[0].Type != stanzaType {
		return nil, age.ErrIncorrectIdentity
	}
	return w.aead.Open(nil, nil, stanzas[0].Body, w.blobID[:])
}
