import { normalizeIP } from '@fastify/rate-limit';
import type { FastifyRequest } from 'fastify';

/** What limits by address count: an IPv4 address however it is written, or an IPv6 /64, which one subscriber holds. */
export function networkOf({ ip }: FastifyRequest): string {
  // A socket that has closed has no address.
  return normalizeIP(ip ?? '');
}

export function callerOf(request: FastifyRequest): string {
  return request.user?.id ?? networkOf(request);
}
