import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { listOf, openApp, refusal } from '../../testing/openApp';
import { press } from '../../testing/player';

const LANGUAGES = listOf([
    { code: 'en', name: 'English', ownName: 'English' },
    { code: 'es', name: 'Spanish', ownName: 'español' },
]);
const textBox = () => screen.getByLabelText('Text to translate');

async function openWith(text, answer) {
    const calls = openApp('tools/translate', {
        'GET /translate/languages': LANGUAGES,
        'POST /translate': answer,
    });
    await screen.findByLabelText('Translate into: English');
    fireEvent.changeText(textBox(), text);
    return () => calls.filter(({ route }) => route === 'POST /translate').map(({ body }) => body);
}

test('a translation can be copied, and neither text is written to the device', async () => {
    const sent = await openWith('Good luck', { result: 'Buena suerte', source: 'en' });
    await press('Translate into: English');
    await press(/^Spanish/);
    await press('Translate');
    await press('Copy translation');
    await screen.findByText('Copied.');

    expect(sent()).toEqual([{ text: 'Good luck', target: 'es', locale: 'en' }]);
    expect(setStringAsync).toHaveBeenCalledWith('Buena suerte');
    expect(JSON.stringify(AsyncStorage.setItem.mock.calls)).not.toMatch(/Good luck|Buena/);
});

test('empty text is blocked without a request', async () => {
    const sent = await openWith('  ');
    await press('Translate');
    await screen.findByText('Enter some text to translate.');
    expect(sent()).toEqual([]);
});

test('long text is cut with a warning, never inside a character', async () => {
    await openWith(`${'a'.repeat(999)}👨‍👩‍👧 and more`);
    expect(textBox().props.value).toBe(`${'a'.repeat(999)}👨‍👩‍👧`);
    expect(screen.getByText('The text was cut to its first 1,000 characters.')).toBeOnTheScreen();
});

test('a failure leaves the text in place with a retry', async () => {
    const answers = [refusal(502, 'translationFailed'), { result: 'Hello', source: 'es' }];
    await openWith('Hola', () => answers.shift());
    await press('Translate');
    await press('Try again');

    await screen.findByText('Spanish → English');
    expect(textBox().props.value).toBe('Hola');
});

test('text already in the target language is not shown as a translation', async () => {
    await openWith('Hello', { result: 'Hello', source: 'en' });
    await press('Translate');
    await screen.findByText(/in that language already/);
    expect(screen.queryByText('Copy translation')).toBeNull();
});

test('a server without a translator says so', async () => {
    openApp('tools/translate', { 'GET /translate/languages': listOf([]) });
    expect(await screen.findByText('Translation is not set up')).toBeOnTheScreen();
});

test('the player can say which language the text is in', async () => {
    const sent = await openWith('porfa', { result: 'please', source: 'es' });
    await press('Translate from: Detect the language');
    await press(/^Spanish/);
    await press('Translate');
    await screen.findByText('please');
    expect(sent()).toEqual([{ text: 'porfa', source: 'es', target: 'en', locale: 'en' }]);
});
