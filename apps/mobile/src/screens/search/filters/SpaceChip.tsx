import Layers from 'lucide-react-native/icons/layers';
import { useSpaces } from '../../../api/spaces';
import IconTile from '../../../components/IconTile';
import OptionSheet from '../../../components/OptionSheet';
import { useModal } from '../../../components/useModal';
import { getSpaceTile } from '../../spaces/describeSpace';
import MenuChip from './MenuChip';

interface Props {
  spaceId: string | undefined;
  onChange: (changes: { spaceId: string | undefined }) => void;
}

export default function SpaceChip({ spaceId, onChange }: Props) {
  const sheet = useModal();
  const spaces = useSpaces().data ?? [];

  return (
    <>
      <MenuChip
        name="Space"
        value={spaces.find(({ id }) => id === spaceId)?.name}
        sheet={sheet}
      />
      <OptionSheet
        modal={sheet}
        title="Search in"
        options={[
          {
            label: 'All Spaces',
            leading: <IconTile icon={Layers} />,
            isSelected: spaceId === undefined,
            onPress: () => onChange({ spaceId: undefined }),
          },
          ...spaces.map(({ id, name, isPersonal }) => ({
            id,
            label: name,
            leading: <IconTile {...getSpaceTile({ id, isPersonal })} />,
            isSelected: id === spaceId,
            onPress: () => onChange({ spaceId: id }),
          })),
        ]}
      />
    </>
  );
}
