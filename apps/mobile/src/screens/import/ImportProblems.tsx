import type { Import } from '@tuckaway/contract';
import BottomSheet from '../../components/BottomSheet';
import Button from '../../components/Button';
import { useModal } from '../../components/useModal';
import ProblemList from './ProblemList';

/** Draws nothing for an import without problems. */
export default function ImportProblems({
  storedImport,
}: {
  storedImport: Import;
}) {
  const sheet = useModal();
  const { failures, failedCount, warnings, warningCount } = storedImport;

  if (failures.length + warnings.length === 0) return null;

  return (
    <>
      <Button
        variant="tonal"
        label="See what was left out"
        onPress={sheet.open}
      />
      <BottomSheet modal={sheet} title="What was left out">
        <ProblemList
          title="Not imported"
          problems={failures}
          totalCount={failedCount}
        />
        <ProblemList
          title="Imported with a change"
          problems={warnings}
          totalCount={warningCount}
        />
      </BottomSheet>
    </>
  );
}
