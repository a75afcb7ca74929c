import { createContext, useContext, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

const DialogCountContext = createContext(null);

/** Draws the dialogs of its descendants above them, and hides them from screen readers meanwhile. */
export function DialogHost({ children }) {
    const [dialogCount, setDialogCount] = useState(0);
    return (
        <DialogCountContext value={setDialogCount}>
            <Portal.Host>
                <View aria-hidden={dialogCount > 0} collapsable={false} style={styles.content}>
                    {children}
                </View>
            </Portal.Host>
        </DialogCountContext>
    );
}

export function useDialogRegistration() {
    const setDialogCount = useContext(DialogCountContext);
    useEffect(() => {
        setDialogCount(count => count + 1);
        return () => setDialogCount(count => count - 1);
    }, [setDialogCount]);
}

const styles = StyleSheet.create({
    content: { flex: 1 },
});
