import type { FastifyHelmetOptions } from '@fastify/helmet';

/** A custom-scheme URI has no origin, so its scheme is the source expression. */
function getCspSource(uri: string): string {
  const { origin, protocol } = new URL(uri);
  return origin === 'null' ? protocol : origin;
}

export function createHelmetOptions(redirectUris: string[]): FastifyHelmetOptions {
  return {
    contentSecurityPolicy: {
      // The defaults include upgrade-insecure-requests, which breaks pages served over HTTP.
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        baseUri: ["'none'"],
        frameAncestors: ["'none'"],
        // Browsers apply form-action to the redirect that follows a submission.
        formAction: ["'self'", ...redirectUris.map(getCspSource)],
      },
    },
    // An OAuth popup returns its result through window.opener, which this policy sets to null.
    crossOriginOpenerPolicy: false,
  };
}
