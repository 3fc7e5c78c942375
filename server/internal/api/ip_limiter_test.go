package api

import (
	"net/netip"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestGetClientIP(t *testing.T) {
	trustedProxies := []netip.Prefix{netip.MustParsePrefix("10.0.0.0/8")}
	tests := []struct{ name, peerIP, forwardedFor, expected string }{
		{"ignores the header of an untrusted peer", "192.0.2.1", "192.0.2.2", "192.0.2.1"},
		{"reads the header of a trusted proxy", "::ffff:10.0.0.1", "192.0.2.2", "192.0.2.2"},
		{"ignores hops that the client added", "10.0.0.1", "192.0.2.3, 192.0.2.2", "192.0.2.2"},
		{"skips a second trusted proxy", "10.0.0.1", "192.0.2.2, 10.0.0.2", "192.0.2.2"},
		{"uses the proxy without a header", "10.0.0.1", "", "10.0.0.1"},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			actual := getClientIP(netip.MustParseAddr(test.peerIP), test.forwardedFor, trustedProxies)

			assert.Equal(t, test.expected, actual.String())
		})
	}
}

func TestGetLimiterKeyGroupsIPv6Subscriber(t *testing.T) {
	assert.Equal(t, "2001:db8:1:2::/64", getLimiterKey(netip.MustParseAddr("2001:db8:1:2:3:4:5:6")))
}
