// Real inputs from elsewhere. They are not ours to ship, so SAMPLES_DIR says where they are.
import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';

export const SAMPLES_DIR = process.env.SAMPLES_DIR;

export const samplePath = (name) => resolve(SAMPLES_DIR, name);
export const sampleText = (name) => readFileSync(samplePath(name), 'utf8');
export const sampleJson = (name) => JSON.parse(sampleText(name));
