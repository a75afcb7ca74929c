/** Builds the argument of a scheduler's `schedule`. */
export function buildNotification({ reminderId = 'reminder-1', ...overrides } = {}) {
    return {
        fireAt: '2099-03-02T09:00:00.000Z',
        title: 'Northwind',
        body: 'Follow up on Backend Developer',
        data: { applicationId: 'application-1', reminderId },
        ...overrides,
    };
}
