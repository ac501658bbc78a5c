export { readOfficeText } from './documents/readOfficeText';
export { readPdfText } from './documents/readPdfText';
export { readPlainText } from './documents/readPlainText';
export { renderPdfPage } from './documents/renderPdfPage';
export { convertHeicToJpeg, convertImageToJpeg } from './images/convertToJpeg';
