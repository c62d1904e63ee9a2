import ipaddr from 'ipaddr.js';

/** Who is asking, for limits: an IPv4 address, or an IPv6 /64, since one household holds a whole one. */
export function networkOf({ ip }) {
    // A trusted proxy passes on whatever it was told.
    if (!ipaddr.isValid(ip)) return 'unknown';
    const address = ipaddr.process(ip);
    if (address.kind() === 'ipv4') return address.toString();
    return `${address.parts
        .slice(0, 4)
        .map((part) => part.toString(16))
        .join(':')}::/64`;
}
