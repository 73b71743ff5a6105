export * from './api';
export * from './api-error';
export * from './app';
export * from './paging';
