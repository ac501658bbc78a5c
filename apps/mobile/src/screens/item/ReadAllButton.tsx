import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Button from '../../components/Button';
import type { RootStackParamList } from '../../navigation/types';

export default function ReadAllButton(params: RootStackParamList['Reader']) {
  const navigation = useNavigation();
  return (
    <Button
      variant="tonal"
      icon={BookOpen}
      label="Read all"
      onPress={() => navigation.navigate('Reader', params)}
    />
  );
}
