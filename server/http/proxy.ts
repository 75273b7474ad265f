import { BlockList, isIPv6 } from 'node:net';

const NEARBY = new BlockList();
for (const network of [
  ...['127.0.0.0/8', '10.0.0.0/8', '172.16.0.0/12', '192.168.0.0/16', '169.254.0.0/16'],
  ...['::1/128', 'fc00::/7', 'fe80::/10'],
]) {
  const [address = '', length] = network.split('/');
  NEARBY.addSubnet(address, Number(length), isIPv6(address) ? 'ipv6' : 'ipv4');
}

/** What lies before the nearest proxy's own entry in X-Forwarded-For is the client's to make up. */
export const isNearestProxy = (address: string | undefined, hop: number): boolean =>
  hop === 0 && address !== undefined && NEARBY.check(address, isIPv6(address) ? 'ipv6' : 'ipv4');
