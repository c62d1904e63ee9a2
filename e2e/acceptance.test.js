// The specification's twelve acceptance checks, by name. Each file in acceptance/ declares its own.
import { sharedBrowser } from './support/browser.js';
import { modulesIn } from './support/modules.js';

const areas = await modulesIn(new URL('./acceptance/', import.meta.url));
const openApp = await sharedBrowser();

for (const [, declareChecks] of areas) declareChecks(openApp);
