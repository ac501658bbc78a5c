import { isRefusal, PLAN_LIMITS, type RequestError } from '@tuckaway/contract';
import { CircleAlert, CloudOff, Gauge } from 'lucide-preact';
import type { ComponentProps } from 'preact';
import type { ClipPreview } from '../../shared/storage';
import Notice from '../components/Notice';
import { useEntryActions } from '../queue/useEntryActions';
import ItemHeading from './ItemHeading';

interface Props {
  saveId: string;
  preview: ClipPreview;
  error: RequestError;
}

function describeFailure(error: RequestError): ComponentProps<typeof Notice> {
  if (error.code === 'save_limit_reached') {
    return {
      icon: Gauge,
      tint: 'yellow',
      title: 'Monthly limit reached',
      message: `You've used this month's ${PLAN_LIMITS.free.savesPerMonth} free saves. Upgrade to Pro on your phone, then try again. This one waits here until you do.`,
    };
  }
  if (isRefusal(error)) {
    return {
      icon: CircleAlert,
      tint: 'red',
      title: 'Not saved',
      message: error.message,
    };
  }
  return {
    icon: CloudOff,
    tint: 'yellow',
    title: 'Queued',
    message:
      "Tuckaway can't be reached right now. This is kept in your browser and will be sent when you're back online.",
  };
}

export default function UnsentSave({ saveId, preview, error }: Props) {
  const { isRetrying, retryEntry, discardEntry } = useEntryActions(saveId);

  return (
    <>
      <Notice {...describeFailure(error)} />
      <div className="card">
        <ItemHeading item={preview} />
        <div className="columns">
          <button className="button outlined" onClick={discardEntry}>
            Discard
          </button>
          <button className="button filled" onClick={retryEntry}>
            {isRetrying ? 'Sending…' : 'Try again'}
          </button>
        </div>
      </div>
    </>
  );
}
