import ChevronDown from 'lucide-react-native/icons/chevron-down';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useSpaces } from '../api/spaces';
import Chip from '../components/Chip';
import IconTile from '../components/IconTile';
import OptionSheet from '../components/OptionSheet';
import { useModal } from '../components/useModal';
import {
  describeAudience,
  getSpaceTile,
} from '../screens/spaces/describeSpace';

interface Props {
  /** `undefined` is the Personal Space. */
  spaceId: string | undefined;
  onChange: (spaceId: string) => void;
  style?: StyleProp<ViewStyle>;
}

export default function SpacePicker({ spaceId, onChange, style }: Props) {
  const sheet = useModal();
  const { data: spaces } = useSpaces();

  if (!spaces) return null;

  const selectedSpace = spaces.find(space =>
    spaceId ? space.id === spaceId : space.isPersonal,
  );
  const label = selectedSpace?.name ?? 'Choose';

  return (
    <View style={[styles.picker, style]}>
      <Chip
        icon={selectedSpace?.isPersonal ? User : Users}
        label={label}
        accessibilityLabel={`Space: ${label}`}
        trailingIcon={ChevronDown}
        onPress={sheet.open}
      />
      <OptionSheet
        modal={sheet}
        title="Save to"
        options={spaces.map(space => ({
          id: space.id,
          label: space.name,
          description: describeAudience(space),
          leading: <IconTile {...getSpaceTile(space)} />,
          isSelected: space === selectedSpace,
          onPress: () => onChange(space.id),
        }))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { maxWidth: '50%' },
});
