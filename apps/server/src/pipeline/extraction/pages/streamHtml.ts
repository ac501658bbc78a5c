import { Parser } from 'htmlparser2';

// The parser's time for each tag grows with the number of open elements.
const MAX_DEPTH = 5000;

interface HtmlHandler {
  onOpenTag(
    name: string,
    attributes: Record<string, string>,
    depth: number,
  ): void;
  onText(text: string): void;
  onCloseTag(name: string, depth: number): void;
}

/** Calls `handler` in document order, and stops where the nesting passes `MAX_DEPTH`. */
export function streamHtml(html: string, handler: HtmlHandler): void {
  let depth = 0;
  const parser = new Parser({
    onopentag(name, attributes) {
      depth++;
      handler.onOpenTag(name, attributes, depth);
      if (depth > MAX_DEPTH) parser.pause();
    },
    ontext: text => handler.onText(text),
    onclosetag(name) {
      handler.onCloseTag(name, depth);
      depth--;
    },
  });
  parser.end(html);
}
