import { ChevronDown } from 'lucide-preact';
import type { ComponentChildren } from 'preact';
import { useId } from 'preact/hooks';

interface Props {
  label: string;
  icon: ComponentChildren;
  options: { id: string; name: string }[];
  selectedId: string | null;
  /** Shown while `options` lacks `selectedId`. */
  placeholder: string;
  onSelect: (id: string) => void;
}

export default function SelectField({
  label,
  icon,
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
        {icon}
        <select
          id={selectId}
          value={selectedOption?.id ?? ''}
          onChange={event => onSelect(event.currentTarget.value)}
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
