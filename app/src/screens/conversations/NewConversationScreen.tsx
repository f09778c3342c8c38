import type { ReactElement } from 'react';
import { View } from 'react-native';

export function NewConversationScreen(): ReactElement {
  return <View />;
}
