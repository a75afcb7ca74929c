import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { SearchField } from '../../../components/applications/SearchField';
import { IconButton } from '../../../components/common';
import { prepareSearch } from '../../../domain/applicationList';
import { selectSortedApplications } from '../../../store/selectors/documentSelectors';
import { selectEmptyStateName } from '../../../store/selectors/listSelectors';
import {
    queryChanged,
    selectIsSelecting,
    selectQuery,
    selectionEnded,
    selectionReplaced,
} from '../../../store/slices/applicationListSlice';
import { selectListMode } from '../../../store/slices/preferencesSlice';
import { updatePreferences } from '../../../store/thunks/preferenceThunks';
import { SPACING } from '../../../theme';

const MODE_SWITCHES = {
    full: { nextMode: 'compact', icon: 'align-justify', label: 'Compact view' },
    compact: { nextMode: 'full', icon: 'server', label: 'Full view' },
};

export function ListToolbar({ style }) {
    const dispatch = useDispatch();
    const store = useStore();
    const query = useSelector(selectQuery);
    const hasRows = useSelector(selectEmptyStateName) === null;
    const isSelecting = useSelector(selectIsSelecting);
    const { nextMode, icon, label } = MODE_SWITCHES[useSelector(selectListMode)];
    const [isSearchFocused, setIsSearchFocused] = useState(false);
    if (!hasRows && query === '' && !isSearchFocused) {
        return null;
    }

    function handleFocusChange(isFocused) {
        setIsSearchFocused(isFocused);
        if (isFocused) {
            prepareSearch(selectSortedApplications(store.getState()));
        }
    }

    return (
        <View style={[styles.toolbar, style]}>
            <SearchField
                query={query}
                onFocusChange={handleFocusChange}
                onChange={nextQuery => dispatch(queryChanged(nextQuery))}
            />
            <View style={styles.buttons}>
                <IconButton
                    icon={icon}
                    label={label}
                    size={21}
                    color="onSurfaceVariant"
                    onPress={() => dispatch(updatePreferences({ listMode: nextMode }))}
                />
                <IconButton
                    icon="check-circle"
                    label={isSelecting ? 'Stop selecting' : 'Select'}
                    size={21}
                    color={isSelecting ? 'primary' : 'onSurfaceVariant'}
                    onPress={() => dispatch(isSelecting ? selectionEnded() : selectionReplaced([]))}
                />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    toolbar: { flexDirection: 'row', gap: SPACING.xs, paddingTop: 10, paddingBottom: SPACING.xs },
    buttons: { flexDirection: 'row', marginRight: -SPACING.sm },
});
