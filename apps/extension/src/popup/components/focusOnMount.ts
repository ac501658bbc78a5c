/** A `ref` callback. The `autofocus` attribute works only once in a document. */
export function focusOnMount(element: HTMLElement | null): void {
  element?.focus();
}
