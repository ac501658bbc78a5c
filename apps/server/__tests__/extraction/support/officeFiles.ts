import { buffer } from 'node:stream/consumers';
import { ZipFile } from 'yazl';

export function createZip(parts) {
  const zipFile = new ZipFile();
  for (const [name, content] of Object.entries(parts)) {
    zipFile.addBuffer(Buffer.from(content), name);
  }
  zipFile.end();
  return buffer(zipFile.outputStream);
}

export function createWordFile(bodyXml) {
  return createZip({
    'word/document.xml': `<w:document><w:body>${bodyXml}</w:body></w:document>`,
  });
}

export function createSlideXml(text) {
  return `<p:sld><p:txBody><a:p><a:r><a:t>${text}</a:t></a:r></a:p></p:txBody></p:sld>`;
}
