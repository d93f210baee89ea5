import { createCipheriv, createDecipheriv, pbkdf2Sync, randomBytes } from 'node:crypto';

// A second implementation of docs/data-formats.md on node:crypto. It shares no code with the app's.

function deriveKey(passphrase: string, salt: Buffer): Buffer {
  return pbkdf2Sync(passphrase.normalize('NFKC'), salt, 100_000, 32, 'sha256');
}

export function encryptWithNode(plaintext: object, passphrase: string): string {
  const salt = randomBytes(16);
  const iv = randomBytes(12);
  const cipher = createCipheriv('aes-256-gcm', deriveKey(passphrase, salt), iv);
  const ciphertext = Buffer.concat([
    cipher.update(JSON.stringify(plaintext)),
    cipher.final(),
    cipher.getAuthTag(),
  ]);
  return JSON.stringify({
    format: 'bsl-strategy',
    version: 1,
    salt: salt.toString('base64'),
    iv: iv.toString('base64'),
    ciphertext: ciphertext.toString('base64'),
    createdAt: new Date().toISOString(),
  });
}

export function decryptWithNode(fileText: string, passphrase: string): unknown {
  const file = JSON.parse(fileText) as Record<string, string>;
  const [salt, iv, ciphertext] = [file.salt, file.iv, file.ciphertext].map((text) =>
    Buffer.from(text, 'base64'),
  );
  const decipher = createDecipheriv('aes-256-gcm', deriveKey(passphrase, salt), iv);
  decipher.setAuthTag(ciphertext.subarray(-16));
  return JSON.parse(
    Buffer.concat([decipher.update(ciphertext.subarray(0, -16)), decipher.final()]).toString(),
  );
}
