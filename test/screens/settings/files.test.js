import { fireEvent, screen } from '@testing-library/react-native';
import { FileError } from '../../../src/domain/files';
import { buildApplication } from '../../support/builders';
import { encodeText, readFixture } from '../../support/fixtures';
import { renderApp } from '../../support/renderApp';
import { getRowTitles, pressButton, pressRadio } from '../../support/userActions';

const BACKUP_BYTES = readFixture('version1/backup.json');

async function renderSettings() {
    const device = await renderApp({ applications: [buildApplication({ title: 'Designer' })] });
    await pressButton('Settings');
    return device;
}

async function renderWithPickedFile(buttonName, bytes) {
    const device = await renderSettings();
    device.files.fileToPick = { name: 'file', bytes };
    await pressButton(buttonName);
    return device;
}

const renderRestore = bytes => renderWithPickedFile('Restore a backup', bytes);
const renderImport = bytes => renderWithPickedFile('Import from a spreadsheet', bytes);

describe('saving', () => {
    test('a backup shows when it was saved', async () => {
        await renderSettings();

        await pressButton(/Save a backup/);

        expect(screen.getByText('Last saved 9 Jan')).toBeOnTheScreen();
    });

    test('an export writes a dated CSV file', async () => {
        const { files } = await renderSettings();

        await pressButton('Export to a spreadsheet');

        expect(files.savedFiles).toEqual([
            {
                fileName: expect.stringMatching(/^offerbound-applications-2027-01-09-\d{6}\.csv$/),
                mimeType: 'text/csv',
                text: expect.stringContaining('Designer,Northwind'),
            },
        ]);
    });

    test('shows progress until it ends', async () => {
        const { files } = await renderSettings();
        jest.spyOn(files, 'saveFile').mockReturnValue(new Promise(() => {}));

        await pressButton(/Save a backup/);

        expect(screen.getByText('Saving a backup…')).toBeOnTheScreen();
    });

    test('reports a failure', async () => {
        const { files } = await renderSettings();
        jest.spyOn(files, 'saveFile').mockRejectedValue(new Error('ENOSPC'));

        await pressButton(/Save a backup/);

        expect(screen.getByText("Couldn't save a backup")).toBeOnTheScreen();
    });
});

describe('a restore', () => {
    test('shows what the backup holds and what it replaces', async () => {
        await renderRestore(BACKUP_BYTES);

        expect(screen.getByText('3 applications, 2 reminders and 1 link')).toBeOnTheScreen();
        expect(screen.getByText('1 application, 0 reminders and 0 links')).toBeOnTheScreen();
    });

    test.each([
        ['Restore', 'Backend Developer'],
        ['Cancel', 'Designer'],
    ])('answered with %p leaves the row %p', async (answer, expectedTitle) => {
        await renderRestore(BACKUP_BYTES);

        await pressButton(answer);
        await pressButton('Back');

        expect(getRowTitles()).toEqual([expectedTitle]);
    });

    test.each([
        [/cut short/, BACKUP_BYTES.slice(0, 300)],
        [/isn't an Offerbound backup/, encodeText('{}')],
        [/newer version/, encodeText('{"format":"offerbound-backup","schemaVersion":2}')],
    ])('is refused with %p', async (expectedMessage, bytes) => {
        await renderRestore(bytes);

        expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    });

    test('is refused for a file over the size limit', async () => {
        const { files } = await renderSettings();
        jest.spyOn(files, 'pickFile').mockRejectedValue(new FileError('too_large', 'Too large'));

        await pressButton('Restore a backup');

        expect(screen.getByText(/larger than 50 MB/)).toBeOnTheScreen();
    });
});

describe('an import', () => {
    test('previews the counts', async () => {
        await renderImport(
            encodeText('Role,Company,Date\nQA,Orchard,2027-01-04\nDesigner,Northwind,2027-01-05\nQA,,\nQA,,'),
        );

        ['Ready: 1', 'Already here: 1', 'Skipped: 2'].forEach(label =>
            expect(screen.getByLabelText(label)).toBeOnTheScreen(),
        );
    });

    test.each([
        ['a skipped row', 'QA,,2027-01-04,', ['Row 2', 'No company']],
        [
            'a shortened value',
            `${'x'.repeat(121)},Orchard,2027-01-04,`,
            ['Row 2', 'Job title cut to 120 characters'],
        ],
        ['an unrecognised status word', 'QA,Orchard,2027-01-04,on hold', ['on hold · 1', 'Not recognised']],
    ])('lists %s', async (_, row, expectedTexts) => {
        await renderImport(encodeText(`Role,Company,Date,Status\n${row}`));

        expectedTexts.forEach(text => expect(screen.getByText(text)).toBeOnTheScreen());
    });

    test('adds the rows in one write', async () => {
        const { backend } = await renderImport(readFixture('spreadsheets/linkedin.csv'));
        const setMany = jest.spyOn(backend, 'setMany');

        await pressButton('Import 2 applications');

        expect(getRowTitles()).toEqual(['API Developer', 'Backend Developer', 'Designer']);
        expect(setMany).toHaveBeenCalledTimes(1);
    });

    test('can be tried again after a failed write', async () => {
        const device = await renderImport(readFixture('spreadsheets/linkedin.csv'));
        device.backend.failNextWrite();
        await pressButton('Import 2 applications');

        await pressButton('Import 2 applications');

        expect(await device.readStored('applications')).toHaveLength(3);
    });

    test('takes a column that the user matches', async () => {
        await renderImport(encodeText('Stelle,Company,Date\nEntwicklerin,Nordlicht,2027-01-04'));

        await pressButton(/^Job title/);
        await pressRadio('Stelle');
        await pressButton('Import 1 application');

        expect(getRowTitles()).toContain('Entwicklerin');
    });

    test('skips the rows of a status word that the user maps to Skipped', async () => {
        await renderImport(readFixture('spreadsheets/incomplete-rows.csv'));

        await pressButton(/on hold/);
        await pressRadio('Skipped');

        expect(screen.getByLabelText('Skipped: 5')).toBeOnTheScreen();
    });

    test("takes rows with invalid dates once today's date is switched on", async () => {
        await renderImport(readFixture('spreadsheets/incomplete-rows.csv'));

        fireEvent(screen.getByRole('switch'), 'valueChange', true);

        expect(screen.getByLabelText('Ready: 5')).toBeOnTheScreen();
    });

    test('of another encoding says how to save the file', async () => {
        await renderImport(readFixture('spreadsheets/windows-1252.csv'));

        expect(screen.getByText(/save it as "CSV UTF-8"/)).toBeOnTheScreen();
    });
});
