export * from './databases';
export * from './standin';
export * from './processes';
export * from './applicant';
export * from './cluster';
export * from './order-load';
export * from './trading';
export * from './app-stream';
export { loadSampleArticles } from '../demo/articles';
