import { File, Paths, UploadType } from 'expo-file-system';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { files } from '../../src/device/native/files';
import { writeCacheFile } from './writeCacheFile';

jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('react-native-blob-util', () => ({
  ios: { openDocument: jest.fn() },
  android: { actionViewIntent: jest.fn() },
}));

const url = 'https://api.example/v1/items';
const headers = { Authorization: 'Bearer token-1' };
const metadata = { name: 'Week 6.pdf', mimeType: 'application/pdf' };

function createFile() {
  return { ...metadata, uri: writeCacheFile('picked', 'content'), size: 7 };
}

afterEach(() => jest.restoreAllMocks());

describe('the queue directory', () => {
  it('keeps a copy that outlives the source file', async () => {
    const file = createFile();
    await files.copyToQueue('save-1', file);

    new File(file.uri).delete();

    expect(await new File(files.getQueuedFileUri('save-1')).text()).toBe(
      'content',
    );
  });

  it('gives the copy the name that the upload must carry', async () => {
    await files.copyToQueue('save-2', createFile());

    expect(new File(files.getQueuedFileUri('save-2')).name).toBe('Week 6.pdf');
  });

  it('finds a file where release 1.0.0 queued it', () => {
    const file = new File(Paths.document, 'SaveQueue', 'save-0', 'Lease.pdf');
    file.create({ intermediates: true });

    expect(files.getQueuedFileUri('save-0')).toBe(file.uri);
  });

  it('has no URI for a deleted file', async () => {
    await files.copyToQueue('save-3', createFile());

    await files.deleteQueuedFile('save-3');

    expect(files.getQueuedFileUri('save-3')).toBeNull();
  });

  it('ignores the deletion of a missing file', async () => {
    await expect(files.deleteQueuedFile('missing')).resolves.toBeUndefined();
  });
});

describe('uploadFile', () => {
  it('sends the fields and the file in a foreground multipart request', async () => {
    const upload = jest
      .spyOn(File.prototype, 'upload')
      .mockResolvedValue({ status: 402, body: '{}', headers: {} });
    const { signal } = new AbortController();

    const response = await files.uploadFile({
      url,
      headers,
      fields: { id: 'save-1' },
      signal,
      file: createFile(),
    });

    expect(response).toEqual({ status: 402, body: '{}' });
    expect(upload).toHaveBeenCalledWith(
      url,
      expect.objectContaining({
        uploadType: UploadType.MULTIPART,
        sessionType: 'foreground',
        headers,
        parameters: { id: 'save-1' },
        signal,
        fieldName: 'file',
        mimeType: 'application/pdf',
      }),
    );
  });

  it('reports progress as a fraction', async () => {
    const onProgress = jest.fn();
    jest
      .spyOn(File.prototype, 'upload')
      .mockImplementation(async (_url, options) => {
        options.onProgress({ bytesSent: 50, totalBytes: 200 });
        return { status: 201, body: '{}' };
      });

    await files.uploadFile({
      url,
      headers,
      fields: {},
      file: createFile(),
      onProgress,
    });

    expect(onProgress).toHaveBeenCalledWith(0.25);
  });
});

describe('downloads', () => {
  it('sends the headers and names the file', async () => {
    const download = jest.spyOn(File, 'downloadFileAsync');

    const file = await files.downloadFile({ url, headers, ...metadata });

    expect(download).toHaveBeenCalledWith(
      url,
      expect.any(File),
      expect.objectContaining({ headers }),
    );
    expect(new File(file.uri).name).toBe('Week 6.pdf');
  });

  it('keeps a percent sign out of the path, which the PDF viewer decodes twice', async () => {
    const request = { url, headers, ...metadata, name: '20% off.pdf' };

    const file = await files.downloadFile(request);

    expect(new File(file.uri).name).toBe('20_ off.pdf');
  });

  it('reports the number of bytes received', async () => {
    const download = jest.spyOn(File, 'downloadFileAsync');
    const onProgress = jest.fn();
    await files.downloadFile({ url, headers, onProgress, ...metadata });

    const [, , options] = download.mock.lastCall;
    options.onProgress({ bytesWritten: 2048, totalBytes: -1 });

    expect(onProgress).toHaveBeenCalledWith(2048);
  });

  it('makes no second request for the same cacheKey', async () => {
    const request = { url, headers, cacheKey: 'item-1', ...metadata };
    const firstFile = await files.downloadFile(request);
    jest
      .spyOn(File, 'downloadFileAsync')
      .mockRejectedValue(new Error('Offline'));

    expect(await files.downloadFile(request)).toEqual(firstFile);
  });

  it('does not reuse the partial file of a failed download', async () => {
    const request = { url, headers, cacheKey: 'item-2', ...metadata };
    jest
      .spyOn(File, 'downloadFileAsync')
      .mockImplementation(async (_url, file) => {
        file.write('partial');
        throw new Error('Connection reset');
      });
    await files.downloadFile(request).catch(() => {});

    await expect(files.downloadFile(request)).rejects.toThrow(
      'Connection reset',
    );
  });

  it('are removed by deleteDownloads', async () => {
    const file = await files.downloadFile({ url, headers, ...metadata });

    await files.deleteDownloads();

    expect(new File(file.uri).exists).toBe(false);
  });
});

describe('openFile', () => {
  const file = { ...metadata, uri: 'file:///cache/Week%206.pdf' };

  it('previews the decoded path on iOS', async () => {
    await files.openFile(file);

    expect(BlobUtil.ios.openDocument).toHaveBeenCalledWith('/cache/Week 6.pdf');
  });

  it('starts a viewer for the file’s type on Android', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');

    await files.openFile(file);

    expect(BlobUtil.android.actionViewIntent).toHaveBeenCalledWith(
      '/cache/Week 6.pdf',
      'application/pdf',
    );
  });
});
