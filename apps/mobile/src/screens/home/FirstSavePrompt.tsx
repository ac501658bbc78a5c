import { useNavigation } from '@react-navigation/native';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import { spacing } from '../../theme';

interface Props {
  /** Shown below the prompt. */
  children: ReactNode;
}

export default function FirstSavePrompt({ children }: Props) {
  const navigation = useNavigation();
  return (
    <View style={styles.container}>
      <Card isPadded={false}>
        <EmptyState
          icon={BookmarkCheck}
          title="Save your first thing"
          message="Tap Add, share from any app, or forward it in a chat. Tuckaway sorts it for you."
          action={{
            label: 'Save from chat',
            onPress: () => navigation.navigate('SaveFromChat'),
          }}
        />
      </Card>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
});
