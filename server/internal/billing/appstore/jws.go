package appstore

import (
	"crypto/x509"
	"crypto/x509/pkix"
	_ "embed"
	"encoding/asn1"
	"encoding/base64"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/golang-jwt/jwt/v5"
)

// Apple's public root certificate, valid until 2039.
//
//go:embed AppleRootCA-G3.pem
var appleRootCertificate []byte

// The extensions that set Apple's App Store signing certificates apart from its other ones.
var (
	LeafExtensionID         = asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 11, 1}
	IntermediateExtensionID = asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 2, 1}
)

// signedPayload is embedded in each kind of JWS payload.
type signedPayload struct {
	jwt.RegisteredClaims
	SignedDate int64 `json:"signedDate"`
}

type signedClaims interface {
	jwt.Claims
	getSignedAt() time.Time
}

func (p *signedPayload) getSignedAt() time.Time { return time.UnixMilli(p.SignedDate) }

// verifyJWS checks the signature and certificate chain of signed, and decodes it into claims.
func (s *Store) verifyJWS(signed string, claims signedClaims) error {
	_, err := jwt.ParseWithClaims(signed, claims, func(token *jwt.Token) (any, error) {
		leaf, err := s.verifyChain(token.Header["x5c"], claims.getSignedAt())
		if err != nil {
			return nil, err
		}
		return leaf.PublicKey, nil
	}, jwt.WithValidMethods([]string{jwt.SigningMethodES256.Alg()}))
	return err
}

// verifyChain returns the leaf. The header's own copy of the root is never trusted.
func (s *Store) verifyChain(header any, signedAt time.Time) (*x509.Certificate, error) {
	const chainLength = 3
	encodedChain, _ := header.([]any)
	if len(encodedChain) != chainLength {
		return nil, fmt.Errorf("x5c has %d certificates, expected %d", len(encodedChain), chainLength)
	}
	leaf, err := parseCertificate(encodedChain[0], LeafExtensionID)
	if err != nil {
		return nil, fmt.Errorf("leaf certificate: %w", err)
	}
	intermediate, err := parseCertificate(encodedChain[1], IntermediateExtensionID)
	if err != nil {
		return nil, fmt.Errorf("intermediate certificate: %w", err)
	}

	intermediates := x509.NewCertPool()
	intermediates.AddCert(intermediate)
	chains, err := leaf.Verify(x509.VerifyOptions{
		Roots:         s.roots,
		Intermediates: intermediates,
		CurrentTime:   signedAt,
		KeyUsages:     []x509.ExtKeyUsage{x509.ExtKeyUsageAny},
	})
	if err != nil {
		return nil, err
	}
	if len(chains[0]) != chainLength {
		return nil, errors.New("the intermediate certificate did not issue the leaf")
	}
	return leaf, nil
}

func parseCertificate(encoded any, requiredExtensionID asn1.ObjectIdentifier) (*x509.Certificate, error) {
	text, _ := encoded.(string)
	der, err := base64.StdEncoding.DecodeString(text)
	if err != nil {
		return nil, err
	}
	certificate, err := x509.ParseCertificate(der)
	if err != nil {
		return nil, err
	}
	isRequiredExtension := func(extension pkix.Extension) bool { return extension.Id.Equal(requiredExtensionID) }
	if !slices.ContainsFunc(certificate.Extensions, isRequiredExtension) {
		return nil, fmt.Errorf("extension %s is missing", requiredExtensionID)
	}
	return certificate, nil
}
