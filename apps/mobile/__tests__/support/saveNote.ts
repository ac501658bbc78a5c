import { saveItem } from '../../src/offline/saveItem';

export function saveNote(app, title, fields = {}) {
  return app.dispatch(
    saveItem({
      kind: 'note',
      savedVia: 'manual',
      title,
      body: 'Text',
      ...fields,
    }),
  );
}

export function isSaveRequest({ method, url }) {
  return method === 'POST' && url === '/v1/items';
}
