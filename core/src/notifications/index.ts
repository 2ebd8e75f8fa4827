export * from './banners';
export * from './selection';
export * from './target';
