import { clipImage, clipLink, clipSelection } from './clips';
import { saveAndShowClip } from './saveClip';

const MENU_ITEMS = [
  { context: 'link', title: 'Save link to Tuckaway', createClip: clipLink },
  { context: 'image', title: 'Save image to Tuckaway', createClip: clipImage },
  {
    context: 'selection',
    title: 'Save selected text to Tuckaway',
    createClip: clipSelection,
  },
] as const;

export async function createContextMenus(): Promise<void> {
  await chrome.contextMenus.removeAll();
  for (const { context, title } of MENU_ITEMS) {
    chrome.contextMenus.create({ id: context, title, contexts: [context] });
  }
}

export async function handleMenuClick(
  click: chrome.contextMenus.OnClickData,
  tab?: chrome.tabs.Tab,
): Promise<void> {
  const menuItem = MENU_ITEMS.find(
    ({ context }) => context === click.menuItemId,
  );
  if (menuItem) await saveAndShowClip(() => menuItem.createClip(click, tab));
}
