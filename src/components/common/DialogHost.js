import { Fragment, createContext, useContext, useId, useLayoutEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const DialogsContext = createContext(null);

/** Draws the dialogs of its descendants above them, and hides them from screen readers meanwhile. */
export function DialogHost({ children }) {
    const [dialogs, setDialogs] = useState([]);
    return (
        <DialogsContext value={setDialogs}>
            <View aria-hidden={dialogs.length > 0} collapsable={false} style={styles.content}>
                {children}
            </View>
            {dialogs.map(({ id, content }) => (
                <Fragment key={id}>{content}</Fragment>
            ))}
        </DialogsContext>
    );
}

/** Renders `children` in the nearest DialogHost. */
export function DialogPortal({ children }) {
    const id = useId();
    const setDialogs = useContext(DialogsContext);
    useLayoutEffect(() => {
        setDialogs(dialogs => [...dialogs, { id, content: children }]);
        return () => setDialogs(dialogs => dialogs.filter(dialog => dialog.id !== id));
    }, [children, id, setDialogs]);
    return null;
}

const styles = StyleSheet.create({
    content: { flex: 1 },
});
