import { isRefusal, truncateText } from '@tuckaway/contract';
import type { RequestError } from '../api/requestError';
import Banner from '../components/Banner';
import ConfirmDialog from '../components/ConfirmDialog';
import { useModal } from '../components/useModal';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import {
  removeOperations,
  selectOperations,
  type EditOperation,
} from './outbox';
import { retryOperation } from './outboxActions';
import { saveEditAsNote } from './saveEditAsNote';

const MAX_QUOTED_TITLE_LENGTH = 60;

interface NoticeProps {
  edit: EditOperation;
  failure: RequestError;
}

function FailedEditNotice({ edit, failure }: NoticeProps) {
  const dispatch = useAppDispatch();
  const discardDialog = useModal();
  const title = truncateText(edit.itemTitle, MAX_QUOTED_TITLE_LENGTH);
  const recoveryAction = isRefusal(failure)
    ? {
        label: 'Save as note',
        onPress: () => void dispatch(saveEditAsNote(edit)),
      }
    : { label: 'Retry', onPress: () => dispatch(retryOperation(edit)) };

  return (
    <>
      <Banner
        tone="error"
        message={`Your edit of “${title}” is only on this phone. ${failure.message}`}
        actions={[
          { label: 'Discard', onPress: discardDialog.open },
          recoveryAction,
        ]}
      />
      <ConfirmDialog
        modal={discardDialog}
        title="Discard this edit?"
        message="What you typed will be removed from this phone."
        confirmLabel="Discard edit"
        isDestructive
        onConfirm={() => dispatch(removeOperations([edit]))}
      />
    </>
  );
}

interface Props {
  /** Omitted: every item, including those that were deleted elsewhere. */
  itemId?: string;
}

/** Shows each edit that the server has not accepted, with the reason. */
export default function FailedEditNotices({ itemId }: Props) {
  const operations = useAppSelector(selectOperations);

  return operations
    .filter(operation => operation.type === 'edit')
    .filter(edit => !itemId || edit.itemId === itemId)
    .map(
      edit =>
        edit.failure && (
          <FailedEditNotice key={edit.id} edit={edit} failure={edit.failure} />
        ),
    );
}
