import { act, fireEvent, screen } from '@testing-library/react-native';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { titleFor } from '../../../core/bases/titleFor.js';
import { OWN_ARMIES } from '../../../core/records/ownArmyKind.js';
import { saveRecord } from '../../actions/records';
import { useSession } from '../../store/session';
import { layoutOf } from '../../testing/fixtures';
import { listOf, openApp, profileOf, refusal } from '../../testing/openApp';
import { press, type } from '../../testing/player';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('../../lib/fileOfAsset', () => ({ fileOfAsset: () => new Blob(['picture']) }));
jest.useFakeTimers();

const layout = layoutOf();
const ARMY_LINK = 'https://link.clashofclans.com/en?action=CopyArmy&army=u10x8s6x0';
const callsTo = (calls, route) => calls.filter((call) => call.route === route);
const signIn = (role) => useSession.setState({ token: 'token', profile: profileOf({ role }) });

test("a card's cover offers a player to add its screenshot", async () => {
    openApp('layouts', { 'GET /layouts': listOf([layout]), [`GET /layouts/${layout.id}`]: layout });
    const offer = `Add a screenshot: ${layout.title}`;
    await screen.findByText('No picture yet');
    expect(screen.queryByRole('button', { name: offer })).toBeNull();

    act(() => void signIn('player'));
    await press(offer);
    await screen.findByText('Choose a screenshot');
});

test('a screenshot is sent only by a player who agrees, and uncredited by default', async () => {
    const calls = openApp(`send?layoutId=${layout.id}`, {
        [`GET /layouts/${layout.id}`]: layout,
        'POST /submissions/screenshot': {},
        'GET /submissions': listOf([]),
    });
    await screen.findByText('Sign in to send this');
    act(() => void signIn('player'));
    launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [{ uri: 'file:///a' }] });
    await press('Choose a screenshot');
    await press('Send');
    await screen.findByText(/only if you agree/);
    await press('It may be shown to everyone', 'switch');
    await press('Send');

    await screen.findByText('Thank you. A curator will look at it.');
    expect(callsTo(calls, 'POST /submissions/screenshot').map(({ query }) => query)).toEqual([
        { layoutId: layout.id, agrees: 'true', isCredited: 'false', sendId: expect.any(String) },
    ]);
});

test('a retry has the same id, and a changed form a new one', async () => {
    const { id } = saveRecord(OWN_ARMIES, { name: 'Rush', level: 12, gameLink: ARMY_LINK });
    signIn('player');
    const calls = openApp(`send?armyId=${id}`);
    await press('Easy', 'radio');
    await press('It may be shown to everyone', 'switch');
    await press('Send');
    await screen.findByText("You're offline.");
    await press('Send');
    await press('Hard', 'radio');
    await press('Send');

    const [first, retry, changed] = callsTo(calls, 'POST /submissions/army').map(
        ({ body }) => body,
    );
    expect(first).toMatchObject({ name: 'Rush', level: 12, difficulty: 'easy', agrees: true });
    expect(retry).toEqual(first);
    expect(changed.sendId).not.toBe(first.sendId);
});

test('the queue approves a seen picture with edits, undoes a decline, and yields to a colleague', async () => {
    const entryOf = (id) => ({
        ...layout,
        id,
        kind: 'layout',
        title: `Base ${id}`,
        imageUrl: `/console/submissions/${id}/picture`,
        sentAt: layout.publishedAt,
    });
    let waiting = ['a', 'b'];
    function decided(id, answer) {
        waiting = waiting.filter((other) => other !== id);
        return answer;
    }
    signIn('curator');
    const calls = openApp('console/queue', {
        'GET /console/submissions': () => ({ items: waiting.map(entryOf), count: waiting.length }),
        'POST /console/submissions/a/decline': () => decided('a', { id: 'a', state: 'declined' }),
        'POST /console/submissions/a/reopen': () => waiting.unshift('a'),
        'POST /console/submissions/a/approve': () => decided('a', { id: 'a', kind: 'layout' }),
        'POST /console/submissions/b/decline': () => decided('b', refusal(409, 'alreadyPublished')),
    });
    await press('Decline: Dead link');
    await screen.findByText('Base b');
    await press('Undo');
    const picture = await screen.findByLabelText('Base a');
    expect(screen.getByRole('button', { name: 'Approve' })).toBeDisabled();
    fireEvent(picture, 'load', { nativeEvent: {} });
    await press('Edit');
    await press('Farming', 'radio');
    await type('Title', ' ');
    await press('Approve');
    await screen.findByText('Base b');
    const [approval] = callsTo(calls, 'POST /console/submissions/a/approve');
    expect(approval.body).toEqual({
        category: 'farming',
        title: titleFor({ gameLink: layout.gameLink }),
    });

    await press('Decline: Duplicate');
    await screen.findByText('This one has already been published.');
    await screen.findByText('Nothing is waiting');
});

test('the queue shows what is in an army, and says when it would be a duplicate', async () => {
    const army = { id: 'a', kind: 'army', name: 'Rush', level: 12, gameLink: ARMY_LINK };
    const words = { difficulty: 'easy', purpose: 'war', sentAt: layout.publishedAt };
    const holder = { id: 'b', title: 'Dragons', state: 'published' };
    signIn('curator');
    openApp('console/queue', {
        'GET /console/submissions': {
            items: [{ ...army, ...words, holder, isNeedless: true }],
            count: 1,
        },
    });
    await screen.findByText(/Lightning Spell/);
    await screen.findByText('“Dragons” is published with this link already.');
    expect(screen.getByRole('button', { name: 'Approve' })).toBeDisabled();
});
