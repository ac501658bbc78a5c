import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import { useAccount } from '../../api/account';
import { useCategories } from '../../api/categories';
import CategoryGrid from '../../categories/CategoryGrid';
import IconButton from '../../components/IconButton';
import ItemList from '../../components/ItemList';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import SectionHeader from '../../components/SectionHeader';
import { useItemList } from '../../items/useItemList';
import FailedEditNotices from '../../offline/FailedEditNotices';
import AddButton from '../add/AddButton';
import FirstSavePrompt from './FirstSavePrompt';
import UsageCard from './UsageCard';

export default function HomeScreen() {
  const navigation = useNavigation();
  const account = useAccount();
  const categories = useCategories(account.data?.personalSpaceId);
  const items = useItemList();
  const hasItems = Boolean(items.data?.length);

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          variant="tab"
          title="Tuckaway"
          actions={
            <IconButton
              icon={Bell}
              label="Reminders"
              onPress={() => navigation.navigate('Reminders')}
            />
          }
        />
      }
    >
      <ItemList
        query={items}
        onRefresh={() =>
          Promise.all([
            account.refetch(),
            categories.refetch(),
            items.refetch(),
          ])
        }
        header={
          <>
            <FailedEditNotices />
            {account.data && <UsageCard usage={account.data.usage} />}
            {!hasItems && <FirstSavePrompt />}
            {account.data && categories.data && (
              <CategoryGrid
                spaceId={account.data.personalSpaceId}
                categories={categories.data}
              />
            )}
            {hasItems && <SectionHeader title="Recent" />}
          </>
        }
      />
      <AddButton />
    </Screen>
  );
}
