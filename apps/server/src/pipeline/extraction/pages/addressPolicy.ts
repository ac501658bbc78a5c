import ipaddr from 'ipaddr.js';

export interface AddressPolicy {
  allowLoopback: boolean;
}

/** Returns whether the server may connect to the IP `address` on a user's behalf. */
export function isAllowedAddress(
  address: string,
  { allowLoopback }: AddressPolicy,
): boolean {
  const range = ipaddr.process(address).range();
  return range === 'unicast' || (allowLoopback && range === 'loopback');
}
