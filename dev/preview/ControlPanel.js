import { useRenderOnChange } from './useRenderOnChange';

const DATA_SETS = ['empty', 'sample', '300', '3000'];
const PERMISSIONS = ['granted', 'denied', 'undetermined'];

function ControlGroup({ title, children }) {
    return (
        <section>
            <h2>{title}</h2>
            <div className="controls">{children}</div>
        </section>
    );
}

export function ControlPanel({ backend, notifications: { system, events } }) {
    useRenderOnChange(events);
    const pendingNotifications = system
        .getPendingNotifications()
        .sort((first, second) => first.fireAt.localeCompare(second.fireAt));

    function changePermission(permission) {
        system.setPermission(permission);
        // On a phone the user now returns from the system settings, which foregrounds the app.
        document.dispatchEvent(new Event('visibilitychange'));
    }

    return (
        <aside className="card panel">
            <h1>Preview controls</h1>
            <ControlGroup title="Replace the stored data">
                {DATA_SETS.map(dataSet => (
                    <button key={dataSet} onClick={() => location.assign(`?data=${dataSet}`)}>
                        {dataSet}
                    </button>
                ))}
            </ControlGroup>
            <ControlGroup title="Notification permission">
                {PERMISSIONS.map(permission => (
                    <button
                        key={permission}
                        aria-pressed={permission === system.getPermission()}
                        onClick={() => changePermission(permission)}
                    >
                        {permission}
                    </button>
                ))}
            </ControlGroup>
            <ControlGroup title={`Pending notifications: ${pendingNotifications.length}`}>
                <button
                    disabled={pendingNotifications.length === 0}
                    onClick={() => system.fireNotification(pendingNotifications[0].id)}
                >
                    Fire the earliest
                </button>
            </ControlGroup>
            <ControlGroup title="Storage faults">
                <button onClick={backend.failNextWrite}>Fail the next write</button>
                <button onClick={() => location.assign('?failRead=applications')}>
                    Restart with a failed read
                </button>
            </ControlGroup>
        </aside>
    );
}
