import { MarkdownIt } from 'react-native-markdown-display';

const TASK_MARKER = /^\[([ xX])\](?:\s+|$)/;

export const markdownParser = new MarkdownIt({ linkify: true });

// Moves a list item's `[ ]` or `[x]` from its text to its `checked` attribute.
// The published task list plugins emit HTML, which React Native cannot render.
markdownParser.core.ruler.before('inline', 'task_list', ({ tokens }) => {
  tokens.forEach((token, index) => {
    if (token.type !== 'list_item_open') return;
    const [block, text] = tokens.slice(index + 1, index + 3);
    if (block?.type !== 'paragraph_open' || !text) return;
    const marker = TASK_MARKER.exec(text.content);
    if (!marker) return;

    token.attrSet('checked', String(marker[1] !== ' '));
    text.content = text.content.slice(marker[0].length);
  });
});
