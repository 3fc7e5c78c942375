package api

import (
	"net/netip"
	"slices"
	"strings"
	"time"

	"github.com/gofiber/fiber/v2"
	"github.com/gofiber/fiber/v2/middleware/limiter"
)

// ipv6SubscriberBits is the prefix length that one subscriber usually controls.
const ipv6SubscriberBits = 64

// newIPLimiter counts in the memory of this instance, so it does not depend on Redis.
func newIPLimiter(hourlyLimit int, trustedProxies []netip.Prefix) fiber.Handler {
	return limiter.New(limiter.Config{
		Max:        hourlyLimit,
		Expiration: time.Hour,
		KeyGenerator: func(c *fiber.Ctx) string {
			peerIP, _ := netip.AddrFromSlice(c.Context().RemoteIP())
			forwardedFor := strings.Join(c.GetReqHeaders()[fiber.HeaderXForwardedFor], ",")
			return getLimiterKey(getClientIP(peerIP, forwardedFor, trustedProxies))
		},
		LimitReached: func(*fiber.Ctx) error { return errIPRateLimited },
	})
}

// getClientIP returns the nearest hop that is not a trusted proxy.
// Fiber's c.IP() returns the farthest hop, which the client can forge.
func getClientIP(peerIP netip.Addr, forwardedFor string, trustedProxies []netip.Prefix) netip.Addr {
	clientIP := peerIP.Unmap()
	for _, hop := range slices.Backward(strings.Split(forwardedFor, ",")) {
		isTrusted := slices.ContainsFunc(trustedProxies, func(proxy netip.Prefix) bool { return proxy.Contains(clientIP) })
		hopIP, err := netip.ParseAddr(strings.TrimSpace(hop))
		if !isTrusted || err != nil {
			break
		}
		clientIP = hopIP.Unmap()
	}
	return clientIP
}

func getLimiterKey(clientIP netip.Addr) string {
	if clientIP.Is6() {
		return netip.PrefixFrom(clientIP, ipv6SubscriberBits).Masked().String()
	}
	return clientIP.String()
}
