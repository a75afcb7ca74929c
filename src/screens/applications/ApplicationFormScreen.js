import { useMemo, useState } from 'react';
import { useSelector, useStore } from 'react-redux';
import { DateAndStatusFields } from '../../components/applications/DateAndStatusFields';
import { TitleAndCompanyFields } from '../../components/applications/TitleAndCompanyFields';
import { FormSheet, FormTextField, URL_INPUT_PROPS } from '../../components/common';
import { createApplicationFormSchema } from '../../domain/formSchemas';
import { useSheetForm } from '../../hooks/useSheetForm';
import { selectSortedApplications } from '../../store/selectors/documentSelectors';
import { selectToday } from '../../store/slices/clockSlice';
import { addApplication, saveApplicationEdit } from '../../store/thunks/applicationThunks';
import { findById } from '../../utils/collections';

function getFormValues(today, application = {}) {
    const {
        title = '',
        company = '',
        dateApplied = today,
        status = 'applied',
        postingUrl = '',
        notes = '',
    } = application;
    return { title, company, dateApplied, status, postingUrl, notes };
}

/** Edits `route.params.applicationId`, or creates an application when there is none. */
export function ApplicationFormScreen({ route }) {
    const applicationId = route.params?.applicationId;
    const store = useStore();
    const today = useSelector(selectToday);
    // Read once, so that the closing sheet does not report the record it just saved as an earlier one.
    const [applications] = useState(() => selectSortedApplications(store.getState()));
    const application = useMemo(() => findById(applications, applicationId), [applications, applicationId]);
    const otherApplications = useMemo(
        () => applications.filter(other => other !== application),
        [applications, application],
    );
    const { form, pickers, sheetProps } = useSheetForm({
        defaultValues: getFormValues(today, application),
        createSchema: createApplicationFormSchema,
        createWrite: values =>
            applicationId ? saveApplicationEdit(applicationId, values) : addApplication(values),
    });
    return (
        <FormSheet title={applicationId ? 'Edit application' : 'New application'} {...sheetProps}>
            <TitleAndCompanyFields
                form={form}
                otherApplications={otherApplications}
                today={today}
                autoFocus={!applicationId}
            />
            <DateAndStatusFields form={form} pickers={pickers} today={today} />
            <FormTextField
                form={form}
                name="postingUrl"
                nextName="notes"
                label="Job link"
                placeholder="Optional"
                {...URL_INPUT_PROPS}
            />
            <FormTextField
                form={form}
                name="notes"
                label="Notes"
                placeholder="Contact, salary, location, anything else"
                multiline
            />
        </FormSheet>
    );
}
