import Layers from 'lucide-react-native/icons/layers';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import { useSpaces } from '../../../api/spaces';
import OptionSheet from '../../../components/OptionSheet';
import { useModal } from '../../../components/useModal';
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
            icon: Layers,
            isSelected: spaceId === undefined,
            onPress: () => onChange({ spaceId: undefined }),
          },
          ...spaces.map(({ id, name, isPersonal }) => ({
            id,
            label: name,
            icon: isPersonal ? User : Users,
            isSelected: id === spaceId,
            onPress: () => onChange({ spaceId: id }),
          })),
        ]}
      />
    </>
  );
}
