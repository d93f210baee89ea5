import { createHash } from 'node:crypto';

import { type CryptoBox, IV_LENGTH, SALT_LENGTH } from '../../src/services/crypto/CryptoBox';

/** Reversible and instant: the ciphertext is the passphrase and the plaintext, and the salt is fixed. */
export const fakeCryptoBox: CryptoBox = {
  encryptBytes: (plaintext, passphrase) =>
    Promise.resolve({
      salt: new Uint8Array(SALT_LENGTH),
      iv: new Uint8Array(IV_LENGTH),
      ciphertext: new Uint8Array([...Buffer.from(passphrase), 0, ...plaintext]),
    }),

  decryptBytes: ({ ciphertext }, passphrase) => {
    const separatorIndex = ciphertext.indexOf(0);
    const isCorrect = Buffer.from(ciphertext.slice(0, separatorIndex)).toString() === passphrase;
    return Promise.resolve(isCorrect ? ciphertext.slice(separatorIndex + 1) : null);
  },

  hashBytes: (bytes) => Promise.resolve(createHash('sha256').update(bytes).digest('hex')),
};
