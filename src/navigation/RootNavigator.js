import { DefaultTheme, NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { ROUTES } from '../config/routeNames';
import { useNotificationTaps } from '../hooks/useNotificationTaps';
import { ApplicationDetailScreen } from '../screens/applications/ApplicationDetailScreen';
import { ApplicationFormScreen } from '../screens/applications/ApplicationFormScreen';
import { ApplicationStatusScreen } from '../screens/applications/ApplicationStatusScreen';
import { CvLinkFormScreen } from '../screens/cvLinks/CvLinkFormScreen';
import { CvLinkMenuScreen } from '../screens/cvLinks/CvLinkMenuScreen';
import { ImportColumnScreen } from '../screens/import/ImportColumnScreen';
import { ImportPreviewScreen } from '../screens/import/ImportPreviewScreen';
import { ImportStatusScreen } from '../screens/import/ImportStatusScreen';
import { InsightsScreen } from '../screens/insights/InsightsScreen';
import { FollowUpsScreen } from '../screens/reminders/FollowUpsScreen';
import { ReminderFormScreen } from '../screens/reminders/ReminderFormScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { useTheme } from '../theme';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator();

// BottomSheet animates itself.
const SHEET_OPTIONS = { presentation: 'transparentModal', animation: 'none', gestureEnabled: false };

function useNavigationTheme() {
    const { colors, colorScheme } = useTheme();
    return useMemo(
        () => ({
            ...DefaultTheme,
            dark: colorScheme === 'dark',
            colors: { ...DefaultTheme.colors, background: colors.background, card: colors.surface },
        }),
        [colors, colorScheme],
    );
}

export function RootNavigator() {
    const navigationRef = useNavigationContainerRef();
    const [isReady, setIsReady] = useState(false);
    const theme = useNavigationTheme();
    const animation = useReducedMotion() ? 'none' : 'default';
    useNotificationTaps(navigationRef, isReady);

    return (
        <NavigationContainer
            ref={navigationRef}
            theme={theme}
            documentTitle={{ enabled: false }}
            onReady={() => setIsReady(true)}
        >
            <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
                <Stack.Screen name={ROUTES.tabs} component={TabNavigator} />
                <Stack.Screen name={ROUTES.applicationDetail} component={ApplicationDetailScreen} />
                <Stack.Screen name={ROUTES.followUps} component={FollowUpsScreen} />
                <Stack.Screen name={ROUTES.insights} component={InsightsScreen} />
                <Stack.Screen name={ROUTES.settings} component={SettingsScreen} />
                <Stack.Screen name={ROUTES.importPreview} component={ImportPreviewScreen} />
                <Stack.Group screenOptions={SHEET_OPTIONS}>
                    <Stack.Screen name={ROUTES.applicationForm} component={ApplicationFormScreen} />
                    <Stack.Screen name={ROUTES.applicationStatus} component={ApplicationStatusScreen} />
                    <Stack.Screen name={ROUTES.reminderForm} component={ReminderFormScreen} />
                    <Stack.Screen name={ROUTES.cvLinkForm} component={CvLinkFormScreen} />
                    <Stack.Screen name={ROUTES.cvLinkMenu} component={CvLinkMenuScreen} />
                    <Stack.Screen name={ROUTES.importColumn} component={ImportColumnScreen} />
                    <Stack.Screen name={ROUTES.importStatus} component={ImportStatusScreen} />
                </Stack.Group>
            </Stack.Navigator>
        </NavigationContainer>
    );
}
