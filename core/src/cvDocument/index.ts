export { PDF_PAGE } from './page';
