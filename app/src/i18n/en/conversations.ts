export const conversations = {
  reference: { everyone: 'room', hiddenRoom: 'private room', unknownPerson: 'someone' },
} as const;
