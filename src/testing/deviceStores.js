import { readdirSync } from 'node:fs';

// Found in their folder, so that a new store cannot be left out.
for (const file of readdirSync('src/store')) {
    if (/^\w+\.js$/.test(file)) require(`../store/${file}`);
}

export { DEVICE_STORES } from '../store/createDeviceStore';
