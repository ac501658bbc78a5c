import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import { useEffect } from 'react';
import { toRequestError } from '../../api/requestError';
import {
  useAcceptInviteMutation,
  usePreviewInviteQuery,
} from '../../api/spaceMembers';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import InfoRow from '../../components/InfoRow';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import type { RootScreenProps } from '../../navigation/types';
import { formatCount } from '../../utils/formatCount';
import LinkFallbackScreen from '../sharing/LinkFallbackScreen';
import { getSpaceTile } from './describeSpace';

export default function JoinSpaceScreen({
  navigation,
  route,
}: RootScreenProps<'JoinSpace'>) {
  const { token } = route.params;
  const query = usePreviewInviteQuery(token);
  const [acceptInvite, acceptance] = useAcceptInviteMutation();
  const invite = query.currentData;
  const joinedSpaceId = invite?.isMember ? invite.spaceId : acceptance.data?.id;

  useEffect(() => {
    if (joinedSpaceId) navigation.replace('Space', { spaceId: joinedSpaceId });
  }, [navigation, joinedSpaceId]);

  if (!invite || query.error)
    return (
      <LinkFallbackScreen goneTitle="Invite no longer valid" query={query} />
    );

  const footer = (
    <>
      {acceptance.error && (
        <Banner
          tone="error"
          message={toRequestError(acceptance.error).message}
        />
      )}
      <Button
        label="Join Space"
        isLoading={acceptance.isLoading}
        onPress={() => void acceptInvite(token)}
      />
    </>
  );

  return (
    <Screen header={<ScreenHeader />} footer={footer}>
      <EmptyState
        {...getSpaceTile({ id: invite.spaceId, isPersonal: false })}
        title={`Join ${invite.spaceName}`}
        message={`${invite.ownerName} invited you\n${formatCount(invite.memberCount, 'member')}`}
      />
      <Card isPadded={false}>
        <InfoRow
          icon={BookmarkPlus}
          tint="orange"
          title="Save and search together"
          subtitle="What you add counts toward your own monthly saves."
        />
        <InfoRow
          icon={Lock}
          tint="green"
          title="Your other saves stay private"
          subtitle="Members see only what you put in this Space."
        />
        <InfoRow
          icon={Mail}
          tint="blue"
          title="Members see your email address"
          subtitle="To leave later, ask the owner to remove you."
        />
      </Card>
    </Screen>
  );
}
