import {
    archiveApplication,
    changeStatus,
    createApplication,
    editApplication,
    sortApplications,
    unarchiveApplication,
} from '../../src/domain/applications';
import { buildApplication, buildApplicationFields } from '../support/builders';

const NOW = '2027-01-09T10:00:00.000Z';
const ACTIVE = { archived: false, archivedReason: null };
const AUTO_ARCHIVED = { archived: true, archivedReason: 'auto_declined' };
const MANUALLY_ARCHIVED = { archived: true, archivedReason: 'manual' };

test('a new application has one history entry', () => {
    const application = createApplication(buildApplicationFields({ status: 'interview' }), 'id', NOW);

    expect(application.statusHistory).toEqual([{ status: 'interview', changedAt: NOW }]);
});

test('an application created as declined is archived', () => {
    expect(createApplication(buildApplicationFields({ status: 'declined' }), 'id', NOW)).toMatchObject(
        AUTO_ARCHIVED,
    );
});

test('a status change is appended to the history', () => {
    const application = buildApplication();

    expect(changeStatus(application, 'offer', NOW).statusHistory).toEqual([
        ...application.statusHistory,
        { status: 'offer', changedAt: NOW },
    ]);
});

test.each([null, 'manual'])('declining archives automatically when archivedReason is %p', archivedReason => {
    expect(changeStatus(buildApplication({ archivedReason }), 'declined', NOW)).toMatchObject(AUTO_ARCHIVED);
});

test('leaving declined reverses an automatic archive', () => {
    expect(
        changeStatus(buildApplication({ status: 'declined', ...AUTO_ARCHIVED }), 'offer', NOW),
    ).toMatchObject(ACTIVE);
});

test('unarchiving keeps the declined status', () => {
    const application = buildApplication({ status: 'declined', ...AUTO_ARCHIVED });

    expect(unarchiveApplication(application, NOW)).toMatchObject({ status: 'declined', ...ACTIVE });
});

test('a declined application archived by hand stays archived on a status change', () => {
    const application = archiveApplication(buildApplication({ status: 'declined' }), NOW);

    expect(changeStatus(application, 'interview', NOW)).toMatchObject(MANUALLY_ARCHIVED);
});

test('an edit sets updatedAt', () => {
    expect(editApplication(buildApplication(), { notes: 'Remote' }, NOW)).toMatchObject({
        notes: 'Remote',
        updatedAt: NOW,
    });
});

test('an edit that changes nothing keeps updatedAt', () => {
    const application = buildApplication();

    expect(editApplication(application, { title: application.title }, NOW)).toBe(application);
});

test('the order is dateApplied descending, then createdAt descending, then id', () => {
    const applications = [
        buildApplication({ id: 'older-date', dateApplied: '2027-01-04', createdAt: NOW }),
        buildApplication({ id: 'tie-b' }),
        buildApplication({ id: 'tie-a' }),
        buildApplication({ id: 'z-created-later', createdAt: NOW }),
    ];

    expect(sortApplications(applications).map(({ id }) => id)).toEqual([
        'z-created-later',
        'tie-a',
        'tie-b',
        'older-date',
    ]);
});
