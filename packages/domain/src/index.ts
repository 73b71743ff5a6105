export * from './asset-class';
export * from './decimal';
export * from './refusal';
