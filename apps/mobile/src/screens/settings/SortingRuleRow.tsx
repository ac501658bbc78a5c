import { describeRoutingRule, type RoutingRule } from '@tuckaway/contract';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useDeleteRoutingRuleMutation } from '../../api/routing';
import CategoryIcon from '../../components/CategoryIcon';
import ConfirmDialog from '../../components/ConfirmDialog';
import HeaderCard from '../../components/HeaderCard';
import IconButton from '../../components/IconButton';
import Text from '../../components/Text';
import { useModal } from '../../components/useModal';
import { useReportOutcome } from '../../components/useReportOutcome';
import { formatCount } from '../../utils/formatCount';

export default function SortingRuleRow({ rule }: { rule: RoutingRule }) {
  const dialog = useModal();
  const [deleteRule, { isLoading }] = useDeleteRoutingRuleMutation();
  const reportOutcome = useReportOutcome();
  const description = describeRoutingRule(rule);
  const origin =
    rule.moveCount > 0 ? formatCount(rule.moveCount, 'move') : 'a suggestion';

  return (
    <HeaderCard
      leading={<CategoryIcon icon={rule.toCategoryIcon} />}
      title={rule.toCategoryName}
      subtitle={`${rule.spaceName} · From ${origin}`}
      action={
        <IconButton
          icon={Trash2}
          size={20}
          color="textMuted"
          label={`Remove: ${description}`}
          isLoading={isLoading}
          onPress={dialog.open}
        />
      }
    >
      <Text>{description}.</Text>
      <ConfirmDialog
        modal={dialog}
        title="Remove this rule?"
        message={`${description}. Without the rule, they are sorted like any other save.`}
        confirmLabel="Remove rule"
        isDestructive
        onConfirm={() => reportOutcome(deleteRule(rule.id), 'Rule removed')}
      />
    </HeaderCard>
  );
}
