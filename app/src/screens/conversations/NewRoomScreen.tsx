import type { ReactElement } from 'react';
import { View } from 'react-native';

export function NewRoomScreen(): ReactElement {
  return <View />;
}
