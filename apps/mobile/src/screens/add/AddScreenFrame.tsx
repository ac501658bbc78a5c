import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import SpacePicker from '../../capture/SpacePicker';
import Banner from '../../components/Banner';
import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import { spacing } from '../../theme';
import type { Submission } from './useSubmission';

interface Props {
  title: string;
  submission: Submission;
  footer: ReactNode;
  isScrollable?: boolean;
  children: ReactNode;
}

export default function AddScreenFrame({
  title,
  submission: { spaceId, setSpaceId, errorMessage },
  footer,
  isScrollable,
  children,
}: Props) {
  const navigation = useNavigation();

  return (
    <Screen
      isScrollable={isScrollable}
      header={
        <ScreenHeader
          title={title}
          leading={
            <IconButton
              icon={X}
              label="Close"
              onPress={() => navigation.goBack()}
            />
          }
          actions={
            <SpacePicker
              spaceId={spaceId}
              onChange={setSpaceId}
              style={styles.spacePicker}
            />
          }
        />
      }
      footer={
        <>
          {errorMessage ? <Banner tone="error" message={errorMessage} /> : null}
          {footer}
        </>
      }
    >
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  spacePicker: { marginRight: spacing.sm },
});
