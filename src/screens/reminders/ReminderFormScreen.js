import { useState } from 'react';
import { useSelector } from 'react-redux';
import { Button, ConfirmDialog, FormSheet, FormTextField } from '../../components/common';
import { FireAtFields } from '../../components/reminders/FireAtFields';
import { createReminderFormSchema } from '../../domain/formSchemas';
import { getDefaultMessage, getPresetFireAt } from '../../domain/reminders';
import { useSheetForm } from '../../hooks/useSheetForm';
import { selectApplication, selectReminder } from '../../store/selectors/documentSelectors';
import { selectToday } from '../../store/slices/clockSlice';
import { addReminder, deleteReminder, saveReminderEdit } from '../../store/thunks/reminderThunks';

const DEFAULT_PRESET_DAY_COUNT = 7;

/** Edits `route.params.reminderId`, or adds a reminder to `applicationId` when there is none. */
export function ReminderFormScreen({ route }) {
    const { applicationId, reminderId } = route.params;
    const today = useSelector(selectToday);
    const application = useSelector(state => selectApplication(state, applicationId));
    const reminder = useSelector(state => selectReminder(state, reminderId));
    const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
    const { form, pickers, sheetProps, writeAndClose } = useSheetForm({
        defaultValues: {
            fireAt: reminder?.fireAt ?? getPresetFireAt(today, DEFAULT_PRESET_DAY_COUNT),
            message: reminder?.message ?? getDefaultMessage(application),
        },
        createSchema: createReminderFormSchema,
        createWrite: values =>
            reminderId ? saveReminderEdit(reminderId, values) : addReminder(applicationId, values),
    });

    function confirmDelete() {
        setIsConfirmingDelete(false);
        writeAndClose(deleteReminder(reminderId));
    }

    return (
        <FormSheet
            title={reminderId ? 'Edit reminder' : 'Add reminder'}
            subtitle={`${application.title} at ${application.company}`}
            {...sheetProps}
        >
            <FireAtFields form={form} pickers={pickers} today={today} />
            <FormTextField
                form={form}
                name="message"
                label="Message"
                multiline
                returnKeyType="done"
                submitBehavior="blurAndSubmit"
            />
            {reminderId && (
                <Button
                    label="Delete reminder"
                    icon="trash-2"
                    variant="outlinedDestructive"
                    onPress={() => setIsConfirmingDelete(true)}
                />
            )}
            {isConfirmingDelete && (
                <ConfirmDialog
                    icon="trash-2"
                    title="Delete this reminder?"
                    message="It won't alert you, and this can't be undone."
                    confirmLabel="Delete"
                    onConfirm={confirmDelete}
                    onCancel={() => setIsConfirmingDelete(false)}
                />
            )}
        </FormSheet>
    );
}
