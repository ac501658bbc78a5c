import { StackActions, useNavigation } from '@react-navigation/native';
import ItemRow from '../../components/ItemRow';
import SectionHeader from '../../components/SectionHeader';
import { useSimilarItems } from '../../items/useSimilarItems';

export default function SimilarItems({ itemId }: { itemId: string }) {
  const navigation = useNavigation();
  const { data: items = [] } = useSimilarItems(itemId);
  if (items.length === 0) return null;

  return (
    <>
      <SectionHeader title="Similar saves" />
      {items.map(item => (
        <ItemRow
          key={item.id}
          item={item}
          onPress={({ id }) =>
            navigation.dispatch(StackActions.push('Item', { itemId: id }))
          }
        />
      ))}
    </>
  );
}
