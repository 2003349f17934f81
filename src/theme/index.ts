export * from './categories';
export * from './colors';
export * from './dimensions';
export * from './motion';
export * from './typography';
export * from './useTheme';
