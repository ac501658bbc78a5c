import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { StyleSheet, View } from 'react-native';
import { useSpaces } from '../../../api/spaces';
import CategoryOptions from '../../../categories/CategoryOptions';
import BottomSheet from '../../../components/BottomSheet';
import IconTile from '../../../components/IconTile';
import OptionRow from '../../../components/OptionRow';
import SectionHeader from '../../../components/SectionHeader';
import { categoryTiles } from '../../../components/tileAppearances';
import { useModal } from '../../../components/useModal';
import { selectCategories } from '../../../store/accountCache';
import { useAppSelector } from '../../../store/hooks';
import { spacing } from '../../../theme';
import MenuChip from './MenuChip';

interface Props {
  /** Limits the choices to one Space. */
  spaceId: string | undefined;
  categoryId: string | undefined;
  onChange: (changes: { categoryId: string | undefined }) => void;
}

export default function CategoryChip({ spaceId, categoryId, onChange }: Props) {
  const sheet = useModal();
  const spaces = (useSpaces().data ?? []).filter(
    ({ id }) => !spaceId || id === spaceId,
  );
  const category = useAppSelector(state =>
    selectCategories(state).find(({ id }) => id === categoryId),
  );

  function selectCategory(id: string | undefined) {
    onChange({ categoryId: id });
    sheet.close();
  }

  return (
    <>
      <MenuChip
        name="Category"
        value={category?.name}
        icon={category && categoryTiles[category.icon].icon}
        sheet={sheet}
      />
      <BottomSheet modal={sheet} title="Sorted into" isPadded={false}>
        <OptionRow
          label="All categories"
          leading={<IconTile icon={LayoutGrid} size={36} />}
          isSelected={categoryId === undefined}
          onPress={() => selectCategory(undefined)}
        />
        {spaces.map(space => (
          <View key={space.id}>
            {spaces.length > 1 && (
              <View style={styles.spaceName}>
                <SectionHeader title={space.name} />
              </View>
            )}
            <CategoryOptions
              spaceId={space.id}
              isSelected={({ id }) => id === categoryId}
              onSelect={({ id }) => selectCategory(id)}
            />
          </View>
        ))}
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  spaceName: { paddingHorizontal: spacing.md },
});
