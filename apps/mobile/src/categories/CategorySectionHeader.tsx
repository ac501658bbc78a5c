import { useNavigation } from '@react-navigation/native';
import SectionHeader from '../components/SectionHeader';

interface Props {
  spaceId: string;
}

export default function CategorySectionHeader({ spaceId }: Props) {
  const navigation = useNavigation();

  return (
    <SectionHeader
      title="Categories"
      action={{
        label: 'See all',
        onPress: () => navigation.navigate('AllCategories', { spaceId }),
      }}
    />
  );
}
