import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useRef, useState } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

/**
 * A list for a screen that others open over. In a browser a covered screen has no size, so a list would find that all
 * of its rows fit, draw them all and lose its place. This one steps out meanwhile, and comes back at the same row.
 */
export const CoverableList = <Item,>(props: FlashListProps<Item>) => {
  const list = useRef<FlashListRef<Item>>(null);
  const scrolledTo = useRef(0);
  const [covered, setCovered] = useState(false);
  const [firstRow, setFirstRow] = useState(0);

  const follow = ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    if (!layout.width) setFirstRow(scrolledTo.current);
    setCovered(!layout.width);
  };

  const startRow = Math.min(firstRow, (props.data?.length ?? 0) - 1);
  return (
    <View style={styles.fill} onLayout={follow}>
      {!covered && (
        <FlashList
          ref={list}
          initialScrollIndex={startRow > 0 ? startRow : undefined}
          onScroll={() => {
            scrolledTo.current = list.current?.getFirstVisibleIndex() ?? 0;
          }}
          {...props}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({ fill: { flex: 1 } });
