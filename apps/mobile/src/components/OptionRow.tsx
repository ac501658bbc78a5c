import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import Icon, { type Glyph } from './Icon';
import ListRow from './ListRow';

export interface OptionRowProps {
  label: string;
  onPress: () => void;
  description?: string;
  icon?: Glyph;
  leading?: ReactNode;
  /** Omitted for a command; set for a choice. */
  isSelected?: boolean;
  choiceRole?: 'radio' | 'checkbox';
  isDestructive?: boolean;
}

export default function OptionRow({
  label,
  description,
  isSelected,
  choiceRole = 'radio',
  ...rowProps
}: OptionRowProps) {
  return (
    <ListRow
      role={isSelected === undefined ? 'button' : choiceRole}
      aria-checked={isSelected}
      title={label}
      subtitle={description}
      trailing={
        isSelected ? <Icon icon={Check} size={22} color="primary" /> : null
      }
      {...rowProps}
    />
  );
}
