import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { Provider, useDispatch, useSelector } from 'react-redux';
import { DialogHost, ErrorBoundary, LoadingView } from './components/common';
import { useClockAndForeground } from './hooks/useClockAndForeground';
import { ServicesContext } from './hooks/useServices';
import { RootNavigator } from './navigation/RootNavigator';
import { ToastHost } from './screens/common/ToastHost';
import { createStore } from './store/createStore';
import { selectIsHydrated } from './store/slices/storageSlice';
import { loadDocuments } from './store/thunks/storageThunks';
import { ThemeProvider } from './theme';

function HydratedApp() {
    useClockAndForeground();
    return (
        <DialogHost>
            <RootNavigator />
            <ToastHost />
        </DialogHost>
    );
}

function HydrationGate() {
    const dispatch = useDispatch();
    const isHydrated = useSelector(selectIsHydrated);
    useEffect(() => {
        dispatch(loadDocuments());
    }, [dispatch]);
    return isHydrated ? <HydratedApp /> : <LoadingView />;
}

/** The entry point supplies the platform's `services`, and safe-area metrics through context. */
export function App({ services }) {
    const [store] = useState(() => createStore(services));
    return (
        <GestureHandlerRootView>
            <KeyboardProvider>
                <ServicesContext value={services}>
                    <Provider store={store}>
                        <ThemeProvider>
                            <ErrorBoundary>
                                <HydrationGate />
                            </ErrorBoundary>
                        </ThemeProvider>
                    </Provider>
                </ServicesContext>
            </KeyboardProvider>
        </GestureHandlerRootView>
    );
}
