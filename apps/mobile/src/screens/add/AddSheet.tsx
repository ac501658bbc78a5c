import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { StyleSheet, View } from 'react-native';
import SpacePicker from '../../capture/SpacePicker';
import Banner from '../../components/Banner';
import BottomSheet from '../../components/BottomSheet';
import Button from '../../components/Button';
import PermissionNotice from '../../components/PermissionNotice';
import { itemKindTiles } from '../../components/tileAppearances';
import { spacing } from '../../theme';
import AddTile from './AddTile';
import type { AddSheetController } from './useAddSheet';

interface Props {
  sheet: AddSheetController;
}

function KindTiles({ sheet }: Props) {
  return (
    <View style={styles.tiles}>
      <AddTile
        {...itemKindTiles.link}
        label="Link"
        description="Paste an address"
        onPress={() => sheet.openEditor('AddLink')}
      />
      <AddTile
        {...itemKindTiles.note}
        label="Note"
        description="Write it down"
        onPress={() => sheet.openEditor('AddNote')}
      />
      <AddTile
        icon={Camera}
        tint="green"
        label="Photo"
        description="Library or camera"
        onPress={() => sheet.setStep('photoSource')}
      />
      <AddTile
        {...itemKindTiles.document}
        label="Document"
        description="PDF or other file"
        onPress={() => sheet.openFileSource('documents')}
      />
    </View>
  );
}

function PhotoSourceTiles({ sheet }: Props) {
  return (
    <>
      <View style={styles.tiles}>
        <AddTile
          icon={Images}
          tint="green"
          label="Library"
          description="Pick one or more"
          onPress={() => sheet.openFileSource('library')}
        />
        <AddTile
          icon={Camera}
          tint="green"
          label="Camera"
          description="Take a photo"
          onPress={() => sheet.openFileSource('camera')}
        />
      </View>
      <Button
        variant="text"
        label="Add something else"
        onPress={() => sheet.setStep('kind')}
      />
    </>
  );
}

export default function AddSheet({ sheet }: Props) {
  const { notice, step } = sheet;
  return (
    <BottomSheet
      modal={sheet.modal}
      title={step === 'kind' ? 'Add' : 'Add a photo'}
      headerAction={
        <SpacePicker spaceId={sheet.spaceId} onChange={sheet.setSpaceId} />
      }
    >
      {notice?.type === 'permission' && (
        <PermissionNotice message={notice.message} />
      )}
      {notice?.type === 'error' && (
        <Banner tone="error" message={notice.message} />
      )}
      {step === 'kind' ? (
        <KindTiles sheet={sheet} />
      ) : (
        <PhotoSourceTiles sheet={sheet} />
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
