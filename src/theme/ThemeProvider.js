import { createContext, useContext } from 'react';
import { StatusBar, StyleSheet, useColorScheme } from 'react-native';
import { PALETTES } from './palette';

const THEMES = {
    light: { ...PALETTES.light, colorScheme: 'light' },
    dark: { ...PALETTES.dark, colorScheme: 'dark' },
};

const ThemeContext = createContext(THEMES.light);

/** Follows the system's light or dark appearance. */
export function ThemeProvider({ children }) {
    const isDark = useColorScheme() === 'dark';
    return (
        <ThemeContext value={isDark ? THEMES.dark : THEMES.light}>
            <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
            {children}
        </ThemeContext>
    );
}

export function useTheme() {
    return useContext(ThemeContext);
}

/** Builds one style sheet per theme, and returns a hook that gives the current one. */
export function createStyleHook(createStyles) {
    const styleSheets = {
        light: StyleSheet.create(createStyles(THEMES.light)),
        dark: StyleSheet.create(createStyles(THEMES.dark)),
    };
    return function useStyles() {
        return styleSheets[useTheme().colorScheme];
    };
}
