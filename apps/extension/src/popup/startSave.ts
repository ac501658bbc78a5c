import { buildPopupPath } from '../shared/popupView';
import { startPageSave } from './save/startPageSave';

// A separate entry point, so that the save runs while the React bundle loads.
// Only the toolbar button and its shortcut open the popup without a view.
if (!location.search) {
  history.replaceState(null, '', buildPopupPath(startPageSave()));
}
