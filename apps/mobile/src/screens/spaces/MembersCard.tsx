import { useNavigation } from '@react-navigation/native';
import type { Space } from '@tuckaway/contract';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { StyleSheet, View } from 'react-native';
import { useMembers } from '../../api/spaceMembers';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import { spacing, useStyles, type Palette } from '../../theme';
import { describeAudience } from './describeSpace';
import MemberAvatar from './MemberAvatar';

const MAX_AVATAR_COUNT = 3;

export default function MembersCard({ space }: { space: Space }) {
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const members = useMembers(space.id).data;
  const isOwner = space.role === 'owner';
  const openMembers = () =>
    navigation.navigate('SpaceMembers', { spaceId: space.id });

  const avatars = members && (
    <View style={styles.avatars}>
      {members.slice(0, MAX_AVATAR_COUNT).map(member => (
        <MemberAvatar
          key={member.userId}
          member={member}
          style={styles.avatar}
        />
      ))}
    </View>
  );

  return (
    <Card isPadded={false}>
      <ListRow
        leading={avatars}
        title={describeAudience(space)}
        trailing={isOwner ? null : undefined}
        action={
          isOwner && (
            <Button
              variant="text"
              icon={UserPlus}
              label="Invite"
              onPress={openMembers}
            />
          )
        }
        onPress={openMembers}
      />
    </Card>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    avatars: { flexDirection: 'row', paddingRight: spacing.md },
    avatar: {
      width: 36,
      height: 36,
      marginRight: -spacing.md,
      borderWidth: 2,
      borderColor: colors.surface,
    },
  });
