import { useNavigation } from '@react-navigation/native';
import type { Item } from '@tuckaway/contract';
import SquarePen from 'lucide-react-native/icons/square-pen';
import ActionTile from '../../components/ActionTile';

export default function EditAction({ item }: { item: Item }) {
  const navigation = useNavigation();
  return (
    <ActionTile
      icon={SquarePen}
      label="Edit"
      onPress={() => navigation.navigate('EditItem', { itemId: item.id })}
    />
  );
}
