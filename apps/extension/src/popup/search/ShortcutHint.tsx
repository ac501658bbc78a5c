import { useQuery } from '@tanstack/preact-query';
import { SEARCH_COMMAND } from '../../shared/commands';

/** The user can change or remove the shortcut, so it is read from Chrome. */
export default function ShortcutHint() {
  const { data: commands } = useQuery({
    queryKey: ['commands'],
    queryFn: () => chrome.commands.getAll(),
  });
  const shortcut = commands?.find(
    ({ name }) => name === SEARCH_COMMAND,
  )?.shortcut;
  if (!shortcut) return null;

  return <kbd title="Opens search without saving the page">{shortcut}</kbd>;
}
