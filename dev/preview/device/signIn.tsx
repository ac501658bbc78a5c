import { useEffect, useRef } from 'react';
import type {
  SignIn,
  SignInWebViewProps,
} from '../../../apps/mobile/src/device/signIn';

/** The fake providers' consent page posts the redirect to the app as a message. */
function subscribeToRedirect(
  frame: HTMLIFrameElement | null,
  listener: (url: string) => void,
): () => void {
  function handleMessage(event: MessageEvent<string>) {
    if (event.source === frame?.contentWindow) listener(event.data);
  }
  window.addEventListener('message', handleMessage);
  return () => window.removeEventListener('message', handleMessage);
}

function BrowserWebView({ url, shouldLoadUrl }: SignInWebViewProps) {
  const frameRef = useRef<HTMLIFrameElement>(null);

  useEffect(
    () => subscribeToRedirect(frameRef.current, shouldLoadUrl),
    [shouldLoadUrl],
  );

  return (
    <iframe
      ref={frameRef}
      title="Web view"
      src={url}
      style={{ flex: 1, border: 0 }}
    />
  );
}

/** A click outside the dialog, or Escape, closes the sheet. */
function openAuthSheet(url: string): Promise<string | null> {
  const frame = document.createElement('iframe');
  frame.title = 'Authentication sheet';
  frame.src = url;
  frame.style.cssText = 'display: block; width: 100vw; height: 85vh; border: 0';

  const dialog = document.createElement('dialog');
  dialog.style.cssText =
    'max-width: none; margin-bottom: 0; padding: 0; border: 0; border-radius: 28px 28px 0 0';
  dialog.onclick = () => dialog.close();
  dialog.append(frame);
  document.body.append(dialog);
  dialog.showModal();

  const unsubscribe = subscribeToRedirect(frame, redirectUrl =>
    dialog.close(redirectUrl),
  );
  return new Promise(resolve => {
    dialog.onclose = () => {
      unsubscribe();
      dialog.remove();
      resolve(dialog.returnValue || null);
    };
  });
}

export const signIn: SignIn = {
  requestAppleCredential: null,
  openAuthSheet,
  WebView: BrowserWebView,
};
