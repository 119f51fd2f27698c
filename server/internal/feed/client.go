package feed

import (
	"fmt"
	"net"
	"net/http"
	"net/netip"
	"slices"
	"syscall"
	"time"
)

const fetchTimeout = 20 * time.Second

// reservedNetworks are not public, or embed an IPv4 address, although netip classes them as global unicast.
var reservedNetworks = []netip.Prefix{
	netip.MustParsePrefix("0.0.0.0/8"),
	netip.MustParsePrefix("100.64.0.0/10"),
	netip.MustParsePrefix("192.0.0.0/24"),
	netip.MustParsePrefix("198.18.0.0/15"),
	netip.MustParsePrefix("240.0.0.0/4"),
	netip.MustParsePrefix("::/96"),
	netip.MustParsePrefix("64:ff9b::/32"),
	netip.MustParsePrefix("2001::/32"),
	netip.MustParsePrefix("2002::/16"),
	netip.MustParsePrefix("fec0::/10"),
}

// newHTTPClient checks each address as it is dialed, which is after DNS resolution and on every redirect.
func newHTTPClient(allowedNetworks []netip.Prefix) *http.Client {
	dialer := &net.Dialer{Control: func(_, address string, _ syscall.RawConn) error {
		endpoint, err := netip.ParseAddrPort(address)
		if err == nil && !isAddressAllowed(endpoint.Addr(), allowedNetworks) {
			return fmt.Errorf("address %s is not in a network that feeds may use", endpoint.Addr())
		}
		return err
	}}
	return &http.Client{
		Timeout:   fetchTimeout,
		Transport: &http.Transport{DialContext: dialer.DialContext, ForceAttemptHTTP2: true, DisableKeepAlives: true},
	}
}

// isAddressAllowed reports whether address is in allowedNetworks or, if that is empty, public.
func isAddressAllowed(address netip.Addr, allowedNetworks []netip.Prefix) bool {
	address = address.Unmap().WithZone("")
	containsAddress := func(network netip.Prefix) bool { return network.Contains(address) }
	if len(allowedNetworks) > 0 {
		return slices.ContainsFunc(allowedNetworks, containsAddress)
	}
	return address.IsGlobalUnicast() && !address.IsPrivate() && !slices.ContainsFunc(reservedNetworks, containsAddress)
}
