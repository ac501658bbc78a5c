import { SEARCH_COMMAND } from '../shared/commands';
import type { WorkerMessage, WorkerReply } from '../shared/messages';
import { openPopup } from '../shared/popupView';
import { storedPairing, storedQueue } from '../shared/storage';
import { clipActiveTab, clipTab } from './clips';
import { createContextMenus, handleMenuClick } from './contextMenus';
import { editNote } from './editNote';
import { updateAlarmAndBadge } from './queueStore';
import { saveAndShowClip, saveClip } from './saveClip';
import { discardEntry, sendEntry, sendQueue } from './sendQueue';

function handleMessage(message: WorkerMessage): Promise<void> {
  switch (message.type) {
    case 'savePage':
      return saveClip(message.saveId, clipActiveTab);
    case 'editNote':
      return editNote(message.edit);
    case 'retryEntry':
      return sendEntry(message.entryId);
    case 'discardEntry':
      return discardEntry(message.entryId);
  }
}

// Chrome restarts a stopped service worker only for listeners added at the top level.
chrome.runtime.onMessage.addListener(
  (
    message: WorkerMessage,
    _sender,
    sendReply: (reply: WorkerReply) => void,
  ) => {
    handleMessage(message).then(
      () => sendReply({}),
      (error: unknown) => sendReply({ errorMessage: String(error) }),
    );
    // Keeps the channel open for the asynchronous reply.
    return true;
  },
);
chrome.runtime.onInstalled.addListener(() => {
  void createContextMenus();
  void sendQueue();
});
chrome.runtime.onStartup.addListener(() => void sendQueue());
chrome.alarms.onAlarm.addListener(() => void sendQueue());
chrome.action.onClicked.addListener(
  tab => void saveAndShowClip(() => clipTab(tab)),
);
chrome.contextMenus.onClicked.addListener(
  (click, tab) => void handleMenuClick(click, tab),
);
chrome.commands.onCommand.addListener(command => {
  if (command === SEARCH_COMMAND) void openPopup({ name: 'search' });
});
storedPairing.subscribe(() => void sendQueue());
storedQueue.subscribe(() => void updateAlarmAndBadge());
