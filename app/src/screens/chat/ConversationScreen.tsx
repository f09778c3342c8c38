import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ScreenProps } from '@/config/screens';

export function ConversationScreen({ route }: ScreenProps<'Conversation'>): ReactElement {
  return <View key={route.params.conversationId} />;
}
