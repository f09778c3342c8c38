import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ScreenProps } from '@/config/screens';

export function RoomSettingsScreen({ route }: ScreenProps<'RoomSettings'>): ReactElement {
  return <View key={route.params.conversationId} />;
}
