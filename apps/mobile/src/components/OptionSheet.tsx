import BottomSheet from './BottomSheet';
import OptionRow, { type OptionRowProps } from './OptionRow';
import type { ModalController } from './useModal';

interface SheetOption extends OptionRowProps {
  /** Required when labels are not unique. */
  id?: string;
}

interface Props {
  modal: ModalController;
  title: string;
  /** `false` entries are skipped. An option's `onPress` runs after the sheet has closed. */
  options: (SheetOption | false)[];
}

export default function OptionSheet({ modal, title, options }: Props) {
  return (
    <BottomSheet modal={modal} title={title} isPadded={false}>
      {options
        .filter(option => option !== false)
        .map(({ id, onPress, ...rowProps }) => (
          <OptionRow
            key={id ?? rowProps.label}
            onPress={() => modal.closeThen(onPress)}
            {...rowProps}
          />
        ))}
    </BottomSheet>
  );
}
