import { recordStorage } from '../lib/deviceStorage';
import { useSession } from '../store/session';
import { forgetSetAside, readSetAside, reportSetAside } from './setAside';

async function textFor(id) {
    useSession.setState({ profile: id && { id } });
    await reportSetAside();
    return readSetAside();
}

test('damaged text leaves with its player, comes back with them, and goes with their account', async () => {
    await recordStorage.setAside('companion.plans', '{"name":"Secret');
    expect(await textFor('ada')).toMatch('Secret');

    await forgetSetAside({ userId: 'ada' });
    expect(await textFor(null)).toBe('');
    expect(await textFor('bo')).toBe('');
    await forgetSetAside({ userId: 'bo', isDeleted: true });
    expect(await textFor('ada')).toMatch('Secret');

    await forgetSetAside({ userId: 'ada', isDeleted: true });
    expect(await textFor('ada')).toBe('');
});
