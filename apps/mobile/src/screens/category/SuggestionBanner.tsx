import Sparkles from 'lucide-react-native/icons/sparkles';
import {
  useAcceptSuggestionMutation,
  useDismissSuggestionMutation,
  useListSuggestionsQuery,
} from '../../api/routing';
import Banner from '../../components/Banner';
import { useReportOutcome } from '../../components/useReportOutcome';
import { formatCount } from '../../utils/formatCount';

export default function SuggestionBanner({
  categoryId,
}: {
  categoryId: string;
}) {
  const suggestion =
    useListSuggestionsQuery(categoryId).currentData?.suggestions[0];
  const [acceptSuggestion, acceptance] = useAcceptSuggestionMutation();
  const [dismissSuggestion, dismissal] = useDismissSuggestionMutation();
  const reportOutcome = useReportOutcome();
  if (!suggestion) return null;

  const { id, proposedName, itemCount } = suggestion;
  const isAnswered = [acceptance, dismissal].some(
    ({ originalArgs, isError }) => originalArgs === id && !isError,
  );
  if (isAnswered) return null;

  return (
    <Banner
      icon={Sparkles}
      message={`Create sub-category '${proposedName}' from ${formatCount(itemCount, 'item')}?`}
      actions={[
        {
          label: 'Dismiss',
          onPress: () =>
            reportOutcome(
              dismissSuggestion(id),
              `${proposedName} won't be suggested again`,
            ),
        },
        {
          label: 'Accept',
          onPress: () =>
            reportOutcome(acceptSuggestion(id), `${proposedName} created`),
        },
      ]}
    />
  );
}
