import fc from 'fast-check';
import { saveItem } from '../../src/offline/saveItem';
import {
  createUser,
  faults,
  isSaveRequest,
  listServerTitles,
  renderApp,
  waitUntilOutboxEmpty,
} from '../support';

const stepArbitrary = fc.record({
  kind: fc.constantFrom('note', 'document'),
  fault: fc.constantFrom(null, 'dropReply', 'dropReply', 'dropRequest'),
  interruption: fc.constantFrom(null, 'restart', 'reconnect'),
});

/** Saves an item, applies `fault` to the next save request, then interrupts the app. */
async function runStep(app, title, { kind, fault, interruption }) {
  const saveRequested = new Promise(resolve => {
    app.network.intercept(request => {
      if (!isSaveRequest(request)) return null;
      app.network.intercept(null);
      resolve();
      return faults[fault];
    });
  });
  const content =
    kind === 'note'
      ? { body: 'The same text' }
      : {
          file: app.services.files.addFile({
            name: 'a.txt',
            mimeType: 'text/plain',
            content: title,
          }),
        };
  await app.dispatch(saveItem({ kind, savedVia: 'manual', title, ...content }));
  await saveRequested;

  if (interruption === 'restart') await app.restart();
  if (interruption === 'reconnect') {
    app.network.disconnect();
    app.network.connect();
  }
}

test('each save arrives exactly once despite dropped replies and restarts', async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 2, maxLength: 5 }),
    async steps => {
      const user = await createUser();
      const app = await renderApp({ user });
      const titles = steps.map((_step, index) => `Save ${index}`);

      for (const [index, step] of steps.entries())
        await runStep(app, titles[index], step);
      await app.restart();

      await waitUntilOutboxEmpty(app);
      expect((await listServerTitles(user)).sort()).toEqual(titles);
      expect((await user.getAccount()).usage.saveCount).toBe(titles.length);
    },
  );

  await fc.assert(property, {
    seed: 20_270_108,
    numRuns: 10,
    endOnFailure: true,
  });
});
