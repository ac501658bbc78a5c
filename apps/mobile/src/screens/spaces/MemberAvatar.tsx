import { getDisplayName, type SpaceMember } from '@tuckaway/contract';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Text from '../../components/Text';
import { radii, useColors } from '../../theme';
import { getTintForId } from './describeSpace';

interface Props {
  member: SpaceMember;
  style?: StyleProp<ViewStyle>;
}

export default function MemberAvatar({ member, style }: Props) {
  const tint = useColors().tints[getTintForId(member.userId)];
  return (
    <View
      aria-hidden
      style={[styles.avatar, { backgroundColor: tint.fill }, style]}
    >
      <Text
        variant="bodyStrong"
        allowFontScaling={false}
        style={{ color: tint.icon }}
      >
        {getDisplayName(member.email).charAt(0).toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
});
