import type { ReactElement, Ref } from 'react';
import { FlatList, type FlatListProps } from 'react-native';
import { sideListProps } from '@/device/sideList';
import { makeStyles } from '@/theme';

type SideListProps<Item> = FlatListProps<Item> & { ref?: Ref<FlatList<Item>> };

/** The scrolling rows under the Messages tabs. */
export function SideList<Item>(props: SideListProps<Item>): ReactElement {
  return (
    <FlatList
      windowSize={7}
      // Left out, a browser asks for the next page only within two pixels of the end.
      onEndReachedThreshold={1}
      initialNumToRender={12}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={useStyles().rows}
      {...sideListProps}
      {...props}
    />
  );
}

const useStyles = makeStyles(({ space }) => ({ rows: { flexGrow: 1, paddingVertical: space.xs } }));
