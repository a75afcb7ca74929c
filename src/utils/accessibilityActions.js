/** Returns the props that offer `actions`, each `{ name, label, onPress }`, to a screen reader. */
export function getAccessibilityActionProps(actions) {
    return {
        accessibilityActions: actions.map(({ name, label }) => ({ name, label })),
        onAccessibilityAction: ({ nativeEvent }) =>
            actions.find(action => action.name === nativeEvent.actionName)?.onPress(),
    };
}
