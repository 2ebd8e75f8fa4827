/** The A4 page of a printed CV, in points. */
export const PDF_PAGE = { width: 595, height: 842, margin: 44 };
