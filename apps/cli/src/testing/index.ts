export * from './databases';
export * from './standin';
