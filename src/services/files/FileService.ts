export interface OutgoingFile {
  baseName: string;
  /** With its leading dot. */
  extension: string;
  mimeType: string;
  bytes: Uint8Array;
}

export type FileFailure = 'denied' | 'failed';

export type PickResult =
  { kind: 'picked'; name: string; bytes: Uint8Array } | { kind: 'cancelled' | 'too_large' | FileFailure };

export interface FileService {
  /** A file over `maxByteCount` is not read. */
  pickFile(maxByteCount: number): Promise<PickResult>;
  /** The share sheet does not report whether the user sent the file or closed the sheet. */
  shareFile(file: OutgoingFile): Promise<'closed' | 'failed'>;
  /** Writes to a directory that the user picks, and never replaces an existing file. */
  saveFile(file: OutgoingFile): Promise<'saved' | 'cancelled' | FileFailure>;
  removeTemporaryFiles(): void;
}
