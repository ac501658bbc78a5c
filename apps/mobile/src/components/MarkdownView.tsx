import { Image } from 'expo-image';
import { memo } from 'react';
import { Platform, StyleSheet } from 'react-native';
import Markdown, {
  MarkdownIt,
  type RenderRules,
} from 'react-native-markdown-display';
import { radii, spacing, typography, useStyles, type Palette } from '../theme';
import { useOpenLink } from './useOpenLink';

const parser = new MarkdownIt({ linkify: true });

const IMAGE_STYLE = { width: '100%', aspectRatio: 3 / 2 } as const;

// The library's own image rule spreads a `key` prop, which React 19 rejects.
const rules: RenderRules = {
  image: node => {
    const uri = String(node.attributes.src);
    return uri.startsWith('https://') ? (
      <Image
        key={node.key}
        source={{ uri }}
        alt={node.content}
        contentFit="contain"
        style={IMAGE_STYLE}
      />
    ) : null;
  },
};

interface Props {
  markdown: string;
}

function MarkdownView({ markdown }: Props) {
  const styles = useStyles(createStyles);
  const openLink = useOpenLink();

  // Returning false stops the library from passing the URL to `Linking`.
  function handleLinkPress(url: string) {
    openLink(url);
    return false;
  }

  return (
    <Markdown
      markdownit={parser}
      rules={rules}
      style={styles}
      onLinkPress={handleLinkPress}
    >
      {markdown}
    </Markdown>
  );
}

export default memo(MarkdownView);

function createStyles(colors: Palette) {
  const code = {
    borderWidth: 0,
    backgroundColor: colors.surfaceVariant,
    fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }),
    fontSize: typography.secondary.fontSize,
  };
  const codeBlock = { ...code, padding: spacing.md, borderRadius: radii.tag };

  return StyleSheet.create({
    body: { ...typography.body, gap: spacing.md, color: colors.text },
    paragraph: { marginTop: 0, marginBottom: 0 },
    heading1: typography.title,
    heading2: typography.heading,
    heading3: typography.bodyStrong,
    heading4: typography.bodyStrong,
    heading5: typography.label,
    heading6: typography.label,
    link: { color: colors.primary },
    blocklink: { borderBottomWidth: 0 },
    blockquote: {
      marginLeft: 0,
      paddingHorizontal: spacing.md,
      borderColor: colors.primary,
      backgroundColor: 'transparent',
    },
    bullet_list: { gap: spacing.xs },
    ordered_list: { gap: spacing.xs },
    code_inline: { ...code, padding: 0 },
    code_block: codeBlock,
    fence: codeBlock,
    hr: { backgroundColor: colors.outline },
    table: { borderWidth: 0 },
    th: typography.bodyStrong,
    tr: { borderColor: colors.surfaceVariant },
  });
}
