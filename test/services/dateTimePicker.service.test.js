import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { DateTimePicker } from '../../src/services/dateTimePicker.service';
import { describeOnPlatform } from './support/describeOnPlatform';

jest.mock('@react-native-community/datetimepicker', () => ({
    __esModule: true,
    default: 'NativeDateTimePicker',
    DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn(async () => true) },
}));

const DATES = {
    value: new Date(2027, 2, 2, 9),
    minimumDate: new Date(2027, 0, 1),
    maximumDate: new Date(2027, 11, 31),
};
const SELECTED_DATE = new Date(2027, 2, 9, 9);

/** Renders the picker. `calls` records its callbacks in order. */
function renderPicker(overrides) {
    const calls = [];
    const props = {
        mode: 'date',
        ...DATES,
        onChange: date => calls.push(['onChange', date]),
        onClose: () => calls.push(['onClose']),
        ...overrides,
    };
    render(<DateTimePicker {...props} />);
    return { calls, updateProps: changes => screen.rerender(<DateTimePicker {...props} {...changes} />) };
}

function getDialogOptions() {
    return DateTimePickerAndroid.open.mock.lastCall[0];
}

beforeEach(() => jest.clearAllMocks());

describeOnPlatform('ios', () => {
    test.each([
        ['date', 'inline'],
        ['time', 'spinner'],
    ])('shows the %s mode with the %s display', (mode, display) => {
        renderPicker({ mode });

        expect(screen.root.props).toMatchObject({ mode, display, ...DATES });
    });

    test('applies the colour scheme and the accent', () => {
        renderPicker({ colorScheme: 'dark', accentColor: '#A5B4FC' });

        expect(screen.root.props).toMatchObject({ themeVariant: 'dark', accentColor: '#A5B4FC' });
    });

    test('is no wider than its container', () => {
        renderPicker();

        expect(screen.root).toHaveStyle({ maxWidth: '100%' });
    });

    test('reports a change without closing', () => {
        const { calls } = renderPicker();

        fireEvent(screen.root, 'valueChange', {}, SELECTED_DATE);

        expect(calls).toEqual([['onChange', SELECTED_DATE]]);
    });
});

describeOnPlatform('android', () => {
    test.each(['date', 'time'])('opens the %s dialog on mount', mode => {
        renderPicker({ mode });

        expect(getDialogOptions()).toMatchObject({ mode, ...DATES });
    });

    test('renders nothing', () => {
        renderPicker();

        expect(screen.toJSON()).toBeNull();
    });

    test('does not open the dialog again when its props change identity', () => {
        const { updateProps } = renderPicker();

        updateProps({ value: new Date(DATES.value), onChange: jest.fn(), onClose: jest.fn() });

        expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
    });

    test('calls onChange and then onClose on confirmation', () => {
        const { calls } = renderPicker();

        getDialogOptions().onValueChange({}, SELECTED_DATE);

        expect(calls).toEqual([['onChange', SELECTED_DATE], ['onClose']]);
    });

    test.each(['onDismiss', 'onError'])('calls only onClose after %s', callbackName => {
        const { calls } = renderPicker();

        getDialogOptions()[callbackName]();

        expect(calls).toEqual([['onClose']]);
    });

    test('calls the callback of the latest render', () => {
        const { updateProps } = renderPicker();
        const onChange = jest.fn();
        updateProps({ onChange });

        getDialogOptions().onValueChange({}, SELECTED_DATE);

        expect(onChange).toHaveBeenCalledWith(SELECTED_DATE);
    });

    test('dismisses the dialog on unmount', () => {
        renderPicker({ mode: 'time' });

        screen.unmount();

        expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
    });

    test('ignores the dismissal that follows an unmount', () => {
        const { calls } = renderPicker();
        screen.unmount();

        getDialogOptions().onDismiss();

        expect(calls).toEqual([]);
    });
});
