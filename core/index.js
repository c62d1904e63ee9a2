// The game's rules as pure functions, importable by plain Node.
export { RuleError } from './RuleError.js';
export { readLayoutLink } from './links/layoutLink.js';
export { bundledTables, overlayTables } from './tables/index.js';
