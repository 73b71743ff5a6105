export * from './analytics';
export * from './bank';
export * from './platform';
export * from './sms';
