import { screen } from '@testing-library/react-native';
import { buildApplication } from '../../support/builders';
import { readFixture } from '../../support/fixtures';
import { advanceTime, launchApp, prepareDevice, renderApp } from '../../support/renderApp';
import { getRowTitles, openApplication, pressButton, pressTab } from '../../support/userActions';

const applications = [buildApplication({ title: 'Designer' })];

async function launchAfter(injectFault) {
    const device = await prepareDevice({ applications });
    await injectFault(device);
    await launchApp(device);
    return device;
}

test('no empty state shows before the documents are read', async () => {
    await launchAfter(({ backend }) => jest.spyOn(backend, 'getMany').mockReturnValue(new Promise(() => {})));
    await advanceTime(1000);

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
    expect(screen.queryByText('No applications yet')).not.toBeOnTheScreen();
});

test('a failed read of the applications can be tried again', async () => {
    await launchAfter(({ backend }) => backend.failNextRead('applications'));
    expect(screen.getByText("Couldn't load your applications")).toBeOnTheScreen();

    await pressButton('Try again');

    expect(getRowTitles()).toEqual(['Designer']);
});

test('a failed read of the reminders is reported above the list', async () => {
    await launchAfter(({ backend }) => backend.failNextRead('reminders'));

    expect(screen.getByText("Couldn't load your reminders")).toBeOnTheScreen();
});

test('a failed read of the links is not shown as an empty CV tab', async () => {
    await launchAfter(({ backend }) => backend.failNextRead('cvLinks'));

    await pressTab('CV');

    expect(screen.getByRole('heading', { name: "Couldn't load your links" })).toBeOnTheScreen();
});

test('data from a newer release asks for an update', async () => {
    await launchAfter(({ storage }) => storage.setItem('applications', '{"schemaVersion":2}'));

    expect(screen.getByText('Update Offerbound')).toBeOnTheScreen();
});

test('the banner for corrupt data restores a backup', async () => {
    const { files } = await launchAfter(({ storage }) => storage.setItem('applications', '{broken'));
    files.fileToPick = { name: 'backup.json', bytes: readFixture('version1/backup.json') };

    await pressButton('Restore a backup');
    await pressButton('Restore');

    expect(getRowTitles()).toEqual(['Backend Developer']);
});

test('the banner for corrupt data can be dismissed', async () => {
    await launchAfter(({ storage }) => storage.setItem('reminders', '{broken'));

    await pressButton('Dismiss');

    expect(screen.queryByText(/damaged/)).not.toBeOnTheScreen();
});

test('the app recovers from a rendering error with its data', async () => {
    await renderApp({ applications });
    console.error.mockImplementation(() => {});
    const brokenFormatter = jest.spyOn(Date.prototype, 'getMinutes').mockImplementation(() => {
        throw new Error('Simulated rendering error');
    });
    await openApplication('Designer');
    brokenFormatter.mockRestore();
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

    await pressButton('Try again');

    expect(getRowTitles()).toEqual(['Designer']);
});
