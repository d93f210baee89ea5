import { base64 } from '@scure/base';

import { LIMITS } from '../../config/limits';
import type { EncryptedData } from '../../services/crypto/CryptoBox';
import { createLockedFile, parseLockedFile, unlockStrategy } from '../../services/crypto/lockedFile';
import type { FileFailure, OutgoingFile } from '../../services/files/FileService';
import type { Services } from '../../services/Services';
import { createFileBaseName } from '../../utils/names';
import { readStrategyRecord, type StrategyStore } from './strategyStore';

/** A picked file whose size and structure are valid. */
export interface ChosenFile {
  name: string;
  bytes: Uint8Array;
  encryptedData: EncryptedData;
  originHash: string;
}

export type ChooseFailure = 'invalid_file' | 'too_large' | FileFailure;

type ChooseResult = { kind: 'chosen'; file: ChosenFile } | { kind: 'cancelled' | ChooseFailure };

type ImportResult =
  { kind: 'imported'; strategyId: string } | { kind: 'cancelled' | 'incorrect_passphrase' | 'invalid_file' };

function describeFile(strategyName: string, bytes: Uint8Array): OutgoingFile {
  return {
    baseName: createFileBaseName(strategyName),
    extension: '.json',
    mimeType: 'application/json',
    bytes,
  };
}

/** Moves strategies to and from locked files. Decrypted rules go to storage and never to the caller. */
export function createStrategyTransfer({ clock, crypto, files }: Services, strategies: StrategyStore) {
  async function encryptStrategy(strategyId: string, passphrase: string): Promise<OutgoingFile> {
    const record = await readStrategyRecord(strategyId);
    if (record.lock !== null)
      throw new TypeError(`Strategy ${strategyId} is locked and cannot be encrypted again`);
    return describeFile(record.name, await createLockedFile(crypto, record, passphrase, clock.getTime()));
  }

  async function readOriginalFile(strategyId: string): Promise<OutgoingFile> {
    const { name, lock } = await readStrategyRecord(strategyId);
    if (lock === null)
      throw new TypeError(`Strategy ${strategyId} was not imported and has no original file`);
    return describeFile(name, base64.decode(lock.file));
  }

  async function chooseFile(): Promise<ChooseResult> {
    const picked = await files.pickFile(LIMITS.lockedFileBytes);
    if (picked.kind !== 'picked') return picked;
    const encryptedData = parseLockedFile(picked.bytes);
    if (encryptedData === null) return { kind: 'invalid_file' };
    const originHash = await crypto.hashBytes(encryptedData.ciphertext);
    return { kind: 'chosen', file: { name: picked.name, bytes: picked.bytes, encryptedData, originHash } };
  }

  /** Adds nothing when `signal` is aborted before the key derivation ends. */
  async function importFile(
    file: ChosenFile,
    passphrase: string,
    signal: AbortSignal,
  ): Promise<ImportResult> {
    const result = await unlockStrategy(crypto, file.encryptedData, passphrase);
    if (signal.aborted) return { kind: 'cancelled' };
    if (result.kind !== 'unlocked') return result;
    const lock = { originHash: file.originHash, file: base64.encode(file.bytes) };
    return { kind: 'imported', strategyId: await strategies.addStrategy(result.content, lock) };
  }

  return { encryptStrategy, readOriginalFile, chooseFile, importFile };
}
