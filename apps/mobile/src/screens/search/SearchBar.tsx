import { MAX_QUERY_LENGTH } from '@tuckaway/contract';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useRef } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import Icon from '../../components/Icon';
import IconButton from '../../components/IconButton';
import {
  radii,
  spacing,
  typography,
  useColors,
  useStyles,
  type Palette,
} from '../../theme';

interface Props {
  text: string;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
}

export default function SearchBar({ text, onChangeText, onSubmit }: Props) {
  const colors = useColors();
  const styles = useStyles(createStyles);
  const inputRef = useRef<TextInput>(null);

  function clearText() {
    onChangeText('');
    inputRef.current?.focus();
  }

  return (
    <View style={styles.bar}>
      <Icon icon={Search} size={22} />
      <TextInput
        ref={inputRef}
        role="searchbox"
        aria-label="Search your saves"
        placeholder="Describe what you saved"
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.primary}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_QUERY_LENGTH}
        value={text}
        onChangeText={onChangeText}
        onSubmitEditing={onSubmit}
        style={styles.input}
      />
      {text !== '' && (
        <IconButton
          icon={X}
          size={20}
          label="Clear search"
          onPress={clearText}
        />
      )}
    </View>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      alignItems: 'center',
      marginHorizontal: spacing.lg,
      marginVertical: spacing.sm,
      paddingLeft: spacing.lg,
      paddingRight: spacing.xs,
      borderRadius: radii.full,
      backgroundColor: colors.surfaceVariant,
    },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: 56,
      paddingLeft: spacing.md,
      outlineStyle: 'solid',
      outlineWidth: 0,
      fontSize: typography.body.fontSize,
      color: colors.text,
    },
  });
