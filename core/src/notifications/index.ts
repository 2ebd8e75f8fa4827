export * from './banners';
export * from './target';
