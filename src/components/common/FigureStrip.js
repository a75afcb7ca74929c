import { View } from 'react-native';
import { SPACING, createStyleHook } from '../../theme';
import { AppText } from './AppText';
import { Section } from './Section';

/** `figures` are `{ label, value }`. A null value shows as a dash. */
export function FigureStrip({ figures }) {
    const styles = useStyles();
    return (
        <Section>
            <View style={styles.strip}>
                {figures.map(({ label, value }, figureIndex) => (
                    <View
                        key={label}
                        accessible
                        aria-label={`${label}: ${value ?? 'no data'}`}
                        style={[styles.figure, figureIndex > 0 && styles.separated]}
                    >
                        <AppText
                            variant="figure"
                            color={value === null ? 'onSurfaceMuted' : 'onSurface'}
                            isDense
                            isCentered
                        >
                            {value ?? '–'}
                        </AppText>
                        <AppText variant="caption" color="onSurfaceMuted" isDense isCentered>
                            {label}
                        </AppText>
                    </View>
                ))}
            </View>
        </Section>
    );
}

const useStyles = createStyleHook(({ colors }) => ({
    strip: { flexDirection: 'row', paddingVertical: SPACING.md },
    figure: { flex: 1, justifyContent: 'center' },
    separated: { borderLeftWidth: 1, borderColor: colors.outlineVariant },
}));
