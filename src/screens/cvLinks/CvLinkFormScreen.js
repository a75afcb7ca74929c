import { useController, useWatch } from 'react-hook-form';
import { useState } from 'react';
import { useStore } from 'react-redux';
import {
    FormSheet,
    FormTextField,
    Icon,
    InlinePicker,
    OptionPicker,
    SelectField,
    URL_INPUT_PROPS,
} from '../../components/common';
import { CV_LINK_TYPE_ICONS, CV_LINK_TYPE_LABELS } from '../../config/labels';
import { findDuplicateLink } from '../../domain/cvLinks';
import { createCvLinkFormSchema } from '../../domain/formSchemas';
import { useSheetForm } from '../../hooks/useSheetForm';
import { selectSortedCvLinks } from '../../store/selectors/documentSelectors';
import { addCvLink, saveCvLinkEdit } from '../../store/thunks/cvLinkThunks';
import { findById } from '../../utils/collections';

const URL_PLACEHOLDERS = {
    github: 'github.com/you',
    linkedin: 'linkedin.com/in/you',
    portfolio: 'example.com',
    other: 'example.com',
};

function getFormValues({ type = 'github', label = CV_LINK_TYPE_LABELS[type], url = '' } = {}) {
    return { type, label, url };
}

/** Edits `route.params.linkId`, or adds a link when there is none. */
export function CvLinkFormScreen({ route }) {
    const linkId = route.params?.linkId;
    const store = useStore();
    // Read once, so that the closing sheet does not report the link it just saved as a duplicate.
    const [links] = useState(() => selectSortedCvLinks(store.getState()));
    const { form, pickers, sheetProps } = useSheetForm({
        defaultValues: getFormValues(findById(links, linkId)),
        createSchema: createCvLinkFormSchema,
        createWrite: values => (linkId ? saveCvLinkEdit(linkId, values) : addCvLink(values)),
    });
    const { field: typeField } = useController({ control: form.control, name: 'type' });
    const duplicateLink = findDuplicateLink(links, useWatch({ control: form.control, name: 'url' }), linkId);

    function changeType(type) {
        const isLabelEdited = form.getValues('label') !== CV_LINK_TYPE_LABELS[typeField.value];
        if (!isLabelEdited) {
            form.setValue('label', CV_LINK_TYPE_LABELS[type]);
        }
        typeField.onChange(type);
    }

    const typeProps = { labels: CV_LINK_TYPE_LABELS, value: typeField.value, onChange: changeType };
    return (
        <FormSheet title={linkId ? 'Edit link' : 'Add link'} {...sheetProps}>
            <SelectField
                label="Type"
                leading={<Icon name={CV_LINK_TYPE_ICONS[typeField.value]} size={17} color="onSurface" />}
                isOpen={pickers.openName === 'type'}
                onToggle={() => pickers.toggle('type')}
                {...typeProps}
            />
            {pickers.openName === 'type' && (
                <InlinePicker>
                    <OptionPicker {...typeProps} />
                </InlinePicker>
            )}
            <FormTextField form={form} name="label" nextName="url" label="Label" />
            <FormTextField
                form={form}
                name="url"
                label="URL"
                placeholder={URL_PLACEHOLDERS[typeField.value]}
                warning={duplicateLink && `You already saved this link as ${duplicateLink.label}`}
                returnKeyType="done"
                onSubmitEditing={sheetProps.onSave}
                {...URL_INPUT_PROPS}
            />
        </FormSheet>
    );
}
