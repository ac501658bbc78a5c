import { useAccount } from '../../api/account';
import { useCategories } from '../../api/categories';
import CategoryGrid from '../../categories/CategoryGrid';
import ItemList from '../../components/ItemList';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import SectionHeader from '../../components/SectionHeader';
import { useItemList } from '../../items/useItemList';
import AddButton from '../add/AddButton';
import FirstSavePrompt from './FirstSavePrompt';
import UsageCard from './UsageCard';

export default function HomeScreen() {
  const account = useAccount();
  const categories = useCategories(account.data?.personalSpaceId);
  const items = useItemList();
  const hasItems = Boolean(items.data?.length);
  const categoryGrid = account.data && categories.data && (
    <CategoryGrid
      spaceId={account.data.personalSpaceId}
      categories={categories.data}
    />
  );

  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader variant="tab" title="Tuckaway" />}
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
            {account.data && <UsageCard usage={account.data.usage} />}
            {hasItems && categoryGrid}
            {hasItems && <SectionHeader title="Recent" />}
          </>
        }
        empty={<FirstSavePrompt>{categoryGrid}</FirstSavePrompt>}
      />
      <AddButton />
    </Screen>
  );
}
