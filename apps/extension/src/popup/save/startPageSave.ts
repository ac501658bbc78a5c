import { sendToWorker } from '../../shared/messages';
import type { PopupView } from '../../shared/popupView';

/** Asks the service worker to save the current page, and returns the view that shows the outcome. */
export function startPageSave(): PopupView {
  const saveId = crypto.randomUUID();
  void sendToWorker({ type: 'savePage', saveId });
  return { name: 'save', saveId };
}
