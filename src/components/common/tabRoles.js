import { Platform } from 'react-native';

// iOS has no trait for "tab" or "tablist". VoiceOver calls a button in a "tabbar" a tab.
export const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';
export const TAB_LIST_ROLE = Platform.OS === 'ios' ? 'tabbar' : 'tablist';
