import type { FileService, OutgoingFile, PickResult } from '../../src/services/files/FileService';

export class FakeFileService implements FileService {
  pickResult: PickResult = { kind: 'cancelled' };
  saveResult: Awaited<ReturnType<FileService['saveFile']>> = 'saved';
  readonly sharedFiles: OutgoingFile[] = [];
  readonly removeTemporaryFiles = jest.fn();

  pickFile() {
    return Promise.resolve(this.pickResult);
  }

  shareFile(file: OutgoingFile) {
    this.sharedFiles.push(file);
    return Promise.resolve('closed' as const);
  }

  saveFile() {
    return Promise.resolve(this.saveResult);
  }
}
