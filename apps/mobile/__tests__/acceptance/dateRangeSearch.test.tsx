import { screen } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';
import { format } from 'date-fns/format';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import {
  enterQuery,
  openSearch,
  pressSearchControl,
  waitForResults,
} from '../search/searchScreen';
import { createUser } from '../support';

test('acceptance check 6: Date-range search', async () => {
  const user = await createUser();
  const thisMonday = startOfISOWeek(new Date());
  const lastMonday = addDays(thisMonday, -7);
  const lastSunday = addMinutes(thisMonday, -1);
  const savedAtByTitle = {
    'Tent poles': addMinutes(lastMonday, -1),
    'Boiler service': lastMonday,
    'Lemon pasta': lastSunday,
    'Kayak rental': thisMonday,
  };
  for (const [title, savedAt] of Object.entries(savedAtByTitle)) {
    await user.createItem({ title, savedAt: savedAt.toISOString() });
  }
  await openSearch(user);

  enterQuery('last week');
  await waitForResults(['Boiler service', 'Lemon pasta']);

  await pressSearchControl(
    `Remove ${format(lastMonday, 'd MMM')} – ${format(lastSunday, 'd MMM')} filter`,
  );
  expect(await screen.findByLabelText('Date range')).toBeOnTheScreen();
});
