import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useCallback, useDeferredValue, useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useDispatch, useSelector } from 'react-redux';
import { DeleteApplicationsDialog } from '../../../components/applications/DeleteApplicationsDialog';
import { ExitingItem } from '../../../components/applications/ExitingItem';
import { ADD_BUTTON_CLEARANCE, LIST_DRAW_DISTANCE, SectionHeader } from '../../../components/common';
import { ROUTES } from '../../../config/routeNames';
import { useExitingRows } from '../../../hooks/useExitingRows';
import { useListScrollPosition } from '../../../hooks/useListScrollPosition';
import { useListSwipe } from '../../../hooks/useListSwipe';
import { useWindowLayout } from '../../../hooks/useWindowLayout';
import { selectListItems, selectViewKey } from '../../../store/selectors/listSelectors';
import {
    selectCreatedApplicationId,
    selectIsSelecting,
    selectQuery,
    selectionToggled,
} from '../../../store/slices/applicationListSlice';
import { selectListMode } from '../../../store/slices/preferencesSlice';
import { deleteApplications, setApplicationsArchived } from '../../../store/thunks/applicationThunks';
import { formatMonth } from '../../../utils/dateLabels';
import { formatNumber } from '../../../utils/text';
import { ApplicationListItem } from './ApplicationListItem';
import { ListEmptyState } from './ListEmptyState';
import { OtherSegmentMatches } from './OtherSegmentMatches';

// Rows outside the screen render on every change of filter, search or mode, so few are kept.
const MAX_POOLED_ROW_COUNT = 6;
const FIRST_PAINT_ITEM_COUNT = 40;

function useRowHandlers(onDelete) {
    const dispatch = useDispatch();
    const navigation = useNavigation();
    return useMemo(
        () => ({
            onOpen: ({ id }) => navigation.navigate(ROUTES.applicationDetail, { applicationId: id }),
            onChangeStatus: ({ id }) =>
                navigation.navigate(ROUTES.applicationStatus, { applicationIds: [id] }),
            onToggleArchive: ({ id, archived }) => dispatch(setApplicationsArchived([id], !archived)),
            onToggleSelection: ({ id }) => dispatch(selectionToggled(id)),
            onDelete,
        }),
        [dispatch, navigation, onDelete],
    );
}

/** The matches in the other segment come first, where the keyboard does not cover them. */
function EmptyList() {
    return (
        <>
            <OtherSegmentMatches />
            <ListEmptyState />
        </>
    );
}

export function ApplicationList({ header }) {
    const dispatch = useDispatch();
    const { pagePadding, isNarrow } = useWindowLayout();
    const viewKey = useSelector(selectViewKey);
    const listMode = useSelector(selectListMode);
    const isSelecting = useSelector(selectIsSelecting);
    const isSearching = useSelector(selectQuery) !== '';
    const createdApplicationId = useDeferredValue(useSelector(selectCreatedApplicationId));
    // FlashList lays out every item, so a new view paints its first items and gets the rest afterwards.
    const isFirstPaint = useDeferredValue(viewKey, null) !== viewKey;
    const items = useExitingRows(useSelector(selectListItems), viewKey);
    const { listRef, trackScroll } = useListScrollPosition({
        items,
        viewKey,
        listMode,
        createdApplicationId,
    });
    const { swipeGroup, swipeGesture, handleTouchCapture } = useListSwipe(!isSelecting);
    const [applicationToDelete, setApplicationToDelete] = useState(null);
    const handlers = useRowHandlers(setApplicationToDelete);

    useEffect(() => swipeGroup.closeOpenRow(), [swipeGroup, isSelecting, listMode, viewKey]);

    const renderItem = useCallback(
        ({ item }) => {
            const content =
                item.type === 'header' ? (
                    <SectionHeader
                        title={formatMonth(item.month)}
                        detail={formatNumber(item.rowCount)}
                        isTight={item.isFirst}
                    />
                ) : (
                    <ApplicationListItem
                        application={item.application}
                        isFirst={item.isFirst}
                        isLast={item.isLast}
                        listMode={listMode}
                        isNarrow={isNarrow}
                        swipeGroup={swipeGroup}
                        handlers={handlers}
                    />
                );
            return item.isExiting ? <ExitingItem>{content}</ExitingItem> : content;
        },
        [handlers, isNarrow, listMode, swipeGroup],
    );

    // FlashList keeps the first visible key in position. A constant first key lets new rows appear at the
    // top, and `viewKey` stops it from following a row into another segment, filter or search.
    const getItemKey = (item, index) => (index === 0 ? 'top' : `${viewKey}/${item.key}`);

    function handleScroll() {
        trackScroll();
        swipeGroup.closeOpenRow();
    }

    function confirmDelete() {
        setApplicationToDelete(null);
        dispatch(deleteApplications([applicationToDelete.id]));
    }

    const hasRows = items.length > 0;
    return (
        <>
            <GestureDetector gesture={swipeGesture}>
                <View
                    collapsable={false}
                    onStartShouldSetResponderCapture={handleTouchCapture}
                    style={styles.container}
                >
                    <FlashList
                        ref={listRef}
                        testID="application-list"
                        data={isFirstPaint ? items.slice(0, FIRST_PAINT_ITEM_COUNT) : items}
                        renderItem={renderItem}
                        keyExtractor={getItemKey}
                        getItemType={item => item.type}
                        drawDistance={LIST_DRAW_DISTANCE}
                        maxItemsInRecyclePool={MAX_POOLED_ROW_COUNT}
                        ListHeaderComponent={header}
                        ListEmptyComponent={EmptyList}
                        ListFooterComponent={hasRows ? OtherSegmentMatches : null}
                        keyboardDismissMode="on-drag"
                        keyboardShouldPersistTaps="handled"
                        onScroll={handleScroll}
                        contentContainerStyle={{
                            ...pagePadding,
                            flexGrow: 1,
                            paddingBottom: hasRows || isSearching ? ADD_BUTTON_CLEARANCE : 0,
                        }}
                    />
                </View>
            </GestureDetector>
            {applicationToDelete && (
                <DeleteApplicationsDialog
                    applications={[applicationToDelete]}
                    onConfirm={confirmDelete}
                    onCancel={() => setApplicationToDelete(null)}
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    container: { flex: 1 },
});
