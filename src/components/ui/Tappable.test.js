import { fireEvent, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { applyLanguage } from '../../i18n';
import { offerUndo } from '../../store/toasts';
import { press } from '../../testing/player';
import ToastHost from '../app/ToastHost';
import ActionButton from './ActionButton';
import BottomSheet from './BottomSheet';

let clock = 0;
function tapAt(name, { afterMs, pageX = 100 }) {
    clock += afterMs;
    const nativeEvent = { pageX, pageY: 300, timestamp: clock };
    fireEvent.press(screen.getByRole('button', { name }), { nativeEvent });
}

beforeAll(() => applyLanguage('en'));

test('a double tap acts on nothing that took the place of its first half', () => {
    const acted = [];
    const button = (key, title) => (
        <View>
            <ActionButton key={key} title={title} onPress={() => acted.push(title)} />
        </View>
    );
    render(button('first', 'Retire A'));
    tapAt('Retire A', { afterMs: 1000 });

    screen.rerender(button('first', 'Publish A'));
    tapAt('Publish A', { afterMs: 100 });
    screen.rerender(button('second', 'Retire B'));
    tapAt('Retire B', { afterMs: 100, pageX: 108 });
    expect(acted).toEqual(['Retire A']);

    tapAt('Retire B', { afterMs: 300 });
    expect(acted).toEqual(['Retire A', 'Retire B']);
});

test('one control, or its neighbour, can be tapped fast', () => {
    const onPress = jest.fn();
    render(
        <>
            <ActionButton title="More" onPress={onPress} />
            <ActionButton title="Less" onPress={onPress} />
        </>,
    );
    for (const afterMs of [1000, 60, 60]) tapAt('More', { afterMs });
    tapAt('Less', { afterMs: 60, pageX: 144 });
    expect(onPress).toHaveBeenCalledTimes(4);
});

test('a toast shows once, inside an open sheet, and its Undo runs once', async () => {
    const undo = jest.fn();
    offerUndo('Removed.', undo);
    render(
        <SafeAreaProvider>
            <BottomSheet title="Sheet" onClose={() => {}} />
            <ToastHost />
        </SafeAreaProvider>,
    );
    expect(screen.getByLabelText('Sheet')).toContainElement(screen.getByText('Removed.'));

    await press('Undo');
    expect(undo).toHaveBeenCalledTimes(1);
    expect(screen.queryByText('Removed.')).toBeNull();
});
