import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../styles/theme.js';
import { FieldScrollView } from './FieldScrollView.js';
import { Stack } from './layout.js';
import { ScreenFrame } from './Screen.js';

/** A page that is one virtualized list. Other props, such as `onEndReached`, go to FlashList. */
export function ListScreen({ items, renderItem, header, empty, footer, listRef, ...listProps }) {
  return (
    <ScreenFrame footer={footer}>
      <FlashList
        ref={listRef}
        data={items}
        keyExtractor={(item) => item.id}
        renderItem={({ item, index }) => <View style={styles.item}>{renderItem(item, index)}</View>}
        ListHeaderComponent={header ? <Stack style={styles.item}>{header}</Stack> : null}
        ListEmptyComponent={empty}
        // By default FlashList keeps its position, which hides a new first item.
        maintainVisibleContentPosition={{ disabled: true }}
        renderScrollComponent={FieldScrollView}
        contentContainerStyle={styles.content}
        {...listProps}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACING.lg },
  item: { paddingBottom: SPACING.md },
});
