import { StackActions, useNavigation } from '@react-navigation/native';
import Card from '../../components/Card';
import IconTile from '../../components/IconTile';
import ListRow from '../../components/ListRow';
import { itemKindTiles } from '../../components/tileAppearances';
import { useStoredDraft } from '../../drafts/useStoredDraft';

const SCREEN_NAMES = { link: 'AddLink', note: 'AddNote' } as const;

interface Props {
  kind: keyof typeof SCREEN_NAMES;
}

/** Opens the stored draft of `kind`, if any, while the quota makes the Add sheet unavailable. */
export default function DraftCard({ kind }: Props) {
  const navigation = useNavigation();
  const { initialDraft } = useStoredDraft(kind);
  if (!initialDraft) return null;

  // Returns to an editor that is still open, and otherwise replaces this screen with one.
  const openEditor = () =>
    navigation.dispatch(
      StackActions.popTo(SCREEN_NAMES[kind], {}, { merge: true }),
    );

  return (
    <Card isPadded={false}>
      <ListRow
        leading={<IconTile {...itemKindTiles[kind]} />}
        title={`Your unsaved ${kind}`}
        subtitle="Kept as a draft"
        onPress={openEditor}
      />
    </Card>
  );
}
