export const actions = {
  emoji: {
    search: 'Search emoji',
    all: 'Emoji',
    none: 'No emoji matches. Try another word.',
    failed: 'Emoji could not be loaded. Check your connection.',
    skinTone: 'Skin tone',
    tones: {
      yellow: 'No skin tone',
      light: 'Light skin tone',
      mediumLight: 'Medium-light skin tone',
      medium: 'Medium skin tone',
      mediumDark: 'Medium-dark skin tone',
      dark: 'Dark skin tone',
    },
    groups: {
      recent: 'Recent',
      smileys: 'Smileys',
      people: 'People',
      nature: 'Animals and nature',
      food: 'Food and drink',
      travel: 'Travel and places',
      activities: 'Activities',
      objects: 'Objects',
      symbols: 'Symbols',
      flags: 'Flags',
    },
  },
} as const;
