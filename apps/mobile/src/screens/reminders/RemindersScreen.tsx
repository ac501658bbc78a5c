import Bell from 'lucide-react-native/icons/bell';
import CardList from '../../components/CardList';
import EmptyState from '../../components/EmptyState';
import QueryFallback from '../../components/QueryFallback';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import SectionHeader from '../../components/SectionHeader';
import type { RootScreenProps } from '../../navigation/types';
import ConnectionBanner from '../../offline/ConnectionBanner';
import NotificationNotice from '../../reminders/notifications/NotificationNotice';
import EditReminderSheet from '../../reminders/sheet/EditReminderSheet';
import { useReminderEditor } from '../../reminders/sheet/useReminderEditor';
import { useReminderList } from '../../reminders/useReminderList';
import { buildSection } from '../../utils/buildSection';
import ReminderRow from './ReminderRow';
import { useLinkedReminder } from './useLinkedReminder';

export default function RemindersScreen({
  navigation,
  route,
}: RootScreenProps<'Reminders'>) {
  const upcoming = useReminderList('upcoming');
  const past = useReminderList('past');
  const editor = useReminderEditor();
  useLinkedReminder(route.params?.reminderId, editor.editReminder);

  const lastList = upcoming.hasNextPage ? upcoming : past;
  const unloadedList = [upcoming, past].find(list => !list.data);
  const rows = [
    ...buildSection('Upcoming', upcoming.data),
    ...buildSection('Past', upcoming.hasNextPage ? [] : past.data),
  ];

  return (
    <Screen isScrollable={false} header={<ScreenHeader title="Reminders" />}>
      <CardList
        data={rows}
        keyExtractor={row => (typeof row === 'string' ? row : row.id)}
        getItemType={row => typeof row}
        renderItem={({ item: row }) =>
          typeof row === 'string' ? (
            <SectionHeader title={row} />
          ) : (
            <ReminderRow reminder={row} onEdit={editor.editReminder} />
          )
        }
        header={
          rows.length > 0 && (
            <>
              <ConnectionBanner error={upcoming.error ?? past.error} />
              <NotificationNotice reminders={upcoming.data ?? []} />
            </>
          )
        }
        empty={
          unloadedList ? (
            <QueryFallback query={unloadedList} />
          ) : (
            <EmptyState
              icon={Bell}
              title="No reminders yet"
              message="Open a save and tap Remind to get it back when you need it."
              action={{
                label: 'See recent saves',
                onPress: () => navigation.popTo('Tabs', { screen: 'Home' }),
              }}
            />
          )
        }
        onRefresh={() => Promise.all([upcoming.refetch(), past.refetch()])}
        onEndReached={lastList.fetchNextPage}
        isLoadingMore={lastList.isFetchingNextPage}
      />
      <EditReminderSheet editor={editor} />
    </Screen>
  );
}
