package feed

import (
	"net/netip"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestIsAddressAllowed_RefusesAddressesThatAreNotPublic(t *testing.T) {
	for _, address := range []string{
		"0.0.0.0", "127.0.0.1", "10.1.2.3", "172.16.0.1", "192.168.1.1", "169.254.1.1", "100.64.0.1", "224.0.0.1",
		"255.255.255.255", "::", "::1", "fe80::1%eth0", "fd00::1", "::ffff:10.0.0.1", "64:ff9b::a00:1", "2002:a00:1::",
	} {
		assert.False(t, isAddressAllowed(netip.MustParseAddr(address), nil), address)
	}
}

func TestIsAddressAllowed_AcceptsGlobalAddresses(t *testing.T) {
	for _, address := range []string{"203.0.113.7", "2001:db8::1"} {
		assert.True(t, isAddressAllowed(netip.MustParseAddr(address), nil), address)
	}
}

func TestIsAddressAllowed_AcceptsOnlyTheConfiguredNetworks(t *testing.T) {
	loopback := []netip.Prefix{netip.MustParsePrefix("127.0.0.0/8")}

	assert.True(t, isAddressAllowed(netip.MustParseAddr("127.0.0.1"), loopback))
	assert.False(t, isAddressAllowed(netip.MustParseAddr("203.0.113.7"), loopback))
}
