// Picture addresses come from other people's files, so they must not lead into the operator's network.
import dns from 'node:dns';
import { BlockList, isIP } from 'node:net';

const familyOf = (address) => `ipv${isIP(address)}`;

function matcherOf(subnets) {
    const list = new BlockList();
    for (const [address, bits] of subnets.map((subnet) => subnet.split('/'))) {
        list.addSubnet(address, Number(bits), familyOf(address));
    }
    return (address) => isIP(address) !== 0 && list.check(address, familyOf(address));
}

const isLoopback = matcherOf(['127.0.0.0/8', '::1/128']);
// Every public IPv6 address is in 2000::/3; the prefixes that carry an IPv4 address are not public.
const isGlobalV6 = matcherOf(['2000::/3']);
const isReserved = matcherOf([
    ...['0.0.0.0/8', '10.0.0.0/8', '100.64.0.0/10', '127.0.0.0/8', '169.254.0.0/16'],
    ...['172.16.0.0/12', '192.0.0.0/24', '192.168.0.0/16', '198.18.0.0/15', '224.0.0.0/3'],
    ...['2001::/32', '2002::/16'],
]);

export const isPublicAddress = (address) =>
    (isIP(address) === 4 || isGlobalV6(address)) && !isReserved(address);

const hostOf = (url) => url.hostname.replace(/^\[|\]$/g, '');
const notPublic = (host) => new Error(`${host} is not a public address.`);

export const namesLoopback = (url) => hostOf(url) === 'localhost' || isLoopback(hostOf(url));

/** Checks the very addresses that the socket then uses, so a name cannot change in between. */
function publicLookup(host, options, done) {
    dns.lookup(host, options, (error, found, family) => {
        if (error) return done(error);
        const addresses = options.all ? found.map(({ address }) => address) : [found];
        return addresses.every(isPublicAddress) ? done(null, found, family) : done(notPublic(host));
    });
}

/** Request options that let `url` reach public hosts only. */
export function publicOnly(url) {
    // An address in figures is never looked up.
    const host = hostOf(url);
    if (isIP(host) && !isPublicAddress(host)) throw notPublic(host);
    return { lookup: publicLookup };
}
