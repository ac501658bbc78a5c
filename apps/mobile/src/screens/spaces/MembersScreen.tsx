import { useMembers } from '../../api/spaceMembers';
import { useSpace } from '../../api/spaces';
import Banner from '../../components/Banner';
import Card from '../../components/Card';
import FallbackScreen from '../../components/FallbackScreen';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import SectionHeader from '../../components/SectionHeader';
import type { RootScreenProps } from '../../navigation/types';
import ConnectionBanner from '../../offline/ConnectionBanner';
import InviteSection from './InviteSection';
import MemberRow from './MemberRow';

const TITLE = 'Members';

export default function MembersScreen({
  route,
}: RootScreenProps<'SpaceMembers'>) {
  const spaceQuery = useSpace(route.params.spaceId);
  const membersQuery = useMembers(route.params.spaceId);
  const space = spaceQuery.data;
  const members = membersQuery.data;

  if (!space) return <FallbackScreen title={TITLE} query={spaceQuery} />;
  if (!members) return <FallbackScreen title={TITLE} query={membersQuery} />;

  const isOwner = space.role === 'owner';

  return (
    <Screen header={<ScreenHeader title={TITLE} />}>
      <ConnectionBanner error={spaceQuery.error} />
      {isOwner && <InviteSection space={space} />}
      <SectionHeader title={`In ${space.name}`} />
      <Card isPadded={false}>
        {members.map(member => (
          <MemberRow
            key={member.userId}
            member={member}
            canRemove={isOwner && member.role === 'editor'}
          />
        ))}
      </Card>
      {!isOwner && (
        <Banner message="As an editor, you can add saves and change your own. To leave this Space, ask the owner to remove you." />
      )}
    </Screen>
  );
}
