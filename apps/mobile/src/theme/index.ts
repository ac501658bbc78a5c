export * from './hooks';
export type { ColorName, Palette, Tint } from './palette';
export * from './tokens';
