import { useSelector } from 'react-redux';
import { HeaderExtension, Page } from '../../components/common';
import { ROUTES } from '../../config/routeNames';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { selectEmptyStateName } from '../../store/selectors/listSelectors';
import { selectIsSelecting } from '../../store/slices/applicationListSlice';
import { StorageBanners } from '../common/StorageBanners';
import { ToastAwareAddButton } from '../common/ToastAwareAddButton';
import { ApplicationList } from './list/ApplicationList';
import { ListFilters } from './list/ListFilters';
import { ListTitleBar } from './list/ListTitleBar';
import { ListToolbar } from './list/ListToolbar';

function selectHasAddButton(state) {
    return (
        !selectIsSelecting(state) && !['no_applications', 'not_loaded'].includes(selectEmptyStateName(state))
    );
}

function AddApplicationButton({ onPress }) {
    return (
        useSelector(selectHasAddButton) && <ToastAwareAddButton label="Add application" onPress={onPress} />
    );
}

export function ApplicationsScreen({ navigation }) {
    // In landscape the filters scroll with the list, or they would leave room for one row.
    const { isShort, pagePadding } = useWindowLayout();
    const pageHeader = (
        <>
            <ListTitleBar />
            {!isShort && <ListFilters />}
        </>
    );
    const listHeader = (
        <>
            {isShort && (
                <HeaderExtension>
                    <ListFilters />
                </HeaderExtension>
            )}
            {isShort && <ListToolbar />}
            <StorageBanners ownDocumentName="applications" />
        </>
    );
    return (
        <Page header={pageHeader} hasHeaderBorder={!isShort}>
            {!isShort && <ListToolbar style={pagePadding} />}
            <ApplicationList header={listHeader} />
            <AddApplicationButton onPress={() => navigation.navigate(ROUTES.applicationForm)} />
        </Page>
    );
}
