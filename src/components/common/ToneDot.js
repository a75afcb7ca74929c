import { StyleSheet, View } from 'react-native';
import { RADII, useTheme } from '../../theme';

export function ToneDot({ tone, style }) {
    const { tones } = useTheme();
    return <View style={[styles.dot, { backgroundColor: tones[tone].dot }, style]} />;
}

const styles = StyleSheet.create({
    dot: { width: 7, height: 7, borderRadius: RADII.pill },
});
