import { usePreferences } from '../store/preferences';
import { isSignedIn, useSession } from '../store/session';
import { profileOf, refusal, stubServer } from '../testing/openApp';
import { choosePreference, deleteAccount, register, signIn, syncProfile } from './account';

const ADA = { email: 'ada@example.com', password: 'correct horse' };
const SESSION = { token: 'token', profile: profileOf() };
const changesIn = (calls) =>
    calls.filter(({ route }) => route === 'PATCH /account').map(({ body }) => body);

test("another person's theme and language stay out of the account, and the player's go in", async () => {
    choosePreference({ theme: 'dark', language: 'de' });
    stubServer({ 'POST /auth/login': SESSION });
    await signIn(ADA);
    choosePreference({ theme: 'light' });
    await syncProfile().catch(() => {});

    const profile = profileOf({ theme: 'light' });
    const calls = stubServer({ 'PATCH /account': profile, 'GET /account': profile });
    await syncProfile();
    await syncProfile();
    expect(changesIn(calls)).toEqual([{ theme: 'light' }]);
    expect(usePreferences.getState()).toMatchObject({ theme: 'light', language: 'de' });
});

test('Create account whose answer is lost signs in all the same', async () => {
    stubServer({ 'POST /auth/login': SESSION });
    await register(ADA);
    expect(isSignedIn()).toBe(true);
});

test('with no answer at all it says so, and the next try finds the account', async () => {
    const taken = {
        'POST /auth/register': refusal(409, 'emailTaken'),
        'POST /auth/login': SESSION,
    };
    stubServer(taken);
    await expect(register(ADA)).rejects.toMatchObject({ code: 'emailTaken' });

    stubServer();
    await expect(register(ADA)).rejects.toThrow(/may have been created/);
    stubServer(taken);
    await register(ADA);
    expect(isSignedIn()).toBe(true);
});

test('Delete account whose answer is lost asks again, and says so if that is lost too', async () => {
    useSession.setState(SESSION);
    stubServer();
    await expect(deleteAccount()).rejects.toThrow(/may have been deleted/);
    expect(isSignedIn()).toBe(true);

    const answer = jest.fn(() => refusal(401, 'sessionEnded', { reason: 'accountDeleted' }));
    stubServer({ 'DELETE /account': answer.mockRejectedValueOnce(new Error('Connection reset')) });
    await deleteAccount();
    expect(isSignedIn()).toBe(false);
});
