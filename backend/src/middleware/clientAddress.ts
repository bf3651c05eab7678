import type { IncomingMessage } from 'node:http';

import ipaddr from 'ipaddr.js';
import proxyAddress from 'proxy-addr';

/**
 * Identifies the client for rate limits. Reads `X-Forwarded-For` only from `trustedProxies`.
 * An IPv6 client is identified by its /64 network, because it can use any address in it.
 */
export function getClientAddress(request: IncomingMessage, trustedProxies: string[]): string {
  const text = proxyAddress(request, trustedProxies);
  if (!ipaddr.isValid(text)) return 'unknown';
  const address = ipaddr.process(text);
  return address.kind() === 'ipv4'
    ? address.toString()
    : ipaddr.IPv6.networkAddressFromCIDR(`${address.toString()}/64`).toString();
}
