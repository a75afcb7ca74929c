import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { buildApplication } from '../../support/builders';
import { renderApp } from '../../support/renderApp';
import { getTexts, openApplication, pressButton, pressElement, pressRadio } from '../../support/userActions';

async function renderDetail(overrides) {
    await renderApp({ applications: [buildApplication(overrides)] });
    await openApplication('Backend Developer');
}

function getTextsFrom(firstText, count) {
    const texts = getTexts(screen.root);
    return texts.slice(texts.indexOf(firstText) + 1).slice(0, count);
}

test('the details give the dates and the archive state', async () => {
    await renderDetail({ updatedAt: '2027-01-09T09:40:00.000Z' });

    expect(getTextsFrom('Details', 8)).toEqual([
        'Date applied',
        '5 Jan 2027',
        'Archived',
        'No',
        'Created',
        expect.stringMatching(/^Tue 5 Jan, 10:00/),
        'Updated',
        expect.stringMatching(/^Today, 0?9:40/),
    ]);
});

test('one tap changes the status and adds it to the history', async () => {
    await renderDetail();

    await pressRadio('Interview');

    expect(getTextsFrom('History', 4)).toEqual(['Interview', 'Today', 'Applied', '5 Jan']);
});

test('a status change can be undone', async () => {
    await renderDetail();
    await pressRadio('Declined');

    await pressButton('Undo');

    expect(screen.getByRole('radio', { name: 'Applied' })).toBeChecked();
});

test('Archive shows the archive notice', async () => {
    await renderDetail();

    await pressButton('Archive');

    expect(screen.getByText('Archived by you')).toBeOnTheScreen();
});

test('Unarchive removes the archive notice', async () => {
    await renderDetail();
    await pressRadio('Declined');

    await pressButton('Unarchive');

    expect(screen.queryByText('Archived when declined')).not.toBeOnTheScreen();
});

test('a confirmed Delete returns to the list without the application', async () => {
    await renderDetail();

    await pressButton('Delete');
    await pressButton('Delete');

    expect(screen.getByText('No applications yet')).toBeOnTheScreen();
});

test.each([
    { notes: 'Read https://northwind.example/a_(b).' },
    { postingUrl: 'https://northwind.example/a_(b)' },
])('the URL in %p opens the browser', async overrides => {
    await renderDetail(overrides);

    await pressElement(screen.getByRole('link'));

    expect(Linking.openURL).toHaveBeenCalledWith('https://northwind.example/a_(b)');
});

test('a stored link with another scheme never reaches the system', async () => {
    await renderDetail({ postingUrl: 'tel:123' });

    await pressElement(screen.getByRole('link'));

    expect(Linking.openURL).not.toHaveBeenCalled();
});
