import { Icon, ToneChip } from '../common';

const CHIPS = {
    unscheduled: { label: 'Unscheduled', tone: 'warning' },
    past: { label: 'Past', tone: 'neutral' },
    missed: { label: 'Missed', tone: 'error' },
    cancelled: { label: 'Cancelled', tone: 'neutral' },
};

/** The end of a reminder's row: its state, or a chevron when it is simply pending. */
export function ReminderStateChip({ displayState }) {
    return CHIPS[displayState] ? (
        <ToneChip {...CHIPS[displayState]} />
    ) : (
        <Icon name="chevron-right" size={17} color="onSurfaceMuted" />
    );
}
