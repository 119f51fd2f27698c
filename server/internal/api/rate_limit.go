package api

import (
	"context"
	"net/netip"
)

// ipv6SubscriberBits is the prefix length of one subscriber, who can use every address under it.
const ipv6SubscriberBits = 64

// limitRate counts one action of subject, and returns a rate limit error past hourlyLimit.
func (s *server) limitRate(ctx context.Context, action, subject string, hourlyLimit int) error {
	return s.Store.CountRequest(ctx, s.signer.ComputeDigest("rate limit", action, subject), hourlyLimit)
}

func (s *server) limitRateByUser(ctx context.Context, action string, hourlyLimit int) error {
	return s.limitRate(ctx, action, getUser(ctx).ID.String(), hourlyLimit)
}

func (s *server) limitRateByAddress(ctx context.Context, action string, hourlyLimit int) error {
	subject := getGinContext(ctx).ClientIP()
	if address, err := netip.ParseAddr(subject); err == nil && address.Unmap().Is6() {
		subject = netip.PrefixFrom(address, ipv6SubscriberBits).Masked().String()
	}
	return s.limitRate(ctx, action, subject, hourlyLimit)
}

func (s *server) limitSyncWrites(ctx context.Context) error {
	return s.limitRateByUser(ctx, "sync write", s.Settings.RateLimits.SyncWrites)
}
