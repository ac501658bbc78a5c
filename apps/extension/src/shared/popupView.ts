export type PopupView = { name: 'search' } | { name: 'save'; saveId: string };

export function parsePopupView(queryString: string): PopupView {
  const { name, saveId } = Object.fromEntries(new URLSearchParams(queryString));
  return name === 'save' && saveId ? { name, saveId } : { name: 'search' };
}

export async function openPopup(view: PopupView): Promise<void> {
  await chrome.action.setPopup({
    popup: `popup.html?${new URLSearchParams(view).toString()}`,
  });
  try {
    await chrome.action.openPopup();
  } finally {
    // Chrome fires `action.onClicked` only while no popup is set.
    await chrome.action.setPopup({ popup: '' });
  }
}
