export type PopupView = { name: 'search' } | { name: 'save'; saveId: string };

const POPUP_PATH = 'popup.html';

export function buildPopupPath(view: PopupView): string {
  return `${POPUP_PATH}?${new URLSearchParams(view).toString()}`;
}

export function parsePopupView(queryString: string): PopupView {
  const { name, saveId } = Object.fromEntries(new URLSearchParams(queryString));
  return name === 'save' && saveId ? { name, saveId } : { name: 'search' };
}

/** Opens the popup on `view`, without saving the current page. */
export async function openPopup(view: PopupView): Promise<void> {
  await chrome.action.setPopup({ popup: buildPopupPath(view) });
  try {
    await chrome.action.openPopup();
  } finally {
    await chrome.action.setPopup({ popup: POPUP_PATH });
  }
}
