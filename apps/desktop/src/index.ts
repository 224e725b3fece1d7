export { collect } from './collect/collector';
export type { CollectEvent, CollectOptions, CollectOutcome } from './collect/options';
export { markProjectFolder, type ProjectFolder } from './folder/layout';
export { verifyFolder } from './verify/verify-folder';
