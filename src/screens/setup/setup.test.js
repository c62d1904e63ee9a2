import { screen } from '@testing-library/react-native';

import { useSession } from '../../store/session';
import { openApp, profileOf, refusal } from '../../testing/openApp';
import { press } from '../../testing/player';

jest.useFakeTimers();

const signInAs = (role) => useSession.setState({ token: 'token', profile: profileOf({ role }) });

test('the printed address makes a curator, also when the first try is lost', async () => {
    signInAs('player');
    const routes = { 'GET /invitations/abc': { isOpen: true } };
    openApp('setup/abc', routes);
    await screen.findByText(/^player@example.com becomes/);
    await press('Become the curator');
    await screen.findByText("You're offline.");

    routes['POST /invitations/abc'] = profileOf({ role: 'curator' });
    await press('Become the curator');
    await screen.findByText('You are a curator');
    expect(useSession.getState().profile.role).toBe('curator');
});

test('an address that ends while it is open says how to get another', async () => {
    signInAs('player');
    openApp('setup/abc', {
        'GET /invitations/abc': { isOpen: true },
        'POST /invitations/abc': refusal(404, 'invitationEnded'),
    });
    await press('Become the curator');
    await screen.findByText(/prints a new one each time it starts/);
    expect(useSession.getState().profile.role).toBe('player');
});

test('the yes covers the publishers that were shown, and the download is followed to its end', async () => {
    signInAs('curator');
    const publishers = [{ host: 'pictures.example', count: 40 }];
    const idle = { isRunning: false, total: 0, saved: 0, failed: 0, failures: [] };
    const routes = {
        'GET /console/pictures': { ...idle, waiting: 40, publishers },
        'POST /console/pictures': { ...idle, isRunning: true, waiting: 40, total: 40 },
    };
    const calls = openApp('console/pictures', routes);
    await screen.findByText('pictures.example');
    await screen.findByText(/about 10 MB/);

    await press('Download pictures');
    await screen.findByText('0 of 40');
    const { body } = calls.find(({ route }) => route === 'POST /console/pictures');
    expect(body).toEqual({ hosts: ['pictures.example'] });

    routes['GET /console/pictures'] = { ...idle, waiting: 0, publishers: [], total: 40, saved: 40 };
    await screen.findByText('Pictures saved: 40', {}, { timeout: 3000 });
});
