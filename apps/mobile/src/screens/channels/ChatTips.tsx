import Forward from 'lucide-react-native/icons/forward';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Search from 'lucide-react-native/icons/search';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import SectionHeader from '../../components/SectionHeader';

export default function ChatTips() {
  return (
    <>
      <SectionHeader title="In the chat" />
      <Card isPadded={false}>
        <ListRow
          accessible
          icon={Forward}
          title="Forward it"
          subtitle="Links, screenshots, photos and documents"
        />
        <ListRow
          accessible
          icon={NotebookPen}
          title="Write it down"
          subtitle="A plain message becomes a note"
        />
        <ListRow
          accessible
          icon={Search}
          title="Find it again"
          subtitle="Send “/find pasta” for the best matches"
        />
      </Card>
    </>
  );
}
