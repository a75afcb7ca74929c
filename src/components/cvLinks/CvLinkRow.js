import { View } from 'react-native';
import Sortable from 'react-native-sortables';
import { CV_LINK_TYPE_ICONS } from '../../config/labels';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { RADII, SIZES, SPACING, createStyleHook } from '../../theme';
import { AppText, Icon, IconButton, PressableArea } from '../common';

/** `onMoveUp` and `onMoveDown` are null at the ends of the list. */
export function CvLinkRow({ link, onOpen, onCopy, onOpenMenu, onMoveUp, onMoveDown }) {
    const styles = useStyles();
    const { isNarrow } = useWindowLayout();
    const actions = [
        { name: 'copy', label: 'Copy link', run: onCopy },
        { name: 'moveUp', label: 'Move up', run: onMoveUp },
        { name: 'moveDown', label: 'Move down', run: onMoveDown },
    ].filter(action => action.run);
    return (
        <View style={styles.row}>
            <Sortable.Handle style={styles.handle}>
                <View testID="drag-handle">
                    <Icon name="menu" color="onSurfaceMuted" />
                </View>
            </Sortable.Handle>
            <PressableArea
                role="link"
                aria-label={`${link.label}, ${link.url}`}
                accessibilityActions={actions.map(({ name, label }) => ({ name, label }))}
                onAccessibilityAction={({ nativeEvent }) =>
                    actions.find(action => action.name === nativeEvent.actionName)?.run()
                }
                onPress={onOpen}
                onLongPress={onCopy}
                style={styles.link}
            >
                <View style={!isNarrow && styles.iconTile}>
                    <Icon name={CV_LINK_TYPE_ICONS[link.type]} size={20} color="onSurface" />
                </View>
                <View style={styles.text}>
                    <AppText weight="semiBold" numberOfLines={2}>
                        {link.label}
                    </AppText>
                    <AppText variant="secondary" color="onSurfaceVariant" numberOfLines={1}>
                        {link.url}
                    </AppText>
                </View>
            </PressableArea>
            <IconButton
                icon="copy"
                label={`Copy ${link.label}`}
                size={18}
                color="onSurfaceVariant"
                onPress={onCopy}
            />
            <IconButton
                icon="more-vertical"
                label={`More for ${link.label}`}
                size={18}
                color="onSurfaceVariant"
                onPress={onOpenMenu}
            />
        </View>
    );
}

const useStyles = createStyleHook(({ colors }) => ({
    row: { flexDirection: 'row', alignItems: 'center' },
    handle: { width: SIZES.touchTarget, minHeight: 64, alignItems: 'center', justifyContent: 'center' },
    link: {
        flex: 1,
        minHeight: 66,
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.md,
        paddingVertical: SPACING.sm,
    },
    iconTile: { padding: 10, borderRadius: RADII.control, backgroundColor: colors.background },
    text: { flex: 1 },
}));
