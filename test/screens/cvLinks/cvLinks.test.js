import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { buildCvLink } from '../../support/builders';
import { renderApp } from '../../support/renderApp';
import {
    chooseOption,
    fillField,
    longPressElement,
    performAction,
    pressButton,
    pressElement,
    pressTab,
} from '../../support/userActions';

const github = buildCvLink();
const talk = buildCvLink({ type: 'other', label: 'Talk', url: 'https://talks.example/7', position: 1 });

async function renderCvTab(cvLinks = [talk, github]) {
    const device = await renderApp({ cvLinks });
    await pressTab('CV');
    return device;
}

function getLink(label) {
    return screen.getByRole('link', { name: new RegExp(`^${label},`) });
}

async function fillNewLink(url) {
    await pressButton('Add link');
    await fillField('URL', url);
}

async function chooseMenuItem(label, itemName) {
    await pressButton(`More for ${label}`);
    await pressButton(itemName);
}

describe('the list', () => {
    test('has the specified empty state', async () => {
        await renderCvTab([]);

        expect(screen.getByText('Add your GitHub, LinkedIn or portfolio link')).toBeOnTheScreen();
    });

    test('says when the browser cannot open a link', async () => {
        await renderCvTab();
        Linking.openURL.mockRejectedValue(new Error('No browser'));

        await pressElement(getLink('GitHub'));

        expect(screen.getByText("Couldn't open this link")).toBeOnTheScreen();
    });

    test.each([
        ['a long press', () => longPressElement(getLink('GitHub'))],
        ['the copy button', () => pressButton('Copy GitHub')],
    ])('copies a URL on %s', async (_, copyLink) => {
        const { clipboard } = await renderCvTab();

        await copyLink();

        expect(clipboard.setString).toHaveBeenCalledWith(github.url);
        expect(screen.getByText('Link copied')).toBeOnTheScreen();
    });

    test('copies all links in order', async () => {
        const { clipboard } = await renderCvTab();

        await pressButton('Copy all');

        expect(clipboard.setString).toHaveBeenCalledWith(
            'GitHub: https://github.com/example\nTalk: https://talks.example/7',
        );
    });

    test.each([
        ['GitHub', 'Move down'],
        ['Talk', 'Move up'],
    ])('stores the order after %s gets %p', async (label, actionLabel) => {
        const device = await renderCvTab();

        await performAction(getLink(label), actionLabel);

        expect(await device.readStored('cvLinks')).toMatchObject([
            { label: 'Talk', position: 0 },
            { label: 'GitHub', position: 1 },
        ]);
    });

    test('renumbers positions from 0 after a confirmed Delete', async () => {
        const device = await renderCvTab();

        await chooseMenuItem('GitHub', 'Delete');
        await pressButton('Delete');

        expect(await device.readStored('cvLinks')).toMatchObject([{ label: 'Talk', position: 0 }]);
    });
});

describe('the link sheet', () => {
    test('prefills the label from the type', async () => {
        await renderCvTab();
        await pressButton('Add link');

        await chooseOption('Type', 'LinkedIn');

        expect(screen.getByLabelText('Label')).toHaveDisplayValue('LinkedIn');
    });

    test('keeps an edited label when the type changes', async () => {
        await renderCvTab();
        await chooseMenuItem('Talk', 'Edit');

        await chooseOption('Type', 'Portfolio');

        expect(screen.getByLabelText('Label')).toHaveDisplayValue('Talk');
    });

    test('saves an edit in place', async () => {
        const device = await renderCvTab([github]);
        await chooseMenuItem('GitHub', 'Edit');

        await fillField('Label', 'Code');
        await pressButton('Save');

        expect(await device.readStored('cvLinks')).toEqual([{ ...github, label: 'Code' }]);
    });

    test('asks for the URL keyboard without autocorrect', async () => {
        await renderCvTab();

        await pressButton('Add link');

        expect(screen.getByLabelText('URL').props).toMatchObject({ inputMode: 'url', autoCorrect: false });
    });

    test('rejects another scheme inline', async () => {
        await renderCvTab();
        await fillNewLink('mailto:jobs@example.com');

        await pressButton('Save');

        expect(screen.getByText('Enter a web address, like example.com')).toBeOnTheScreen();
    });

    test('warns of a duplicate URL and still saves it', async () => {
        const device = await renderCvTab();
        await fillNewLink('GitHub.com/example/');
        expect(screen.getByText('You already saved this link as GitHub')).toBeOnTheScreen();

        await pressButton('Save');

        expect(await device.readStored('cvLinks')).toHaveLength(3);
    });

    test('does not call the edited link its own duplicate', async () => {
        await renderCvTab();

        await chooseMenuItem('GitHub', 'Edit');

        expect(screen.queryByText(/already saved/)).not.toBeOnTheScreen();
    });

    test('asks before discarding a change', async () => {
        await renderCvTab();
        await fillNewLink('example.com');

        await pressButton('Cancel');

        expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
    });

    test('keeps its contents when the write fails', async () => {
        const { backend } = await renderCvTab();
        await fillNewLink('example.com');
        backend.failNextWrite();

        await pressButton('Save');

        expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
        expect(screen.getByLabelText('URL')).toHaveDisplayValue('example.com');
    });
});
