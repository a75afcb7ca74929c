import { useWindowLayout } from '../../hooks/useWindowLayout';
import { ListRow, ToneChip } from '../common';

const CHIPS = {
    granted: { label: 'Allowed', tone: 'success' },
    denied: { label: 'Off', tone: 'warning' },
    undetermined: { label: 'Not set', tone: 'neutral' },
};

/** `permission` is null until the system has answered. With large text, the status goes under the title. */
export function PermissionRow({ permission, ...rowProps }) {
    const { isSingleColumn } = useWindowLayout();
    const chip = CHIPS[permission];
    const statusProps = isSingleColumn
        ? { subtitle: chip?.label }
        : { trailing: chip && <ToneChip {...chip} /> };
    return (
        <ListRow
            trailingIcon={permission === 'undetermined' ? 'chevron-right' : 'external-link'}
            {...rowProps}
            {...statusProps}
        />
    );
}
