import { Pressable, View } from 'react-native';
import { useIsActive, useReorderableDrag } from 'react-native-reorderable-list';
import { CV_LINK_TYPE_ICONS } from '../../config/labels';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { RADII, SIZES, SPACING, createStyleHook } from '../../theme';
import { getAccessibilityActionProps } from '../../utils/accessibilityActions';
import { AppText, GroupCell, Icon, IconButton, PressableArea } from '../common';

export function CvLinkRow({ link, isFirst, isLast, canStartDrag, onOpen, onCopy, onOpenMenu, onMoveBy }) {
    const styles = useStyles();
    const { isNarrow } = useWindowLayout();
    const startDrag = useReorderableDrag();
    const isDragged = useIsActive();
    const actions = [
        { name: 'copy', label: 'Copy link', onPress: onCopy },
        !isFirst && { name: 'moveUp', label: 'Move up', onPress: () => onMoveBy(-1) },
        !isLast && { name: 'moveDown', label: 'Move down', onPress: () => onMoveBy(1) },
    ].filter(Boolean);
    return (
        <GroupCell isFirst={isFirst} isLast={isLast} style={[styles.row, isDragged && styles.draggedRow]}>
            <Pressable
                testID="drag-handle"
                aria-hidden
                accessible={false}
                onPressIn={() => canStartDrag() && startDrag()}
                style={styles.handle}
            >
                <Icon name="menu" color={isDragged ? 'primary' : 'onSurfaceMuted'} />
            </Pressable>
            <PressableArea
                role="link"
                aria-label={`${link.label}, ${link.url}`}
                {...getAccessibilityActionProps(actions)}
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
        </GroupCell>
    );
}

const useStyles = createStyleHook(({ colors, shadows }) => ({
    row: { flexDirection: 'row', alignItems: 'center' },
    draggedRow: { boxShadow: shadows.floating },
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
