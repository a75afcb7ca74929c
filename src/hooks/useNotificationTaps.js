import { useEffect } from 'react';
import { useStore } from 'react-redux';
import { APPLICATION_MISSING_MESSAGE } from '../config/labels';
import { ROUTES } from '../config/routeNames';
import { selectApplication } from '../store/selectors/documentSelectors';
import { selectionEnded } from '../store/slices/applicationListSlice';
import { selectIsLoaded } from '../store/slices/storageSlice';
import { toastShown } from '../store/slices/toastSlice';
import { useServices } from './useServices';

/** Opens the application of a tapped notification, with the list under it. */
export function useNotificationTaps(navigationRef, isNavigationReady) {
    const store = useStore();
    const { notificationScheduler } = useServices();

    useEffect(() => {
        if (!isNavigationReady) {
            return undefined;
        }
        return notificationScheduler.onOpen(({ applicationId }) => {
            const state = store.getState();
            // Reusing the tabs' route keeps the list mounted, with its scroll position.
            const [tabsRoute] = navigationRef.getRootState().routes;
            const routes = [{ ...tabsRoute, params: { screen: ROUTES.applications } }];
            if (selectApplication(state, applicationId)) {
                routes.push({ name: ROUTES.applicationDetail, params: { applicationId } });
            } else if (selectIsLoaded(state, 'applications')) {
                store.dispatch(toastShown({ message: APPLICATION_MISSING_MESSAGE }));
            }
            store.dispatch(selectionEnded());
            navigationRef.reset({ index: routes.length - 1, routes });
        });
    }, [isNavigationReady, navigationRef, notificationScheduler, store]);
}
