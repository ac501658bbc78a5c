export { faults } from './createFakeNetwork';
export { createUser, serverApi } from './createUser';
export { renderApp } from './renderApp';
export { readEmailCode, signInByEmail, submitEmailAddress } from './signIn';
export {
  listServerTitles,
  pressButton,
  waitForServerTitles,
  waitUntilRemoved,
  waitUntilOutboxEmpty,
  waitUntilStored,
} from './queries';
export { isSaveRequest, saveNote } from './saveNote';
