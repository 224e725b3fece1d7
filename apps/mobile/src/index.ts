export { App } from './App';
export type * from './services';
