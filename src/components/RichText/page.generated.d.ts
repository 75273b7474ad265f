/** The page as one HTML document. `npm run build:page` writes it from the folder `page`. */
export const pageHtml: string;
