export type PopupView = { name: 'search' } | { name: 'save'; saveId: string };

const POPUP_PATH = 'popup.html';

/** Opens the popup on `view`, without saving the current page. */
export async function openPopup(view: PopupView): Promise<void> {
  await chrome.action.setPopup({
    popup: `${POPUP_PATH}?${new URLSearchParams(view).toString()}`,
  });
  try {
    await chrome.action.openPopup();
  } finally {
    await chrome.action.setPopup({ popup: POPUP_PATH });
  }
}

/** Returns the view given to `openPopup`, or `undefined` after the toolbar button. */
export function parsePopupView(queryString: string): PopupView | undefined {
  const { name, saveId } = Object.fromEntries(new URLSearchParams(queryString));
  if (name === 'save' && saveId) return { name, saveId };
  return name === 'search' ? { name } : undefined;
}
