import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, StatusBar, StyleSheet, useColorScheme } from 'react-native';
import { buildApplication, buildCvLink, buildReminder } from '../../support/builders';
import { renderApp } from '../../support/renderApp';
import {
    addApplication,
    getRow,
    openApplication,
    performAction,
    pressButton,
    pressTab,
} from '../../support/userActions';

const application = buildApplication();
const documents = {
    applications: [application],
    reminders: [buildReminder(application)],
    cvLinks: [buildCvLink()],
};
const CONTROL_ROLES = /^(button|link|radio|tab)$/;

function getTouchHeight({ props }) {
    const { height, minHeight } = StyleSheet.flatten(props.style);
    return (height ?? minHeight) + 2 * (props.hitSlop ?? 0);
}

describe.each([
    ['the list', async () => {}],
    ['the detail', () => openApplication(application.title)],
    ['the application form', () => pressButton('Add application')],
    ['the reminder form', () => openApplication(application.title).then(() => pressButton('Add reminder'))],
    ['Follow-ups', () => pressButton('Follow-ups')],
    ['the CV tab', () => pressTab('CV')],
    ['Settings', () => pressButton('Settings')],
])('in %s', (_, openScreen) => {
    beforeEach(async () => {
        await renderApp(documents);
        await openScreen();
    });

    test('every control has a name', () => {
        screen.getAllByRole(CONTROL_ROLES).forEach(control => expect(control).toHaveAccessibleName(/\w/));
    });

    test('every control is at least 44 points high', () => {
        // A row is as high as its content, and the backdrop fills the screen.
        const sizedControls = screen
            .getAllByRole(CONTROL_ROLES)
            .filter(
                ({ props }) => props.testID !== 'application-row' && props.accessibilityLabel !== 'Close',
            );

        expect(Math.min(...sizedControls.map(getTouchHeight))).toBeGreaterThanOrEqual(44);
    });
});

test('a row reads as one sentence', async () => {
    await renderApp(documents);

    expect(getRow(application.title)).toHaveAccessibleName(
        /^Backend Developer at Northwind, Applied, applied 5 Jan 2027, reminder Tue 12 Jan, 0?9:00/,
    );
});

test('a toast is announced', async () => {
    await renderApp(documents);

    await performAction(getRow(application.title), 'Archive');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
        'Archived. 1 reminder cancelled. Undo is available',
    );
});

test('an inline error is announced', async () => {
    await renderApp();

    await addApplication('', 'Northwind');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Enter a job title');
});

test.each([
    ['a sheet', 'Change status'],
    ['a dialog', 'Delete'],
])('%s hides the screen under it from screen readers', async (_, actionLabel) => {
    await renderApp(documents);

    await performAction(getRow(application.title), actionLabel);

    expect(screen.queryByLabelText('Settings')).not.toBeOnTheScreen();
});

test.each([
    ['full', 'Backend Developer', 2],
    ['compact', 'Backend Developer', 1.3],
    ['full', 'All', 1.3],
    ['full', 'CV', 1.3],
])('in %s mode the text %p scales up to %p times', async (listMode, text, expectedScale) => {
    await renderApp({ ...documents, preferences: { listMode } });

    expect(screen.getByText(text)).toHaveProp('maxFontSizeMultiplier', expectedScale);
});

test.each([
    ['dark', 'light-content'],
    ['light', 'dark-content'],
])('the %s theme sets the status bar to %p', async (colorScheme, expectedStyle) => {
    useColorScheme.mockReturnValue(colorScheme);

    await renderApp();

    expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe(expectedStyle);
});

test('the list keeps a readable width on a tablet', async () => {
    const metrics = {
        frame: { x: 0, y: 0, width: 1240, height: 820 },
        insets: { top: 24, right: 0, bottom: 20, left: 0 },
    };

    await renderApp({ ...documents, metrics });

    expect(screen.getByTestId('application-list').props.contentContainerStyle).toMatchObject({
        paddingHorizontal: 316,
    });
});
