import { useEffect, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import ErrorState from '../../components/ErrorState';
import OfflineState from '../../components/OfflineState';
import { selectIsOffline } from '../../store/connection';
import { useAppSelector } from '../../store/hooks';

interface Props {
  message: string;
  /** Also called when a lost connection returns. */
  onRetry: () => void;
}

export default function FileErrorState({ message, onRetry }: Props) {
  const isOffline = useAppSelector(selectIsOffline);
  const [wasOffline, setWasOffline] = useState(false);
  if (isOffline && !wasOffline) setWasOffline(true);

  useEffect(() => {
    if (wasOffline && !isOffline) onRetry();
  }, [wasOffline, isOffline, onRetry]);

  return (
    <ScrollView contentContainerStyle={styles.content}>
      {isOffline ? (
        <OfflineState onRetry={onRetry} />
      ) : (
        <ErrorState message={message} onRetry={onRetry} />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
