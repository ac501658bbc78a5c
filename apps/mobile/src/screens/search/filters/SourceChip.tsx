import type { SearchFacets, Source } from '@tuckaway/contract';
import BottomSheet from '../../../components/BottomSheet';
import Button from '../../../components/Button';
import { useModal } from '../../../components/useModal';
import { describeSources } from './describeSources';
import MenuChip from './MenuChip';
import SourceOptions from './SourceOptions';

interface Props {
  sources: Source[];
  counts: SearchFacets['source'] | undefined;
  onChange: (changes: { sources: Source[] }) => void;
}

export default function SourceChip({ sources, counts, onChange }: Props) {
  const sheet = useModal();
  const selection = sources.length > 0 ? describeSources(sources) : undefined;

  function toggleSource(source: Source) {
    onChange({
      sources: sources.includes(source)
        ? sources.filter(other => other !== source)
        : [...sources, source],
    });
  }

  return (
    <>
      <MenuChip
        name="Source"
        value={selection?.label}
        icon={selection?.icon}
        sheet={sheet}
      />
      <BottomSheet
        modal={sheet}
        title="Saved from"
        isPadded={false}
        headerAction={
          selection && (
            <Button
              variant="text"
              label="All sources"
              onPress={() => onChange({ sources: [] })}
            />
          )
        }
        footer={<Button label="Done" onPress={sheet.close} />}
      >
        <SourceOptions
          selectedSources={sources}
          counts={counts}
          onToggle={toggleSource}
        />
      </BottomSheet>
    </>
  );
}
