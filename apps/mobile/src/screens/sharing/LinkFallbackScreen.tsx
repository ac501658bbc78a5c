import { useNavigation } from '@react-navigation/native';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ComponentProps } from 'react';
import { toRequestError } from '../../api/requestError';
import EmptyState from '../../components/EmptyState';
import FallbackScreen from '../../components/FallbackScreen';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';

interface Props {
  query: ComponentProps<typeof FallbackScreen>['query'];
  goneTitle: string;
}

/** Like `FallbackScreen`, and says why an invite or share link no longer works. */
export default function LinkFallbackScreen({ query, goneTitle }: Props) {
  const navigation = useNavigation();
  const { code, message } = toRequestError(query.error);

  if (code !== 'gone' && code !== 'not_found')
    return <FallbackScreen query={query} />;

  return (
    <Screen header={<ScreenHeader />}>
      <EmptyState
        icon={Unlink}
        tint="yellow"
        title={goneTitle}
        message={message}
        action={{ label: 'Go back', onPress: () => navigation.goBack() }}
      />
    </Screen>
  );
}
