export * from './account.ts';
export * from './batch.ts';
export * from './errors.ts';
export * from './openApi.ts';
export * from './programs.ts';
export * from './route.ts';
export * from './routes.ts';
export * from './sync.ts';
