// One module, so that both files arrive in one piece.
export { default as all } from 'emojibase-data/en/data.json';
export { default as shortcodes } from 'emojibase-data/en/shortcodes/iamcal.json';
