import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { launchImageLibrary } from 'react-native-image-picker';
import { documentPicker } from '../../src/device/native/documentPicker';
import { photoLibrary } from '../../src/device/native/photoLibrary';
import { writeCacheFile } from './writeCacheFile';

jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: jest.fn(),
}));
jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  isErrorWithCode: error => 'code' in error,
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
}));

describe('pickPhotos', () => {
  it('returns the picked photos with their size on disk', async () => {
    const uri = writeCacheFile('picked.jpg', 'pixels');
    launchImageLibrary.mockResolvedValue({
      assets: [{ uri, fileName: 'IMG_1.jpg', type: 'image/jpeg' }],
    });

    expect(await photoLibrary.pickPhotos()).toEqual({
      status: 'picked',
      files: [{ uri, name: 'IMG_1.jpg', mimeType: 'image/jpeg', size: 6 }],
    });
  });

  it.each([
    [{ didCancel: true }, 'cancelled'],
    [{ errorCode: 'permission' }, 'denied'],
  ])('reports the response %j as %s', async (response, status) => {
    launchImageLibrary.mockResolvedValue(response);

    expect(await photoLibrary.pickPhotos()).toEqual({ status });
  });

  it('rejects for any other error', async () => {
    launchImageLibrary.mockResolvedValue({
      errorCode: 'others',
      errorMessage: 'No activity',
    });

    await expect(photoLibrary.pickPhotos()).rejects.toThrow('No activity');
  });
});

describe('pickDocuments', () => {
  const document = {
    uri: 'content://drive/1',
    name: 'Lease.pdf',
    type: null,
    size: null,
  };
  const pickDocuments = () =>
    documentPicker.pickDocuments({ allowMultiple: true });

  it('returns a local copy, even when the provider reports no type or size', async () => {
    const uri = writeCacheFile('Lease.pdf', 'pages');
    pick.mockResolvedValue([document]);
    keepLocalCopy.mockResolvedValue([{ status: 'success', localUri: uri }]);

    expect(await pickDocuments()).toEqual([
      { uri, name: 'Lease.pdf', mimeType: 'application/octet-stream', size: 5 },
    ]);
  });

  it('returns no files when the user cancels', async () => {
    pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

    expect(await pickDocuments()).toEqual([]);
  });

  it('rejects when the copy fails', async () => {
    pick.mockResolvedValue([document]);
    keepLocalCopy.mockResolvedValue([
      { status: 'error', copyError: 'Disk full' },
    ]);

    await expect(pickDocuments()).rejects.toThrow('Disk full');
  });
});
