export * from './databases';
export * from './standin';
export * from './processes';
export * from './applicant';
