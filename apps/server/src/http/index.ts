export * from './api';
export * from './api-error';
export * from './app';
export * from './paging';
export * from './limits';
export * from './metrics';
export * from './pages';
