import { fireEvent, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { buildApplication } from '../../support/builders';
import { renderApp, waitUntilIdle } from '../../support/renderApp';
import {
    addApplication,
    chooseOption,
    fillField,
    fillNewApplication,
    getButton,
    openApplication,
    pickDateTime,
    pressAndroidBack,
    pressButton,
    testOnAndroid,
    testOnIos,
} from '../../support/userActions';

test('every field is stored', async () => {
    const device = await renderApp();
    await fillNewApplication(' Designer ', 'Orchard');
    await pickDateTime('Date applied', new Date(2026, 11, 31, 23, 30));
    await chooseOption('Status', 'Interview');
    await fillField('Job link', 'orchard.example/7');
    await fillField('Notes', 'Remote');

    await pressButton('Save');

    expect(await device.readStored('applications')).toMatchObject([
        {
            title: 'Designer',
            company: 'Orchard',
            dateApplied: '2026-12-31',
            status: 'interview',
            postingUrl: 'https://orchard.example/7',
            notes: 'Remote',
        },
    ]);
});

test.each([
    ['America/Los_Angeles', 23],
    ['Pacific/Auckland', 0],
])('the date defaults to the local day in %s at hour %p', async (timeZone, hour) => {
    setTimeZone(timeZone);
    const device = await renderApp({ now: new Date(2027, 0, 31, hour, 30) });

    await addApplication('Designer', 'Orchard');

    expect(await device.readStored('applications')).toMatchObject([{ dateApplied: '2027-01-31' }]);
});

test('two fast taps on Save create one record', async () => {
    const device = await renderApp();
    await fillNewApplication('Designer', 'Orchard');

    fireEvent.press(getButton('Save'));
    fireEvent.press(getButton('Save'));
    await waitUntilIdle();

    expect(await device.readStored('applications')).toHaveLength(1);
});

test('pasted text over the limit is kept, with its count', async () => {
    await renderApp();

    await fillNewApplication('x'.repeat(130), 'Orchard');

    expect(screen.getByLabelText('Job title')).toHaveDisplayValue('x'.repeat(130));
    expect(screen.getByText('Too long: 130 of 120 characters')).toBeOnTheScreen();
});

test('an error goes away when its field is corrected', async () => {
    await renderApp();
    await addApplication('', 'Orchard');

    await fillField('Job title', 'Designer');

    expect(screen.queryByText('Enter a job title')).not.toBeOnTheScreen();
});

testOnIos('the status wheel is hidden until its field is pressed', async () => {
    await renderApp();

    await pressButton('Add application');

    expect(screen.queryByTestId('option-picker')).not.toBeOnTheScreen();
});

describe('when the write fails', () => {
    async function renderFailedSave() {
        const device = await renderApp();
        device.backend.failNextWrite();
        await addApplication('Designer', 'Orchard');
        return device;
    }

    test('the form says so and keeps its contents', async () => {
        await renderFailedSave();

        expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
        expect(screen.getByLabelText('Job title')).toHaveDisplayValue('Designer');
    });

    test('Save can be tried again', async () => {
        const device = await renderFailedSave();

        await pressButton('Save');

        expect(await device.readStored('applications')).toHaveLength(1);
    });
});

describe('closing', () => {
    test('an unchanged form asks nothing', async () => {
        await renderApp();
        await pressButton('Add application');

        await pressButton('Cancel');

        expect(screen.getByText('No applications yet')).toBeOnTheScreen();
    });

    test.each(['Cancel', 'Close'])(
        'a changed form with %p asks first, and can keep the text',
        async buttonName => {
            await renderApp();
            await fillNewApplication('Designer', '');

            await pressButton(buttonName);
            await pressButton('Keep editing');

            expect(screen.getByLabelText('Job title')).toHaveDisplayValue('Designer');
        },
    );

    test('a changed form succeeds with Discard', async () => {
        await renderApp();
        await fillNewApplication('Designer', 'Orchard');

        await pressButton('Cancel');
        await pressButton('Discard');

        expect(screen.getByText('No applications yet')).toBeOnTheScreen();
    });

    testOnAndroid('a changed form with Android Back asks first', async () => {
        await renderApp();
        await fillNewApplication('Designer', '');

        await pressAndroidBack();

        expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
    });

    testOnAndroid('the discard question with Android Back returns to the form', async () => {
        await renderApp();
        await fillNewApplication('Designer', '');
        await pressButton('Cancel');

        await pressAndroidBack();

        expect(screen.getByLabelText('Job title')).toHaveDisplayValue('Designer');
    });
});

describe('with earlier applications', () => {
    const applications = [
        buildApplication(),
        buildApplication({
            title: 'Designer',
            company: 'Société Lumière',
            dateApplied: '2026-11-04',
            status: 'declined',
            archivedReason: 'auto_declined',
        }),
    ];

    test('a suggested title fills its field', async () => {
        await renderApp({ applications });
        await pressButton('Add application');

        await pressButton('Designer');

        expect(screen.getByLabelText('Job title')).toHaveDisplayValue('Designer');
    });

    test('a suggested company moves the focus to the next field', async () => {
        await renderApp({ applications });
        await fillNewApplication('QA', 'north');

        await pressButton('Northwind');

        expect(TextInput.prototype.focus.mock.contexts.at(-1).props['aria-label']).toBe('Job link');
    });

    test('a notice names the archived application to the same company', async () => {
        await renderApp({ applications });

        await fillNewApplication('QA', 'societe  lumiere');

        expect(
            screen.getByText('You applied here on 4 Nov 2026 and were declined: Designer'),
        ).toBeOnTheScreen();
    });

    test('the same job can be saved again', async () => {
        const device = await renderApp({ applications });

        await addApplication('Backend Developer', 'Northwind');

        expect(await device.readStored('applications')).toHaveLength(3);
    });

    test('an application is not its own earlier application', async () => {
        await renderApp({ applications });
        await openApplication('Backend Developer');

        await pressButton('Edit');

        expect(screen.queryByText(/You applied here/)).not.toBeOnTheScreen();
    });
});
