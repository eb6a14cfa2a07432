import { IncomingMessage, type OutgoingHttpHeaders, ServerResponse } from 'node:http';
import { Socket } from 'node:net';
import helmet from 'helmet';
import type { Context } from '../context.ts';

export const CONTENT_SECURITY_POLICY = {
  defaultSrc: ["'self'"],
  scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
  workerSrc: ["'self'", 'blob:'],
  styleSrc: ["'self'", "'unsafe-inline'"],
  imgSrc: ["'self'", 'data:', 'blob:'],
  mediaSrc: ["'self'", 'blob:'],
  connectSrc: ["'self'", 'data:', 'blob:'],
  objectSrc: ["'none'"],
  baseUri: ["'self'"],
  formAction: ["'self'"],
  frameAncestors: ["'none'"],
};

/** The same for every reply, so they are worked out once. */
export function securityHeaders({ providers }: Context): OutgoingHttpHeaders {
  const connectSrc = [
    ...CONTENT_SECURITY_POLICY.connectSrc,
    ...new Set(providers.flatMap(({ origins = [] }) => origins)),
  ];
  const sample = new ServerResponse(new IncomingMessage(new Socket()));
  helmet({
    contentSecurityPolicy: { useDefaults: false, directives: { ...CONTENT_SECURITY_POLICY, connectSrc } },
    // The phone app shows media from another origin.
    crossOriginResourcePolicy: { policy: 'cross-origin' },
    // These speak only to browsers that cannot run the app, or repeat the policy above.
    xDownloadOptions: false,
    xPermittedCrossDomainPolicies: false,
    xXssProtection: false,
    xFrameOptions: false,
  })(sample.req, sample, () => undefined);
  return sample.getHeaders();
}
