let nextRecordNumber = 1;

function createRecordId(prefix) {
    return `${prefix}-${String(nextRecordNumber++).padStart(6, '0')}`;
}

/** The values of the application form. */
export function buildApplicationFields(overrides) {
    return {
        title: 'Backend Developer',
        company: 'Northwind',
        dateApplied: '2027-01-05',
        status: 'applied',
        postingUrl: '',
        notes: '',
        ...overrides,
    };
}

/** `archived` and `statusHistory` follow from `archivedReason` and `status` unless overridden. */
export function buildApplication(overrides = {}) {
    const { status = 'applied', archivedReason = null, createdAt = '2027-01-05T10:00:00.000Z' } = overrides;
    return {
        id: createRecordId('application'),
        ...buildApplicationFields(),
        archived: archivedReason !== null,
        archivedReason,
        statusHistory: [{ status, changedAt: createdAt }],
        createdAt,
        updatedAt: createdAt,
        ...overrides,
    };
}

export function buildReminder(application, overrides = {}) {
    const { id = createRecordId('reminder'), state = 'scheduled' } = overrides;
    return {
        id,
        applicationId: application.id,
        fireAt: new Date(2027, 0, 12, 9, 0).toISOString(),
        message: 'Chase the recruiter',
        notificationId: state === 'scheduled' ? id : null,
        state,
        createdAt: '2027-01-05T10:00:00.000Z',
        ...overrides,
    };
}

export function buildCvLink(overrides = {}) {
    return {
        id: createRecordId('link'),
        type: 'github',
        label: 'GitHub',
        url: 'https://github.com/example',
        position: 0,
        createdAt: '2027-01-05T10:00:00.000Z',
        ...overrides,
    };
}
