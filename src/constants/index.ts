export * from './colors';
export * from './fontScale';
export * from './illustrations';
export * from './layout';
export * from './motion';
export * from './typography';
