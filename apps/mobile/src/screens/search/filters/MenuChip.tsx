import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Chip from '../../../components/Chip';
import type { Glyph } from '../../../components/Icon';
import type { ModalController } from '../../../components/useModal';

interface Props {
  name: string;
  /** The current choice, which replaces `name` on the chip. */
  value: string | undefined;
  icon?: Glyph;
  sheet: ModalController;
}

export default function MenuChip({ name, value, icon, sheet }: Props) {
  return (
    <Chip
      label={value ?? name}
      accessibilityLabel={value === undefined ? name : `${name}: ${value}`}
      icon={icon}
      trailingIcon={ChevronDown}
      isSelected={value !== undefined}
      onPress={sheet.open}
    />
  );
}
