// What a player does on a screen. Each waits for its control, and for the work that it sets off.
import { fireEventAsync, screen } from '@testing-library/react-native';

export const press = async (name, role = 'button') =>
    fireEventAsync.press(await screen.findByRole(role, { name }));

export const type = async (label, text) =>
    fireEventAsync.changeText(await screen.findByLabelText(label), text);
