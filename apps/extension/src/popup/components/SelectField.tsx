import { ChevronDown, type LucideIcon } from 'lucide-react';
import { useId } from 'react';

interface Props {
  label: string;
  icon: LucideIcon;
  options: { id: string; name: string }[];
  selectedId: string | null;
  /** Shown while `options` lacks `selectedId`. */
  placeholder: string;
  onSelect: (id: string) => void;
}

export default function SelectField({
  label,
  icon: Icon,
  options,
  selectedId,
  placeholder,
  onSelect,
}: Props) {
  const selectId = useId();
  const selectedOption = options.find(({ id }) => id === selectedId);

  return (
    <div className="field">
      <label htmlFor={selectId}>{label}</label>
      <div className="select">
        <Icon size={18} />
        <select
          id={selectId}
          value={selectedOption?.id ?? ''}
          onChange={event => onSelect(event.target.value)}
        >
          {!selectedOption && (
            <option value="" disabled>
              {placeholder}
            </option>
          )}
          {options.map(({ id, name }) => (
            <option key={id} value={id}>
              {name}
            </option>
          ))}
        </select>
        <ChevronDown size={16} />
      </div>
    </div>
  );
}
