import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSelector } from 'react-redux';
import { ActionBar, TAB_LIST_ROLE, TAB_ROLE } from '../components/common';
import { ROUTES } from '../config/routeNames';
import { ApplicationsScreen } from '../screens/applications/ApplicationsScreen';
import { SelectionBar } from '../screens/applications/list/SelectionBar';
import { CvLinksScreen } from '../screens/cvLinks/CvLinksScreen';
import { selectIsSelecting } from '../store/slices/applicationListSlice';

const Tabs = createBottomTabNavigator();

const TAB_ITEMS = {
    [ROUTES.applications]: { label: 'Applications', icon: 'briefcase' },
    [ROUTES.cvLinks]: { label: 'CV', icon: 'link' },
};

function TabBar({ state, navigation }) {
    const isSelecting = useSelector(selectIsSelecting);
    if (isSelecting) {
        return <SelectionBar />;
    }

    const items = state.routes.map((route, routeIndex) => {
        const isFocused = routeIndex === state.index;
        return {
            ...TAB_ITEMS[route.name],
            role: TAB_ROLE,
            'aria-selected': isFocused,
            color: isFocused ? 'primary' : 'onSurfaceMuted',
            onPress: () => {
                navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
                if (!isFocused) {
                    navigation.navigate(route.name);
                }
            },
        };
    });
    return <ActionBar role={TAB_LIST_ROLE} items={items} />;
}

export function TabNavigator() {
    return (
        <Tabs.Navigator tabBar={props => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
            <Tabs.Screen name={ROUTES.applications} component={ApplicationsScreen} />
            <Tabs.Screen name={ROUTES.cvLinks} component={CvLinksScreen} />
        </Tabs.Navigator>
    );
}
