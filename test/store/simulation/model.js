// A second, much simpler statement of the data rules. Titles, messages and labels are unique, and stand for ids.

export function createModel({ applications, reminders, cvLinks }) {
    const titlesById = new Map(applications.map(({ id, title }) => [id, title]));
    return {
        applications: Object.fromEntries(
            applications.map(({ title, status, archivedReason, notes }) => [
                title,
                { status, archivedReason, notes },
            ]),
        ),
        reminders: Object.fromEntries(
            reminders.map(({ message, applicationId, fireAt, state }) => [
                message,
                { title: titlesById.get(applicationId), fireAt, isCancelled: state === 'cancelled' },
            ]),
        ),
        links: [...cvLinks]
            .sort((first, second) => first.position - second.position)
            .map(({ label, url }) => ({ label, url })),
    };
}

export function cloneModel(model) {
    return JSON.parse(JSON.stringify(model));
}

export function addModelApplication(model, title, status) {
    model.applications[title] = {
        status,
        archivedReason: status === 'declined' ? 'auto_declined' : null,
        notes: '',
    };
}

function setArchivedReason(model, title, archivedReason) {
    if (archivedReason !== null && model.applications[title].archivedReason === null) {
        Object.values(model.reminders)
            .filter(reminder => reminder.title === title && new Date(reminder.fireAt) > new Date())
            .forEach(reminder => Object.assign(reminder, { isCancelled: true }));
    }
    model.applications[title].archivedReason = archivedReason;
}

export function setModelArchived(model, title, isArchived) {
    const application = model.applications[title];
    if (application) {
        setArchivedReason(model, title, isArchived ? (application.archivedReason ?? 'manual') : null);
    }
}

export function setModelStatus(model, title, status) {
    const application = model.applications[title];
    if (!application || application.status === status) {
        return;
    }
    application.status = status;
    if (status === 'declined') {
        setArchivedReason(model, title, 'auto_declined');
    } else if (application.archivedReason === 'auto_declined') {
        setArchivedReason(model, title, null);
    }
}

export function deleteModelApplication(model, title) {
    delete model.applications[title];
    model.reminders = Object.fromEntries(
        Object.entries(model.reminders).filter(([, reminder]) => reminder.title !== title),
    );
}
