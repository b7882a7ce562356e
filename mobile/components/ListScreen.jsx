import { FlatList, StyleSheet, View } from 'react-native';
import { spacing } from '../constants/theme';
import { ListGroupItem } from './ListGroupItem';
import { ScreenFrame } from './ScreenFrame';

function RowGap() {
    return <View style={styles.rowGap} />;
}

/** A `Screen` whose content is a FlatList. With `isGrouped` the rows are drawn as one card. */
export function ListScreen({
    header,
    footer,
    hasTabBar,
    isWide,
    isGrouped,
    data,
    renderItem,
    ListHeaderComponent: listHeader,
    ...listProps
}) {
    function renderGroupedItem(itemInfo) {
        return (
            <ListGroupItem isFirst={itemInfo.index === 0} isLast={itemInfo.index === data.length - 1}>
                {renderItem(itemInfo)}
            </ListGroupItem>
        );
    }

    function renderContent(contentStyle) {
        return (
            <FlatList
                tabIndex={0}
                data={data}
                renderItem={isGrouped ? renderGroupedItem : renderItem}
                ItemSeparatorComponent={isGrouped ? undefined : RowGap}
                ListHeaderComponent={
                    <>
                        {listHeader}
                        {/* Adds a gap below the header only when the header renders something. */}
                        <View />
                    </>
                }
                ListHeaderComponentStyle={styles.listHeader}
                ListFooterComponentStyle={styles.listFooter}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={contentStyle}
                {...listProps}
            />
        );
    }

    return (
        <ScreenFrame
            header={header}
            footer={footer}
            hasTabBar={hasTabBar}
            isWide={isWide}
            renderContent={renderContent}
        />
    );
}

const styles = StyleSheet.create({
    rowGap: { height: spacing.gap },
    listHeader: { gap: spacing.gap },
    listFooter: { gap: spacing.gap, paddingTop: spacing.gap },
});
