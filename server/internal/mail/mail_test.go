package mail

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestSMTPURLChoosesPortAndTLSPolicy(t *testing.T) {
	testCases := map[string]struct{ expectedAddress, expectedPolicy string }{
		"smtp://user:password@mail.storypole.test": {"mail.storypole.test:587", "TLSMandatory"},
		"smtp://mail.storypole.test:2525":          {"mail.storypole.test:2525", "TLSMandatory"},
		"smtps://mail.storypole.test":              {"mail.storypole.test:465", "TLSMandatory"},
		"smtp://localhost:1025":                    {"localhost:1025", "NoTLS"},
	}
	for smtpURL, testCase := range testCases {
		sender, err := NewSender(smtpURL, "no-reply@storypole.test")

		require.NoError(t, err)
		assert.Equal(t, testCase.expectedAddress, sender.client.ServerAddr())
		assert.Equal(t, testCase.expectedPolicy, sender.client.TLSPolicy())
	}
}

func TestInvalidSMTPURLIsReportedWithoutItsPassword(t *testing.T) {
	_, err := NewSender("smtp://user:secret@host:port", "no-reply@storypole.test")

	require.ErrorContains(t, err, "SMTP_URL")
	assert.NotContains(t, err.Error(), "secret")
}
