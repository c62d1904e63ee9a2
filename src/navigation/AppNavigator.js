// Five tabs, with every other screen stacked above them.
import { BottomTabBar, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AdSlot from '../components/ads/AdSlot';
import CuratorsOnly from '../components/app/CuratorsOnly';
import DemoLabel from '../components/app/DemoLabel';
import ScreenBoundary from '../components/app/ScreenBoundary';
import ToastHost from '../components/app/ToastHost';
import ReminderWatch from '../components/reminders/ReminderWatch';
import Glyph from '../components/ui/Glyph';
import { villageTitle } from '../components/villages/VillageTitle';
import { SCREEN } from '../constants/screens';
import { useIsSideways } from '../hooks/useIsLow';
import { useTheme } from '../hooks/useTheme';
import { useWords } from '../hooks/useWords';
import { GAP, READING_WIDTH, TOUCH_SIZE, TYPE_SIZE } from '../theme';
import { makeLinking } from './linking';
import { STACK_SCREENS, TAB_SCREENS } from './screenTable';

const Tabs = createBottomTabNavigator();
const Stack = createNativeStackNavigator();

// Any lower, and the labels clip on web.
const TAB_BAR_HEIGHT = 58;
// Narrower tabs take smaller labels, which Russian and German need.
const ROOMY_TAB_WIDTH = 72;

const inBoundary = ({ children }) => <ScreenBoundary>{children}</ScreenBoundary>;
const inCuratorBoundary = (props) => <CuratorsOnly>{inBoundary(props)}</CuratorsOnly>;

const adAndTabBar = (props) => (
    <>
        <AdSlot />
        <BottomTabBar {...props} />
    </>
);

function useHeaderOptions() {
    const { t } = useWords();
    const theme = useTheme();
    const { top } = useSafeAreaInsets();
    const height = useIsSideways() ? TOUCH_SIZE + top : undefined;
    return ({ route }) => ({
        title: t(`screens.${route.name}`),
        headerStyle: {
            backgroundColor: theme.bar,
            borderBottomWidth: 0,
            ...(height && { height }),
        },
        ...(route.name === SCREEN.tools && { headerTitle: villageTitle }),
        headerTintColor: theme.onFill,
        headerTitleAlign: 'center',
        headerTitleStyle: { fontFamily: 'System', fontWeight: 'bold' },
        headerLeftContainerStyle: { paddingLeft: GAP.tiny },
        headerRightContainerStyle: { paddingRight: GAP.tiny },
        headerShadowVisible: false,
        headerBackButtonDisplayMode: 'minimal',
    });
}

function HomeTabs() {
    const theme = useTheme();
    const headerOptions = useHeaderOptions();
    const { width } = useWindowDimensions();
    const { left, right, bottom } = useSafeAreaInsets();
    const isSideways = useIsSideways();
    const height = (isSideways ? TOUCH_SIZE + 1 : TAB_BAR_HEIGHT) + bottom;
    const tabWidth = width / TAB_SCREENS.length;
    const tabOptions = (icon, restingIcon) => ({
        tabBarStyle: {
            height,
            backgroundColor: theme.tabBar,
            paddingHorizontal: Math.max(left, right, (width - READING_WIDTH) / 2),
        },
        tabBarLabelStyle: {
            fontFamily: 'System',
            fontSize: TYPE_SIZE.caption - (tabWidth < ROOMY_TAB_WIDTH ? 2 : 1),
            // A label may use the padding of its tab.
            maxWidth: tabWidth,
            ...(!isSideways && { marginHorizontal: -GAP.small }),
        },
        tabBarLabelPosition: isSideways ? 'beside-icon' : 'below-icon',
        // The bar cannot grow with the system's text, and Android would cut the labels off.
        tabBarAllowFontScaling: false,
        tabBarInactiveTintColor: theme.inkSoft,
        tabBarHideOnKeyboard: true,
        tabBarIcon: ({ color, focused }) => (
            <Glyph name={focused ? icon : restingIcon} size={22} color={color} />
        ),
    });

    return (
        <Tabs.Navigator
            screenOptions={headerOptions}
            screenLayout={inBoundary}
            tabBar={adAndTabBar}
        >
            {TAB_SCREENS.map(({ name, component, icon, restingIcon }) => (
                <Tabs.Screen
                    key={name}
                    name={name}
                    component={component}
                    options={tabOptions(icon, restingIcon)}
                />
            ))}
        </Tabs.Navigator>
    );
}

function navigationTheme(theme) {
    const base = theme.isDark ? DarkTheme : DefaultTheme;
    const { ground: background, card, ink: text, line: border } = theme;
    return {
        ...base,
        colors: { ...base.colors, background, card, text, border, primary: theme.tones.violet.ink },
    };
}

export default function AppNavigator() {
    const theme = useTheme();
    const headerOptions = useHeaderOptions();
    const linking = useMemo(() => makeLinking(), []);
    const containerTheme = useMemo(() => navigationTheme(theme), [theme]);

    return (
        <NavigationContainer theme={containerTheme} linking={linking}>
            <Stack.Navigator screenOptions={headerOptions}>
                <Stack.Screen
                    name={SCREEN.tabs}
                    component={HomeTabs}
                    options={{ headerShown: false }}
                />
                {STACK_SCREENS.map(({ name, component, isForCurators }) => (
                    <Stack.Screen
                        key={name}
                        name={name}
                        component={component}
                        layout={isForCurators ? inCuratorBoundary : inBoundary}
                    />
                ))}
            </Stack.Navigator>
            <DemoLabel />
            <ReminderWatch />
            <ToastHost />
        </NavigationContainer>
    );
}
