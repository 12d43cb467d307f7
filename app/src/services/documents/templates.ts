// The templates, their fonts' widths and the QR encoder stay out of the first download, so this file is reached only
// through the import() in loadTemplates.ts. With a second way in, the bundler would move what both share into that download.

export { quotationPages } from './quotation/pages';
export { tagPages } from './tags/tagPages';
