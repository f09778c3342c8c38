import type { Person } from '@bpc/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAbsenceWords } from '@/hooks/hours/useAbsenceWords';
import { useLocalTime } from '@/hooks/people/useLocalTime';
import { usePresence } from '@/hooks/presence/usePresence';
import { useStatusUntil } from '@/hooks/presence/useStatusUntil';
import { makeStyles } from '@/theme';
import { SettingRow } from '../common/SettingRow';
import { Text } from '../common/Text';
import { CopyRow } from './CopyRow';
import { PersonAvatar } from './PersonAvatar';

interface ProfileDetailsProps {
  person: Person;
}

/** Whether a colleague is around, what time it is for them, and how to reach them. */
export function ProfileDetails({ person }: ProfileDetailsProps): ReactElement {
  const { t } = useTranslation('people');
  const styles = useStyles();
  const { id, displayName, title, email, businessNumber, timeZone, role, account } = person;
  const known = usePresence(id);
  const until = useStatusUntil(known?.status);
  const localTime = useLocalTime(timeZone);
  const describeAbsence = useAbsenceWords();
  const absence = known?.onDuty === false && describeAbsence(known);
  const around = account === 'invited' ? t('profile.invited') : known && t(`presence.${known.presence}`);
  return (
    <View>
      <View style={styles.top}>
        <PersonAvatar userId={id} name={displayName} size="xl" />
        <View style={styles.words}>
          {title && <Text>{title}</Text>}
          {around && <Text weight="medium">{around}</Text>}
          <Text variant="small" tone="secondary">
            {t(`profile.${role}`)}
          </Text>
        </View>
      </View>
      {absence && <SettingRow icon="moon-outline" label={absence.state} detail={absence.cover} />}
      {known?.status && <SettingRow icon="chatbox-ellipses-outline" label={known.status.text} detail={until} />}
      {localTime && <SettingRow icon="time-outline" label={localTime} detail={t('profile.localTime')} />}
      <CopyRow icon="mail-outline" value={email} detail={t('profile.email')} />
      {businessNumber && <CopyRow icon="call-outline" value={businessNumber} detail={t('profile.number')} />}
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  top: { flexDirection: 'row', alignItems: 'center', gap: space.lg, marginBottom: space.sm },
  words: { flex: 1 },
}));
