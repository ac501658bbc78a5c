import type { SpaceMember } from '@tuckaway/contract';
import { toQueryResult } from '../../api/queryResult';
import { useListInvitesQuery, useMembers } from '../../api/spaceMembers';
import { useSpace } from '../../api/spaces';
import CardList from '../../components/CardList';
import FallbackScreen from '../../components/FallbackScreen';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import ScreenIntroduction from '../../components/ScreenIntroduction';
import SectionHeader from '../../components/SectionHeader';
import Skeleton from '../../components/Skeleton';
import type { RootScreenProps } from '../../navigation/types';
import ConnectionBanner from '../../offline/ConnectionBanner';
import { buildSection } from '../../utils/buildSection';
import InviteSection from './InviteSection';
import MemberRow from './MemberRow';

const TITLE = 'Members';

function buildRows(members: SpaceMember[]) {
  const owners = members.filter(({ role }) => role === 'owner');
  const editors = members.filter(({ role }) => role === 'editor');
  return [
    ...buildSection('Owner', owners),
    ...buildSection('Editors', editors),
  ];
}

export default function MembersScreen({
  route,
}: RootScreenProps<'SpaceMembers'>) {
  const { spaceId } = route.params;
  const spaceQuery = useSpace(spaceId);
  const members = useMembers(spaceId);
  const space = spaceQuery.data;
  const isOwner = space?.role === 'owner';
  const invitesQuery = useListInvitesQuery(spaceId, { skip: !isOwner });
  const invites = toQueryResult(
    invitesQuery,
    invitesQuery.currentData?.invites,
  );

  if (!space) return <FallbackScreen title={TITLE} query={spaceQuery} />;
  if (!members.data) return <FallbackScreen title={TITLE} query={members} />;

  return (
    <Screen isScrollable={false} header={<ScreenHeader title={TITLE} />}>
      <CardList
        data={buildRows(members.data)}
        keyExtractor={row => (typeof row === 'string' ? row : row.userId)}
        getItemType={row => typeof row}
        renderItem={({ item: row }) =>
          typeof row === 'string' ? (
            <SectionHeader title={row} />
          ) : (
            <MemberRow
              key={row.userId}
              member={row}
              canRemove={isOwner && row.role === 'editor'}
            />
          )
        }
        header={
          <>
            <ConnectionBanner error={members.error ?? invites.error} />
            {invitesQuery.isLoading && <Skeleton rowCount={1} />}
            {invites.data && (
              <InviteSection space={space} invites={invites.data} />
            )}
            {!isOwner && (
              <ScreenIntroduction>
                As an editor, you can add saves and change your own. To leave
                this Space, ask the owner to remove you.
              </ScreenIntroduction>
            )}
          </>
        }
        onRefresh={() => Promise.all([members.refetch(), invites.refetch()])}
      />
    </Screen>
  );
}
