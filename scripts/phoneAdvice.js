// The two ways onto a phone: the web app, which needs no install, and the right Expo Go.
import qrcode from 'qrcode-terminal';

import manifest from '../package.json' with { type: 'json' };

const [SDK] = /\d+/.exec(manifest.devDependencies.expo);

const EXPO_GO_ADVICE =
    `The Expo Go in the app stores is for a newer SDK, and cannot open this app. For Expo's own code below,\n` +
    `install the one for SDK ${SDK} from https://expo.dev/go?sdkVersion=${SDK}`;

/** The addresses that the server listens on and a phone could reach, a home network's first. */
function reachableHosts(host, interfaces) {
    const isHomeLike = (address) => Number(address.startsWith('192.168.'));
    return Object.values(interfaces)
        .flat()
        .filter(({ family, internal }) => family === 'IPv4' && !internal)
        .map(({ address }) => address)
        .filter((address) => ['0.0.0.0', '::', address].includes(host))
        .sort((a, b) => isHomeLike(b) - isHomeLike(a));
}

function webAdvice({ host, port }, interfaces) {
    const [first, ...others] = reachableHosts(host, interfaces).map(
        (name) => `http://${name}:${port}`,
    );
    if (!first) return `No phone can reach this server: ${host} is on no local network.`;

    let code;
    qrcode.generate(first, { small: true }, (drawn) => (code = drawn));
    const alternatives =
        others.length > 0 ? `If that does not open, try ${others.join(' or ')}\n` : '';
    return `With nothing to install, scan this with a phone on the same network, or open ${first}\n${code}${alternatives}`;
}

/** `interfaces` is what `os.networkInterfaces()` gives. */
export const phoneAdvice = (settings, interfaces) =>
    `${webAdvice(settings, interfaces)}\n${EXPO_GO_ADVICE}\n`;
