import { Feather } from '@react-native-vector-icons/feather/static';
import { memo } from 'react';
import { useTheme } from '../../theme';

/** A decorative Feather icon. `color` and `tone` work as in AppText. */
export const Icon = memo(function Icon({ name, size = 18, color = 'onSurfaceVariant', tone, style }) {
    const { colors, tones } = useTheme();
    return (
        <Feather
            aria-hidden
            name={name}
            size={size}
            color={tone ? tones[tone].text : colors[color]}
            style={style}
        />
    );
});
