import type { FastifyHelmetOptions } from "@fastify/helmet";

/** The crew page may load tiles from the tile server, and nothing else from any other host. */
export const securityHeaders = (tileUrl: string): FastifyHelmetOptions => ({
  contentSecurityPolicy: {
    // The defaults upgrade requests to https, which breaks a server on plain http.
    useDefaults: false,
    directives: {
      defaultSrc: ["'self'"],
      imgSrc: ["'self'", "data:", new URL(tileUrl).origin],
      styleSrc: ["'self'", "'unsafe-inline'"],
      fontSrc: ["'self'", "data:"],
      objectSrc: ["'none'"],
      baseUri: ["'none'"],
      formAction: ["'none'"],
      frameAncestors: ["'self'"],
    },
  },
  // OpenStreetMap requires a Referer. The origin alone keeps the room id private.
  referrerPolicy: { policy: "strict-origin" },
  // Browsers log an error for these two on plain http, and the page opens no window to guard.
  crossOriginOpenerPolicy: false,
  originAgentCluster: false,
  strictTransportSecurity: { includeSubDomains: false },
});
