import type { Snippet } from '@tuckaway/contract';
import { Fragment } from 'react';
import { StyleSheet, Text } from 'react-native';
import { useStyles, type Palette } from '../../theme';

interface Props {
  snippet: Snippet;
}

/** Goes inside a text component, whose font it inherits. */
export default function HighlightedText({
  snippet: { text, highlights },
}: Props) {
  const styles = useStyles(createStyles);

  return (
    <>
      {highlights.map(({ start, end }, index) => (
        <Fragment key={start}>
          {text.slice(highlights[index - 1]?.end ?? 0, start)}
          <Text testID="highlight" style={styles.highlight}>
            {text.slice(start, end)}
          </Text>
        </Fragment>
      ))}
      {text.slice(highlights.at(-1)?.end ?? 0)}
    </>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    highlight: {
      fontWeight: '600',
      color: colors.onPrimaryContainer,
      backgroundColor: colors.primaryContainer,
    },
  });
