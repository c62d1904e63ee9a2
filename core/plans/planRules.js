import { readRecord } from '../records/readRecord.js';
import { PLANS } from './planKind.js';

export const checkPlan = (plan) => readRecord(PLANS, { tool: 'upgrade', ...plan });
