// Finds the programs that some suites need.
import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync } from 'node:fs';
import { delimiter, dirname, join } from 'node:path';

const DEBIAN_POSTGRES = '/usr/lib/postgresql';
const MAC_CHROME = '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome';

export const findOnPath = (name) =>
    process.env.PATH.split(delimiter)
        .map((folder) => join(folder, name))
        .find(existsSync);

export const findChromium = () =>
    process.env.CHROMIUM ??
    ['chromium', 'chromium-browser', 'google-chrome'].map(findOnPath).find(Boolean) ??
    [MAC_CHROME].find(existsSync);

/** The folder of PostgreSQL's server programs, which Debian keeps off the PATH. */
export function findPostgres() {
    const versions = existsSync(DEBIAN_POSTGRES) ? readdirSync(DEBIAN_POSTGRES) : [];
    const initdb =
        versions.map((version) => join(DEBIAN_POSTGRES, version, 'bin/initdb')).find(existsSync) ??
        findOnPath('initdb');
    return initdb && dirname(initdb);
}

const APERTIUM_MODES = 'eng-spa spa-eng fr-es es-fr pt-es es-pt ita-spa spa-ita'.split(' ');

/** Whether every direction that the suite translates in is there. Italian needs cg3 as well. */
export function hasApertiumPairs() {
    if (!findOnPath('apertium') || !findOnPath('cg-proc')) return false;
    const installed = execFileSync('apertium', ['-l'], { encoding: 'utf8' }).split(/\s+/);
    return APERTIUM_MODES.every((mode) => installed.includes(mode));
}
