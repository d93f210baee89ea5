/** The sections of each in-app page, as keys under `documents.sections` in the translations. */
export const DOCUMENTS = {
  notice: { icon: 'information-circle', sections: ['adults', 'noMoney', 'noAdvice', 'help'] },
  terms: {
    icon: 'document-text',
    sections: ['use', 'noAdvice', 'trial', 'subscriptions', 'content', 'warranty'],
  },
  privacy: {
    icon: 'shield-checkmark',
    sections: ['noCollection', 'onDevice', 'billing', 'sharing', 'deletion'],
  },
} as const;

export type DocumentId = keyof typeof DOCUMENTS;

export const DOCUMENT_IDS = Object.keys(DOCUMENTS) as DocumentId[];
