import { Feather } from '@react-native-vector-icons/feather/static';
import { createContext, useContext } from 'react';
import { StatusBar, StyleSheet, useColorScheme } from 'react-native';
import { MD3DarkTheme, MD3LightTheme, PaperProvider } from 'react-native-paper';
import { PALETTES } from './palette';

function createTheme(colorScheme, paperBaseTheme) {
    const palette = PALETTES[colorScheme];
    const paperTheme = { ...paperBaseTheme, colors: { ...paperBaseTheme.colors, ...palette.colors } };
    return { ...palette, colorScheme, paperTheme };
}

const THEMES = { light: createTheme('light', MD3LightTheme), dark: createTheme('dark', MD3DarkTheme) };
const PAPER_SETTINGS = { icon: props => <Feather {...props} /> };

const ThemeContext = createContext(THEMES.light);

/** Follows the system's light or dark appearance. */
export function ThemeProvider({ children }) {
    const isDark = useColorScheme() === 'dark';
    const theme = isDark ? THEMES.dark : THEMES.light;
    return (
        <ThemeContext value={theme}>
            <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
            <PaperProvider theme={theme.paperTheme} settings={PAPER_SETTINGS}>
                {children}
            </PaperProvider>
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
