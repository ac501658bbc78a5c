export { readOfficeText } from './documents/readOfficeText';
export { readPdfText } from './documents/readPdfText';
export { readPlainText } from './documents/readPlainText';
export { renderPdfPage } from './documents/renderPdfPage';
export { convertHeicToJpeg } from './images/convertHeicToJpeg';
