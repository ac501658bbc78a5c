import BottomSheet from '../../../components/BottomSheet';
import OptionSheet from '../../../components/OptionSheet';
import { useModal } from '../../../components/useModal';
import {
  DATE_PRESETS,
  formatDateFilter,
  getDayRange,
  type DateFilter,
  type DayRange,
} from './dateFilter';
import DayRangeForm from './DayRangeForm';
import MenuChip from './MenuChip';

interface Props {
  date: DateFilter | undefined;
  onChange: (changes: { date: DateFilter | undefined }) => void;
}

export default function DateChip({ date, onChange }: Props) {
  const presetSheet = useModal();
  const customSheet = useModal();
  const label = date && formatDateFilter(date);
  const isCustom = typeof date === 'object';

  function applyCustomRange(range: DayRange) {
    onChange({ date: range });
    customSheet.close();
  }

  return (
    <>
      <MenuChip name="Date range" value={label} sheet={presetSheet} />
      <OptionSheet
        modal={presetSheet}
        title="Date saved"
        options={[
          {
            label: 'Any time',
            isSelected: date === undefined,
            onPress: () => onChange({ date: undefined }),
          },
          ...DATE_PRESETS.map(preset => ({
            label: preset,
            isSelected: date === preset,
            onPress: () => onChange({ date: preset }),
          })),
          {
            label: 'Custom range',
            description: isCustom ? label : undefined,
            isSelected: isCustom,
            onPress: customSheet.open,
          },
        ]}
      />
      <BottomSheet modal={customSheet} title="Custom range">
        <DayRangeForm
          initialRange={getDayRange(date ?? 'Past 7 days')}
          onSubmit={applyCustomRange}
        />
      </BottomSheet>
    </>
  );
}
