package httpapi

import (
	"context"
	"net"
	"net/netip"

	"github.com/labstack/echo/v4"
)

type clientIPKey struct{}

// newIPExtractor uses X-Forwarded-For only on connections from trustedProxies.
func newIPExtractor(trustedProxies []netip.Prefix) echo.IPExtractor {
	options := []echo.TrustOption{echo.TrustLoopback(false), echo.TrustLinkLocal(false), echo.TrustPrivateNet(false)}
	for _, prefix := range trustedProxies {
		mask := net.CIDRMask(prefix.Bits(), prefix.Addr().BitLen())
		options = append(options, echo.TrustIPRange(&net.IPNet{IP: prefix.Masked().Addr().AsSlice(), Mask: mask}))
	}
	return echo.ExtractIPFromXFFHeader(options...)
}

// storeClientIP passes the client address to the strict handlers, which receive no echo.Context.
func storeClientIP(next echo.HandlerFunc) echo.HandlerFunc {
	return func(c echo.Context) error {
		request := c.Request()
		c.SetRequest(request.WithContext(context.WithValue(request.Context(), clientIPKey{}, c.RealIP())))
		return next(c)
	}
}

func getClientIP(ctx context.Context) string {
	address, _ := ctx.Value(clientIPKey{}).(string)
	return address
}
