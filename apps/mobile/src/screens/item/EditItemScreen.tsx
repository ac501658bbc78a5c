import FallbackScreen from '../../components/FallbackScreen';
import { useItem } from '../../items/useItem';
import type { RootScreenProps } from '../../navigation/types';
import EditItemForm from './EditItemForm';

export default function EditItemScreen({ route }: RootScreenProps<'EditItem'>) {
  const query = useItem(route.params.itemId);

  // A partial item lacks its note, which saving the form would erase.
  if (!query.data || query.isPartial) {
    return <FallbackScreen title="Edit" query={query} />;
  }
  return <EditItemForm item={query.data} />;
}
