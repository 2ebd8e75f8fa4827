export { PDF_PAGE } from './page';
export { getCvFileName, renderCvHtml } from './render';
export { CV_TEMPLATES, type CvTemplate } from './templates';
