import { Image } from 'expo-image';
import { memo } from 'react';
import {
  PixelRatio,
  Platform,
  ScrollView,
  StyleSheet,
  Text,
  View,
} from 'react-native';
import Markdown, {
  renderRules,
  type RenderRules,
} from 'react-native-markdown-display';
import { radii, spacing, typography, useStyles, type Palette } from '../theme';
import { markdownParser } from './markdownParser';
import TaskListItem from './TaskListItem';
import { getMaxFontScale } from './Text';
import { useOpenLink } from './useOpenLink';

const MIN_COLUMN_WIDTH = 104;

const ruleStyles = StyleSheet.create({
  // A heading is a row, in which text wraps only if it can shrink.
  text: { flexShrink: 1 },
  table: { flexGrow: 1 },
  image: { width: '100%', aspectRatio: 3 / 2 },
});

const rules: RenderRules = {
  textgroup: (node, children, parents) => {
    const isHeading = parents.some(({ type }) => type.startsWith('heading'));
    return (
      <Text
        key={node.key}
        role={isHeading ? 'heading' : undefined}
        maxFontSizeMultiplier={getMaxFontScale(isHeading ? 'heading' : 'body')}
        style={ruleStyles.text}
      >
        {children}
      </Text>
    );
  },
  list_item: (node, children, ...context) =>
    'checked' in node.attributes ? (
      <TaskListItem
        key={node.key}
        isChecked={node.attributes.checked === 'true'}
      >
        {children}
      </TaskListItem>
    ) : (
      renderRules.list_item?.(node, children, ...context)
    ),
  // The library narrows a table's columns until their words break.
  table: (node, children) => {
    const headerRow = node.children[0]?.children[0];
    const columnCount = headerRow?.children.length ?? 1;
    const width = columnCount * MIN_COLUMN_WIDTH * PixelRatio.getFontScale();
    return (
      <ScrollView
        key={node.key}
        horizontal
        contentContainerStyle={ruleStyles.table}
      >
        <View style={[ruleStyles.table, { width }]}>{children}</View>
      </ScrollView>
    );
  },
  // The library's own image rule spreads a `key` prop, which React 19 rejects.
  image: node => {
    const uri = String(node.attributes.src);
    return uri.startsWith('https://') ? (
      <Image
        key={node.key}
        source={{ uri }}
        alt={node.content}
        contentFit="contain"
        style={ruleStyles.image}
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
      markdownit={markdownParser}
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
    heading1: typography.heading,
    heading2: { ...typography.heading, fontSize: 18 },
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
