import { gcm } from '@noble/ciphers/aes.js';
import { pbkdf2Async } from '@noble/hashes/pbkdf2.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { CryptoDigestAlgorithm, digest, getRandomValues } from 'expo-crypto';

import { type CryptoBox, IV_LENGTH, SALT_LENGTH } from './CryptoBox';

// Version 1 of the locked file fixes the iteration count and the key length.
const ITERATION_COUNT = 100_000;
const KEY_LENGTH = 32;

/**
 * The derivation yields to the event loop at this interval. At the default 10 ms, the timer waits add
 * seconds.
 */
const YIELD_INTERVAL_MS = 50;

function deriveKey(passphrase: string, salt: Uint8Array): Promise<Uint8Array> {
  const options = { c: ITERATION_COUNT, dkLen: KEY_LENGTH, asyncTick: YIELD_INTERVAL_MS };
  return pbkdf2Async(sha256, passphrase.normalize('NFKC'), salt, options);
}

export const deviceCryptoBox: CryptoBox = {
  async encryptBytes(plaintext, passphrase) {
    const salt = getRandomValues(new Uint8Array(SALT_LENGTH));
    const iv = getRandomValues(new Uint8Array(IV_LENGTH));
    const key = await deriveKey(passphrase, salt);
    return { salt, iv, ciphertext: gcm(key, iv).encrypt(plaintext) };
  },

  async decryptBytes({ salt, iv, ciphertext }, passphrase) {
    const cipher = gcm(await deriveKey(passphrase, salt), iv);
    try {
      return cipher.decrypt(ciphertext);
    } catch {
      return null;
    }
  },

  async hashBytes(bytes) {
    return bytesToHex(new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, new Uint8Array(bytes))));
  },
};
