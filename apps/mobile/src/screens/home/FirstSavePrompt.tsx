import { useNavigation } from '@react-navigation/native';
import FileUp from 'lucide-react-native/icons/file-up';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { StyleSheet, View } from 'react-native';
import Card from '../../components/Card';
import IconTile from '../../components/IconTile';
import ListRow from '../../components/ListRow';
import Text from '../../components/Text';
import { spacing, useStyles, type Palette } from '../../theme';

export default function FirstSavePrompt() {
  const navigation = useNavigation();
  const styles = useStyles(createStyles);

  return (
    <Card isPadded={false}>
      <View style={styles.prompt}>
        <Text role="heading" variant="title" color="onPrimaryContainer">
          Save your first thing
        </Text>
        <Text color="onPrimaryContainer">
          Tap Add, or share from any app. Tuckaway sorts it for you.
        </Text>
      </View>
      <View style={styles.rows}>
        <ListRow
          leading={<IconTile icon={MessageCircle} tint="green" />}
          title="Save from chat"
          subtitle="WhatsApp and Telegram"
          onPress={() => navigation.navigate('SaveFromChat')}
        />
        <ListRow
          leading={<IconTile icon={FileUp} tint="blue" />}
          title="Bring your bookmarks"
          subtitle="From a browser or an app"
          onPress={() => navigation.navigate('Import')}
        />
      </View>
    </Card>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    prompt: {
      gap: spacing.xs,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.xl,
      backgroundColor: colors.primaryContainer,
    },
    rows: { paddingVertical: spacing.xs },
  });
