// Saved plans, and the Save Plan that every calculator ends with.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { PLANS } from '../../../core/plans/planKind.js';
import { DAY_MS } from '../../../core/time.js';
import { saveRecord } from '../../actions/records';
import { storeOf, storedRecords } from '../../store/records';
import { useSession } from '../../store/session';
import { listOf, openApp, profileOf } from '../../testing/openApp';
import { press, type } from '../../testing/player';

const saved = () => storedRecords(PLANS).map(({ name, inputs }) => `${name}: ${inputs.remaining}`);
const potionPlan = (name, daysAgo = 0) => ({
    tool: 'potion',
    name,
    inputs: {
        remaining: '10d',
        potions: 0,
        startedAt: new Date(Date.now() - daysAgo * DAY_MS).toISOString(),
    },
    result: { seconds: 10 * 86_400 },
});

test('Save Plan only ever adds a plan, and the button that replaces one names it', async () => {
    openApp('tools/potions');
    await type('Time remaining', '30h');
    await press('Save Plan');
    expect(screen.queryByRole('button', { name: 'Save Plan' })).toBeNull();
    await type('Time remaining', '50h');
    await press('Save Plan');
    await type('Time remaining', '70h');
    await press('Replace “Builder Potion (2)”');
    expect(saved()).toEqual(['Builder Potion (2): 70h', 'Builder Potion: 30h']);
});

test('renaming changes the name alone, and an edit still goes to that plan', async () => {
    openApp(`tools/potions?planId=${saveRecord(PLANS, potionPlan('Queen')).id}`);
    await type('Time remaining', '99h');
    await press('Rename');
    await type('New name', 'King');
    await press('Save');
    expect(saved()).toEqual(['King: 10d']);

    await press('Save changes to “King”');
    expect(saved()).toEqual(['King: 99h']);
});

test('an edit that arrives while the plan is being edited here is not undone', async () => {
    const { id, inputs } = saveRecord(PLANS, potionPlan('Queen'));
    openApp(`tools/potions?planId=${id}`);
    await type('Time remaining', '99h');
    act(
        () =>
            void saveRecord(PLANS, { id, name: 'From B', inputs: { ...inputs, remaining: '5h' } }),
    );

    await press(/^Save changes/);
    expect(saved()).toEqual(['Queen: 99h', 'From B: 5h']);
    expect(screen.getByText(/Both versions are kept/)).toBeOnTheScreen();
});

test('the list counts down, and shows a plan of an unknown tool that can be deleted and restored', async () => {
    const items = [
        potionPlan('Running', 4),
        potionPlan('Over', 11),
        { ...potionPlan('New'), tool: 'raids' },
    ];
    const more = { version: 1, edits: [], updatedAt: '2027-01-06T12:00:00Z' };
    useSession.setState({ token: 'token', profile: profileOf() });
    openApp('plans', {
        'GET /plans': listOf(items.map((plan) => ({ ...plan, ...more, id: plan.name }))),
    });
    for (const text of ['6 d', 'Finished', 'Update the app to open it'])
        await screen.findByText(text);

    await press('Delete New');
    expect(screen.queryByText('New')).toBeNull();
    await press('Undo');
    await screen.findByText('Not in your account yet');
});

test('a damaged store is reported, and its text can be copied', async () => {
    const damaged = '{"state":{"records":[{"name":"Que';
    await AsyncStorage.setItem('companion.plans', damaged);
    await storeOf(PLANS).persist.rehydrate();
    openApp('plans');

    await screen.findByText(/A copy was set aside/);
    await press('Copy the text');
    expect(setStringAsync).toHaveBeenCalledWith(expect.stringContaining(damaged));
});
