import { MAX_TEXT_LENGTH } from '@tuckaway/contract';

/** Bounds the time for which a clip blocks the tab. */
const MAX_NODE_COUNT = 200_000;

const FORM_FIELD_SELECTOR =
  'input, textarea, select, output, [role=textbox], [role=searchbox], [role=combobox], [role=spinbutton]';
const NON_TEXT_SELECTOR =
  'script, style, noscript, iframe, object, svg, canvas, img, video, audio';

function isFormField(element: Element): boolean {
  return (
    element.matches(FORM_FIELD_SELECTOR) ||
    (element instanceof HTMLElement && element.isContentEditable)
  );
}

function getRenderedChildren(element: Element): Iterable<Node> {
  return element instanceof HTMLSlotElement
    ? element.assignedNodes({ flatten: true })
    : (element.shadowRoot ?? element).childNodes;
}

/**
 * Copies the displayed text and structure of `root`, open shadow trees included,
 * to an inert document. Form fields and editable regions are never entered.
 */
export function copyVisibleContent(root: Element): Document {
  const copy = document.implementation.createHTMLDocument(document.title);
  let nodeCount = 0;
  let textLength = 0;

  function copyElement(element: Element, parent: Element): void {
    if (isFormField(element) || element.matches(NON_TEXT_SELECTOR)) return;
    const { display, visibility, whiteSpaceCollapse } =
      getComputedStyle(element);
    if (display === 'none') return;

    const elementCopy = parent.appendChild(copy.importNode(element));
    if (display !== 'inline') parent.append(' ');

    for (const child of getRenderedChildren(element)) {
      if (++nodeCount > MAX_NODE_COUNT || textLength > MAX_TEXT_LENGTH) return;
      if (child instanceof Element) {
        copyElement(child, elementCopy);
      } else if (child instanceof Text && visibility === 'visible') {
        const text =
          whiteSpaceCollapse === 'collapse'
            ? child.data.replace(/\s+/g, ' ')
            : child.data;
        textLength += text.length;
        elementCopy.append(text);
      }
    }
  }

  copyElement(root, copy.body);
  return copy;
}
