import { act, renderHook } from '@testing-library/react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useExitingRows } from '../../src/hooks/useExitingRows';
import { installClock } from '../support/clock';

jest.mock('react-native-reanimated', () => ({
    ...jest.requireActual('react-native-reanimated'),
    useReducedMotion: jest.fn(),
}));

const [firstRow, secondRow] = ['first', 'second'].map(key => ({ type: 'row', key }));

function renderRemoval({ viewKey = 'active', isMotionReduced = false } = {}) {
    installClock();
    useReducedMotion.mockReturnValue(isMotionReduced);
    const { result, rerender } = renderHook(props => useExitingRows(props.items, props.viewKey), {
        initialProps: { items: [firstRow, secondRow], viewKey: 'active' },
    });
    rerender({ items: [secondRow], viewKey });
    return result;
}

test('a removed row stays while it animates out', () => {
    expect(renderRemoval().current).toEqual([{ ...firstRow, isExiting: true }, secondRow]);
});

test('a removed row is gone after the animation', () => {
    const result = renderRemoval();

    act(() => jest.runOnlyPendingTimers());

    expect(result.current).toEqual([secondRow]);
});

test.each([{ isMotionReduced: true }, { viewKey: 'archived' }])(
    'a row is removed at once with %p',
    options => {
        expect(renderRemoval(options).current).toEqual([secondRow]);
    },
);
