import { parsePopupView } from '../shared/popupView';
import { startPageSave } from './save/startPageSave';

// The save starts before React is loaded, so that the two overlap.
const initialView = parsePopupView(location.search) ?? startPageSave();
const { renderPopup } = await import('./renderPopup');
renderPopup(initialView);
