import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme';
import { getComparisonKey, getInitials } from '../../utils/text';
import { AppText } from '../common';

function getTintIndex(company, tintCount) {
    const hash = [...getComparisonKey(company)].reduce(
        (sum, character) => (sum * 31 + character.codePointAt(0)) % 65_521,
        0,
    );
    return hash % tintCount;
}

/** The company's initials, on a tint that its name decides. */
export const CompanyAvatar = memo(function CompanyAvatar({ company, size = 40 }) {
    const { avatarTints } = useTheme();
    const tint = avatarTints[getTintIndex(company, avatarTints.length)];
    return (
        <View
            aria-hidden
            style={[
                styles.avatar,
                { width: size, height: size, borderRadius: size / 4, backgroundColor: tint.background },
            ]}
        >
            <AppText
                weight="semiBold"
                allowFontScaling={false}
                style={{ color: tint.text, fontSize: size * 0.37, lineHeight: size * 0.55 }}
            >
                {getInitials(company)}
            </AppText>
        </View>
    );
});

const styles = StyleSheet.create({
    avatar: { alignItems: 'center', justifyContent: 'center' },
});
