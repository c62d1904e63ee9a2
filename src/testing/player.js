// What a player does on a screen. Each waits for its control, and for the work that it sets off.
import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

export const press = async (name, role = 'button') =>
    fireEventAsync.press(await screen.findByRole(role, { name }));

export const type = async (label, text) =>
    fireEventAsync.changeText(await screen.findByLabelText(label), text);

/** Leaves the app for the 'background', or makes it 'active' again. */
export const moveApp = (state) =>
    act(async () => {
        const { calls, results } = AppState.addEventListener.mock;
        calls.forEach(([, listener], index) => {
            if (results[index].value.remove.mock.calls.length === 0) listener(state);
        });
    });
