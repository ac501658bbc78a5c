import { render } from 'preact';
import { parsePopupView } from '../shared/popupView';
import Popup from './Popup';

const container = document.getElementById('root');
if (!container) throw new Error('popup.html has no #root element.');

render(<Popup initialView={parsePopupView(location.search)} />, container);
