import { useNavigation } from '@react-navigation/native';
import type { Category } from '@tuckaway/contract';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { StyleSheet } from 'react-native';
import { useAccount } from '../api/account';
import { useCategories } from '../api/categories';
import BottomSheet from '../components/BottomSheet';
import Button from '../components/Button';
import CategoryIcon from '../components/CategoryIcon';
import OptionRow from '../components/OptionRow';
import Text from '../components/Text';
import type { ModalController } from '../components/useModal';
import { spacing } from '../theme';
import { getReplaceableCategories } from './categoryTree';

interface Props {
  modal: ModalController;
  /** The server's statement of the limit. */
  message: string;
  spaceId: string;
  parentId: string | null;
  onReplace: (category: Category) => void;
}

export default function CategoryLimitSheet({
  modal,
  message,
  spaceId,
  parentId,
  onReplace,
}: Props) {
  const navigation = useNavigation();
  const { data: categories = [] } = useCategories(spaceId);
  const isFreePlan = useAccount().data?.plan === 'free';
  const replaceableCategories = getReplaceableCategories(categories, parentId);
  const advice =
    replaceableCategories.length > 0
      ? 'You can replace an empty one.'
      : 'You can delete one to make room.';

  function openUpgrade() {
    navigation.navigate('Upgrade', {
      reason: parentId ? 'subcategoryLimit' : 'categoryLimit',
    });
  }

  return (
    <BottomSheet
      modal={modal}
      title="No room for another"
      isPadded={false}
      footer={
        isFreePlan && (
          <Button
            icon={Sparkles}
            label="Upgrade for more"
            onPress={() => modal.closeThen(openUpgrade)}
          />
        )
      }
    >
      <Text color="textMuted" style={styles.message}>
        {message} {advice}
      </Text>
      {replaceableCategories.map(category => (
        <OptionRow
          key={category.id}
          label={`Replace ${category.name}`}
          leading={<CategoryIcon icon={category.icon} size={36} />}
          onPress={() => modal.closeThen(() => onReplace(category))}
        />
      ))}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  message: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
