import Bookmark from 'lucide-react-native/icons/bookmark';
import FileArchive from 'lucide-react-native/icons/file-archive';
import Globe from 'lucide-react-native/icons/globe';
import { useAccount } from '../../api/account';
import Card from '../../components/Card';
import InfoRow from '../../components/InfoRow';
import SectionHeader from '../../components/SectionHeader';
import UsageMeter from '../../components/UsageMeter';

export default function ImportGuide() {
  const user = useAccount().data;

  return (
    <>
      <SectionHeader title="What you can import" />
      <Card isPadded={false}>
        <InfoRow
          icon={Globe}
          tint="blue"
          title="Browser bookmarks"
          subtitle="The HTML file that Chrome, Safari, Firefox or Edge exports. Folders become tags."
        />
        <InfoRow
          icon={Bookmark}
          tint="orange"
          title="Pocket, Raindrop, Instapaper"
          subtitle="Their CSV or ZIP export. Dates, tags, notes and favorites come along."
        />
        <InfoRow
          icon={FileArchive}
          tint="green"
          title="A Tuckaway export"
          subtitle="Brings back your saves, categories, likes and files."
        />
      </Card>
      {user?.plan === 'free' && (
        <UsageMeter
          count={user.usage.saveCount}
          limit={user.usage.saveLimit}
          unit="saves this month"
          footnote="Imported saves count. Those you already have don't."
        />
      )}
    </>
  );
}
