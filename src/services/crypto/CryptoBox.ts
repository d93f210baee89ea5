export const SALT_LENGTH = 16;
export const IV_LENGTH = 12;
export const TAG_LENGTH = 16;

export interface EncryptedData {
  salt: Uint8Array;
  iv: Uint8Array;
  /** Ends with the authentication tag. */
  ciphertext: Uint8Array;
}

export interface CryptoBox {
  encryptBytes: (plaintext: Uint8Array, passphrase: string) => Promise<EncryptedData>;
  /** Returns null when authentication fails: `passphrase` is wrong or `data` was altered. */
  decryptBytes: (data: EncryptedData, passphrase: string) => Promise<Uint8Array | null>;
  /** Returns the SHA-256 digest in hexadecimal. */
  hashBytes: (bytes: Uint8Array) => Promise<string>;
}
