import { act, fireEvent, screen, userEvent, within } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { waitUntilIdle } from './renderApp';

export const testOnAndroid = Platform.OS === 'android' ? test : () => {};
export const testOnIos = Platform.OS === 'ios' ? test : () => {};

export function getButton(name) {
    return screen.getByRole('button', { name });
}

export async function pressElement(element) {
    await userEvent.press(element);
    await waitUntilIdle();
}

export async function longPressElement(element) {
    await userEvent.longPress(element);
    await waitUntilIdle();
}

export const pressButton = name => pressElement(getButton(name));
export const pressTab = name =>
    pressElement(screen.getByRole(Platform.OS === 'ios' ? 'button' : 'tab', { name }));
export const pressRadio = name => pressElement(screen.getByRole('radio', { name }));

export async function fillField(label, text) {
    await userEvent.paste(screen.getByLabelText(label), text);
    await waitUntilIdle();
}

/** Chooses the option `optionLabel` through the native event of the platform's picker. */
export async function chooseOption(fieldLabel, optionLabel) {
    if (Platform.OS === 'ios') {
        await pressButton(fieldLabel);
    }
    const picker = screen.getByTestId('option-picker', { includeHiddenElements: true });
    const index = picker.props.items.findIndex(item => item.label === optionLabel);
    act(() => {
        if (Platform.OS === 'ios') {
            picker.props.onChange({
                nativeEvent: { newValue: picker.props.items[index].value, newIndex: index },
            });
        } else {
            picker.props.onSelect({ nativeEvent: { position: index } });
        }
    });
    await waitUntilIdle();
}

export async function pickDateTime(fieldLabel, date) {
    await pressButton(fieldLabel);
    fireEvent(screen.getByTestId('date-time-picker'), 'change', date);
    fireEvent(screen.getByTestId('date-time-picker'), 'close');
    await waitUntilIdle();
}

/** Jest cannot swipe or drag, so tests use the equivalent accessibility action. e2e/ covers the gestures. */
export async function performAction(element, actionLabel) {
    const { name } = element.props.accessibilityActions.find(action => action.label === actionLabel);
    fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName: name } });
    await waitUntilIdle();
}

export async function pressAndroidBack() {
    act(() => DeviceEventEmitter.emit('hardwareBackPress'));
    await waitUntilIdle();
}

export function getRow(title) {
    return screen.getByLabelText(new RegExp(`^${title} at `));
}

/** Returns the titles of the list's rows, sorted by name: recycled rows are not in display order. */
export function getRowTitles() {
    return screen
        .queryAllByTestId('application-row')
        .map(row => row.props.accessibilityLabel.split(' at ')[0])
        .sort();
}

/** Returns the visible texts in `element`, without icons. */
export function getTexts(element) {
    return within(element)
        .getAllByText(/./)
        .map(text => text.children.join(''));
}

export const openApplication = title => pressElement(getRow(title));

export async function fillNewApplication(title, company) {
    await pressButton('Add application');
    await fillField('Job title', title);
    await fillField('Company', company);
}

export async function addApplication(title, company) {
    await fillNewApplication(title, company);
    await pressButton('Save');
}
