import type { TargetedKeyboardEvent } from 'preact';

const OFFSET_BY_KEY: Record<string, number> = { ArrowDown: 1, ArrowUp: -1 };

/** Lets the Up and Down keys move the focus among the descendants that match `selector`. */
export function moveFocus(
  event: TargetedKeyboardEvent<HTMLElement>,
  selector: string,
): void {
  const offset = OFFSET_BY_KEY[event.key];
  if (!offset || event.isComposing) return;

  const elements = [
    ...event.currentTarget.querySelectorAll<HTMLElement>(selector),
  ];
  const index = elements.findIndex(element => element === event.target);
  if (index === -1) return;

  event.preventDefault();
  elements[index + offset]?.focus();
}
