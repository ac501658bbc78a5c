import { useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import EmptyState from './EmptyState';

export default function NotFoundState() {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={SearchX}
      title="Not found"
      message="It may have been deleted, or it is in a Space that you are not part of."
      action={{ label: 'Go back', onPress: () => navigation.goBack() }}
    />
  );
}
