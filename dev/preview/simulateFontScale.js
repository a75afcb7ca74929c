import { Dimensions } from 'react-native';

/** Imitates the system's text size by scaling style rules. Unlike a phone, it ignores `maxFontSizeMultiplier`. */
export function simulateFontScale(fontScale) {
    const scaleRule = cssText =>
        cssText.replace(
            /((?:font-size|line-height):\s*)([\d.]+)px/g,
            (_, property, size) => `${property}${size * fontScale}px`,
        );
    const { insertRule } = CSSStyleSheet.prototype;
    CSSStyleSheet.prototype.insertRule = function insertScaledRule(cssText, index) {
        return insertRule.call(this, scaleRule(cssText), index);
    };
    const reportFontScale = () => Object.assign(Dimensions.get('window'), { fontScale });
    reportFontScale();
    Dimensions.addEventListener('change', reportFontScale);
}
