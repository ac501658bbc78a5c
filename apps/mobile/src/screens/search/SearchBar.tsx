import { MAX_QUERY_LENGTH } from '@tuckaway/contract';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Icon from '../../components/Icon';
import IconButton from '../../components/IconButton';
import TextInput, { type TextInputHandle } from '../../components/TextInput';
import { radii, spacing, useStyles, type Palette } from '../../theme';

interface Props {
  text: string;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
}

export default function SearchBar({ text, onChangeText, onSubmit }: Props) {
  const styles = useStyles(createStyles);
  const inputRef = useRef<TextInputHandle>(null);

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
    input: { flex: 1, minHeight: 56, paddingLeft: spacing.md },
  });
