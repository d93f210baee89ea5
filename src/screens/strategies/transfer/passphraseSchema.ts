import { z } from 'zod';

import { LIMITS } from '../../../config/limits';
import { addInputError, createLengthCheck } from '../../../utils/inputSchemas';

export const newPassphraseSchema = z
  .object({
    passphrase: z
      .string()
      .superRefine(createLengthCheck(LIMITS.minPassphraseLength, LIMITS.maxPassphraseLength)),
    confirmation: z.string(),
  })
  .superRefine(({ passphrase, confirmation }, context) => {
    // The key is derived from the NFKC form, so two spellings with one NFKC form are the same passphrase.
    if (passphrase.normalize('NFKC') !== confirmation.normalize('NFKC')) {
      addInputError(context, { code: 'passphrase_mismatch' }, ['confirmation']);
    }
  });

/** Only the decryption can tell that a passphrase is wrong, so any that is not empty is tried. */
export const enteredPassphraseSchema = z.object({
  passphrase: z.string().superRefine(createLengthCheck(1, Infinity)),
});
