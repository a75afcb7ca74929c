import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { useDispatch } from 'react-redux';
import { validateForm } from '../domain/formSchemas';

/**
 * The state of a FormSheet. Save validates against `createSchema(now)`, dispatches `createWrite(values)`
 * and closes the sheet. A failed write keeps the sheet open with its contents.
 */
export function useSheetForm({ defaultValues, createSchema, createWrite }) {
    const dispatch = useDispatch();
    const navigation = useNavigation();
    const [writeStatus, setWriteStatus] = useState('idle');
    const [openPickerName, setOpenPickerName] = useState(null);
    // A ref, because a second tap can arrive before the next render.
    const hasWriteStartedRef = useRef(false);
    const form = useForm({
        defaultValues,
        resolver: values => validateForm(createSchema(new Date()), values),
    });

    // Closing after the render lets the sheet see that nothing is unsaved.
    useEffect(() => {
        if (writeStatus === 'succeeded') {
            navigation.goBack();
        }
    }, [navigation, writeStatus]);

    async function writeAndClose(write) {
        if (hasWriteStartedRef.current) {
            return;
        }
        hasWriteStartedRef.current = true;
        setWriteStatus('idle');
        try {
            await dispatch(write);
            setWriteStatus('succeeded');
        } catch {
            hasWriteStartedRef.current = false;
            setWriteStatus('failed');
        }
    }

    function togglePicker(pickerName) {
        Keyboard.dismiss();
        setOpenPickerName(pickerName === openPickerName ? null : pickerName);
    }

    return {
        form,
        writeAndClose,
        pickers: { openName: openPickerName, toggle: togglePicker, close: () => setOpenPickerName(null) },
        sheetProps: {
            hasUnsavedChanges: form.formState.isDirty && writeStatus !== 'succeeded',
            hasSaveFailed: writeStatus === 'failed',
            onSave: () => form.handleSubmit(values => writeAndClose(createWrite(values)))(),
            onCancel: () => navigation.goBack(),
        },
    };
}
