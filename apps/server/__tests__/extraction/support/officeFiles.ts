import { createZip } from '../../../../../test/fixtures/zipFiles';

export function createWordFile(bodyXml) {
  return createZip({
    'word/document.xml': `<w:document><w:body>${bodyXml}</w:body></w:document>`,
  });
}

export function createSlideXml(text) {
  return `<p:sld><p:txBody><a:p><a:r><a:t>${text}</a:t></a:r></a:p></p:txBody></p:sld>`;
}
