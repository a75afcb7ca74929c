import { View } from 'react-native';
import ParsedText from 'react-native-parsed-text';
import { MAX_FONT_SCALE, SPACING, TEXT_VARIANTS, createStyleHook } from '../../theme';
import { URL_IN_TEXT_PATTERN } from '../../utils/urls';
import { Section } from '../common';

export function NotesSection({ notes, onOpenUrl }) {
    const styles = useStyles();
    const urlParser = {
        pattern: URL_IN_TEXT_PATTERN,
        role: 'link',
        style: styles.link,
        onPress: url => onOpenUrl(url),
    };
    return (
        <Section title="Notes">
            <View style={styles.container}>
                <ParsedText
                    selectable
                    parse={[urlParser]}
                    maxFontSizeMultiplier={MAX_FONT_SCALE}
                    style={styles.notes}
                >
                    {notes}
                </ParsedText>
            </View>
        </Section>
    );
}

const useStyles = createStyleHook(({ colors }) => ({
    container: { paddingHorizontal: SPACING.row, paddingVertical: SPACING.md },
    notes: { ...TEXT_VARIANTS.body, color: colors.onSurface },
    link: { color: colors.primary, textDecorationLine: 'underline' },
}));
