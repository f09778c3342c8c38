import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { CallTag } from '@/components/calls/CallTag';
import { SharedScreen } from '@/components/meetingRoom/SharedScreen';
import { VideoGrid } from '@/components/meetingRoom/VideoGrid';
import type { Tile } from '@/components/meetingRoom/VideoTile';
import type { RoomEngine } from '@/sync/meetings/roomEngine';
import { makeStyles } from '@/theme';

interface RoomStageProps {
  engine: RoomEngine;
  myName: string;
}

/** The pictures of a meeting. Before I am let in, it has only my own. */
export function RoomStage({ engine, myName }: RoomStageProps): ReactElement {
  const { t } = useTranslation('meetingRoom');
  const styles = useStyles();
  const { room, mine, switches, feeds, isWaiting } = useStore(engine.store);
  const watch = useCallback((ids: string[]) => engine.watch(ids.filter((id) => id !== 'me')), [engine]);
  const others = room?.participants.filter(({ id }) => id !== room.myId) ?? [];
  const tiles: Tile[] = [
    { id: 'me', name: myName, isMe: true, muted: !switches.mic, camera: mine.camera },
    ...others.map(({ id, name, mic, camera }) => {
      const feed = feeds.get(id);
      const stalled = feed?.state === 'stalled';
      return { id, name, isMe: false, muted: !mic, stalled, camera: camera ? feed?.camera : undefined };
    }),
  ];
  const sharer = room?.participants.find(({ screen }) => screen);
  return (
    <View style={styles.stage}>
      {room && sharer && (
        <SharedScreen
          key={sharer.id}
          name={sharer.name}
          track={sharer.id === room.myId ? mine.screen : feeds.get(sharer.id)?.screen}
          marks={room.marks}
          onStroke={(stroke) => engine.ask('mark', stroke)}
          onClear={() => void engine.ask('clear', null)}
        />
      )}
      <VideoGrid tiles={tiles} strip={sharer !== undefined} onShown={watch} />
      {others.length === 0 && (
        <CallTag icon="time-outline" text={t(room ? 'alone' : isWaiting ? 'waiting' : 'joining')} />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({ stage: { flex: 1, gap: space.sm, paddingHorizontal: space.sm } }));
