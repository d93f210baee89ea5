import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { deviceFileService } from './deviceFileService';

// expo-file-system runs on its own in-memory mock. The two system sheets are replaced by their documented
// results.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const OUTGOING_FILE = {
  baseName: 'name',
  extension: '.json',
  mimeType: 'application/json',
  bytes: new TextEncoder().encode('new'),
};

const pickDirectorySpy = jest.spyOn(Directory, 'pickDirectoryAsync');

function createDirectory(parent: Directory, name: string) {
  const directory = new Directory(parent, name);
  directory.create({ intermediates: true });
  return directory;
}

function mockPickedFile(text: string) {
  const file = createDirectory(Paths.cache, 'DocumentPicker').createFile('copy', null);
  file.write(text);
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValue({ canceled: false, assets: [{ name: 'picked.bin', uri: file.uri, lastModified: 0 }] });
}

afterEach(() => [...Paths.cache.list(), ...Paths.document.list()].forEach((entry) => entry.delete()));

describe('pickFile', () => {
  it('returns the name and bytes of a file at the limit', async () => {
    mockPickedFile('ab');

    expect(await deviceFileService.pickFile(2)).toMatchObject({
      name: 'picked.bin',
      bytes: { 0: 97, 1: 98 },
    });
  });

  it("removes the picker's copy", async () => {
    mockPickedFile('ab');

    await deviceFileService.pickFile(2);

    expect(Paths.cache.list()).toEqual([]);
  });

  it('refuses a file over the limit without reading it', async () => {
    mockPickedFile('abc');
    const readSpy = jest.spyOn(File.prototype, 'bytes');

    expect(await deviceFileService.pickFile(2)).toEqual({ kind: 'too_large' });
    expect(readSpy).not.toHaveBeenCalled();
  });

  it('reports a cancelled picker', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await deviceFileService.pickFile(2)).toEqual({ kind: 'cancelled' });
  });
});

describe('saveFile', () => {
  it('writes the bytes to the picked directory', async () => {
    const directory = createDirectory(Paths.document, 'picked');
    pickDirectorySpy.mockResolvedValue(directory);

    await deviceFileService.saveFile(OUTGOING_FILE);

    expect(new File(directory, 'name.json').textSync()).toBe('new');
  });

  it('numbers the file instead of replacing another', async () => {
    const directory = createDirectory(Paths.document, 'picked');
    directory.createFile('NAME.json', null);
    const createFileSpy = jest.spyOn(directory, 'createFile');
    pickDirectorySpy.mockResolvedValue(directory);

    await deviceFileService.saveFile(OUTGOING_FILE);

    expect(createFileSpy).toHaveBeenCalledWith('name (2).json', 'application/json');
  });

  it.each([
    ['ERR_PICKER_CANCELLED', 'cancelled'],
    ['ERR_FILE_PICKING_CANCELLED', 'cancelled'],
    ['ERR_INVALID_PERMISSION', 'denied'],
    ['ERR_MISSING_PERMISSION', 'denied'],
    ['ERR_UNABLE_TO_CREATE', 'failed'],
  ])('reports %s as %s', async (code, expected) => {
    pickDirectorySpy.mockRejectedValue(Object.assign(new Error(code), { code }));

    expect(await deviceFileService.saveFile(OUTGOING_FILE)).toBe(expected);
  });
});

describe('shareFile', () => {
  it('hands the share sheet a file with the bytes', async () => {
    let sharedText = '';
    jest.mocked(shareAsync).mockImplementationOnce(async (uri) => {
      sharedText = await new File(uri).text();
    });

    await deviceFileService.shareFile(OUTGOING_FILE);

    expect(sharedText).toBe('new');
  });

  it('removes its copy when the sheet closes on iOS', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');

    await deviceFileService.shareFile(OUTGOING_FILE);

    expect(Paths.cache.list()).toEqual([]);
  });

  it('keeps its copy until removeTemporaryFiles on Android', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    await deviceFileService.shareFile(OUTGOING_FILE);
    const entryCountAfterShare = Paths.cache.list().length;

    deviceFileService.removeTemporaryFiles();

    expect([entryCountAfterShare, Paths.cache.list().length]).toEqual([1, 0]);
  });
});
