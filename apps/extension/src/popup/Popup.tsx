import { BookmarkPlus, Search } from 'lucide-preact';
import { useState } from 'preact/hooks';
import type { PopupView } from '../shared/popupView';
import { storedLatestSave, storedPairing } from '../shared/storage';
import AccountFooter from './pairing/AccountFooter';
import PairingView from './pairing/PairingView';
import QueueList from './queue/QueueList';
import SaveView from './save/SaveView';
import { startPageSave } from './save/startPageSave';
import SearchView from './search/SearchView';
import SessionProvider from './SessionProvider';
import { useStoredValue } from './useStoredValue';

interface Props {
  initialView: PopupView;
}

export default function Popup({ initialView }: Props) {
  const pairing = useStoredValue(storedPairing);
  const latestSave = useStoredValue(storedLatestSave);
  const [view, setView] = useState(initialView);
  const openSearch = () => setView({ name: 'search' });

  if (!pairing || latestSave === undefined) return null;
  if (pairing.status !== 'paired') {
    return (
      <PairingView
        isRevoked={pairing.status === 'revoked'}
        onPaired={openSearch}
      />
    );
  }

  return (
    <SessionProvider session={pairing.session}>
      <header className="header">
        <img src="icon-128.png" alt="" width={28} height={28} />
        <h1>Tuckaway</h1>
        {view.name === 'save' ? (
          <button className="button tonal" onClick={openSearch}>
            <Search size={18} /> Search
          </button>
        ) : (
          <button
            className="button tonal"
            onClick={() => setView(startPageSave())}
          >
            <BookmarkPlus size={18} /> Save this page
          </button>
        )}
      </header>
      {view.name === 'save' ? (
        <main className="content">
          <SaveView
            saveId={view.saveId}
            state={
              latestSave?.saveId === view.saveId ? latestSave.state : undefined
            }
          />
          <QueueList excludedEntryId={view.saveId} />
        </main>
      ) : (
        <SearchView />
      )}
      <AccountFooter />
    </SessionProvider>
  );
}
