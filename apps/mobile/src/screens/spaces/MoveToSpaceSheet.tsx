import type { ItemSummary, Space } from '@tuckaway/contract';
import { useMoveItemToSpaceMutation } from '../../api/spaces';
import IconTile from '../../components/IconTile';
import OptionSheet from '../../components/OptionSheet';
import type { ModalController } from '../../components/useModal';
import { useReportOutcome } from '../../components/useReportOutcome';
import { describeAudience, getSpaceTile } from './describeSpace';

interface Props {
  modal: ModalController;
  item: ItemSummary;
  spaces: Space[];
}

export default function MoveToSpaceSheet({ modal, item, spaces }: Props) {
  const [moveItemToSpace] = useMoveItemToSpaceMutation();
  const reportOutcome = useReportOutcome();

  return (
    <OptionSheet
      modal={modal}
      title="Move to"
      options={spaces.map(space => ({
        id: space.id,
        label: space.name,
        description: `${describeAudience(space)} will see it`,
        leading: <IconTile {...getSpaceTile(space)} />,
        onPress: () =>
          reportOutcome(
            moveItemToSpace({ itemId: item.id, spaceId: space.id }),
            `Moved to ${space.name}`,
          ),
      }))}
    />
  );
}
