import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { setSkinTone, useEmojiChoices } from '@/stores/emojiStore';
import { makeStyles } from '@/theme';
import { EmojiButton } from './EmojiButton';

const hands = ['✋', '✋🏻', '✋🏼', '✋🏽', '✋🏾', '✋🏿'];
const names = ['yellow', 'light', 'mediumLight', 'medium', 'mediumDark', 'dark'] as const;

interface SkinToneChoiceProps {
  /** Shares the line, and gives way while the tones are open. */
  children: ReactNode;
}

/** A hand in my skin tone, which opens into all six. */
export function SkinToneChoice({ children }: SkinToneChoiceProps): ReactElement {
  const { t } = useTranslation('actions');
  const styles = useStyles();
  const chosen = useEmojiChoices((state) => state.skinTone);
  const [open, setOpen] = useState(false);
  return (
    <View style={styles.line}>
      <View style={open ? styles.hidden : styles.rest}>{children}</View>
      {names.map(
        (name, tone) =>
          (open || tone === chosen) && (
            <EmojiButton
              key={name}
              emoji={hands[tone] ?? ''}
              aria-label={t(open ? `emoji.tones.${name}` : 'emoji.skinTone')}
              marked={open && tone === chosen}
              onPress={() => {
                setSkinTone(tone);
                setOpen(!open);
              }}
            />
          ),
      )}
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: space.xs },
  rest: { flex: 1 },
  hidden: { display: 'none' },
}));
