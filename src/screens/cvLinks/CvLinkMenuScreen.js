import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { BottomSheet, ConfirmDialog, ListRow, Section } from '../../components/common';
import { ROUTES } from '../../config/routeNames';
import { deleteCvLink } from '../../store/thunks/cvLinkThunks';

/** Takes the whole link as a parameter, so that the sheet keeps its title while it closes after Delete. */
export function CvLinkMenuScreen({ navigation, route }) {
    const { link } = route.params;
    const dispatch = useDispatch();
    const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

    function confirmDelete() {
        setIsConfirmingDelete(false);
        navigation.goBack();
        dispatch(deleteCvLink(link.id));
    }

    return (
        <BottomSheet title={link.label} subtitle={link.url}>
            <Section isFlush>
                <ListRow
                    icon="edit-2"
                    title="Edit"
                    onPress={() => navigation.replace(ROUTES.cvLinkForm, { linkId: link.id })}
                />
                <ListRow
                    icon="trash-2"
                    title="Delete"
                    isDestructive
                    onPress={() => setIsConfirmingDelete(true)}
                />
            </Section>
            {isConfirmingDelete && (
                <ConfirmDialog
                    icon="trash-2"
                    title="Delete this link?"
                    message={`This removes ${link.label} from your links. It can't be undone.`}
                    confirmLabel="Delete"
                    onConfirm={confirmDelete}
                    onCancel={() => setIsConfirmingDelete(false)}
                />
            )}
        </BottomSheet>
    );
}
