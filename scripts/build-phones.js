// Compiles the Android and iOS bundles, which catches imports that only the web accepts.
import { exportApp } from './shell.js';

// The Hermes compiler ships no Linux build for Arm.
const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];

exportApp([
    '--platform',
    'android',
    '--platform',
    'ios',
    '--output-dir',
    'dist/phones',
    ...bytecode,
]);
