import type { Item } from '@tuckaway/contract';
import { useState } from 'react';
import FallbackScreen from '../../components/FallbackScreen';
import { useItem } from '../../items/useItem';
import type { RootScreenProps } from '../../navigation/types';
import EditItemForm from './EditItemForm';

export default function EditItemScreen({ route }: RootScreenProps<'EditItem'>) {
  const query = useItem(route.params.itemId);
  // In state, so that the form stays open if the item is deleted elsewhere.
  const [item, setItem] = useState<Item>();

  // A partial item lacks its note, which saving the form would erase.
  if (!item && query.data && !query.isPartial) setItem(query.data);

  if (!item) return <FallbackScreen title="Edit" query={query} />;
  return <EditItemForm item={item} />;
}
