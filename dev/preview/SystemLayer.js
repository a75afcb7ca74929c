import { useRenderOnChange } from './useRenderOnChange';

/** What the operating system draws above the app: the permission prompt and notification banners. */
export function SystemLayer({ notifications, topInset }) {
    const { system, events, answerPrompt, isPromptOpen } = notifications;
    useRenderOnChange(events);
    return (
        <div className="system-layer" style={{ top: topInset + 8 }}>
            {isPromptOpen() && (
                <div className="card">
                    <strong>“Offerbound” would like to send you notifications</strong>
                    <div className="controls">
                        <button onClick={() => answerPrompt('denied')}>Don’t allow</button>
                        <button onClick={() => answerPrompt('granted')}>Allow</button>
                    </div>
                </div>
            )}
            {system.getDisplayedNotifications().map(({ id, title, body }) => (
                <button key={id} className="card" onClick={() => system.tapNotification(id)}>
                    <strong>{title}</strong>
                    {body}
                </button>
            ))}
        </div>
    );
}
