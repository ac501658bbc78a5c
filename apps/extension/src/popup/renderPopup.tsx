import { createRoot } from 'react-dom/client';
import type { PopupView } from '../shared/popupView';
import Popup from './Popup';

export function renderPopup(initialView: PopupView): void {
  const container = document.getElementById('root');
  if (!container) throw new Error('popup.html has no #root element.');
  createRoot(container).render(<Popup initialView={initialView} />);
}
