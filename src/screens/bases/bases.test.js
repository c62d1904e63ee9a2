import { act, fireEvent, screen } from '@testing-library/react-native';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { openURL } from 'expo-linking';
import { Share } from 'react-native';

import { OWN_BASES } from '../../../core/bases/ownBaseKind.js';
import { findSetParameters, readSet } from '../../../core/bases/sets.js';
import { OWN_ARMIES } from '../../../core/records/ownArmyKind.js';
import { madeUpLayoutLink } from '../../../core/testing/links.js';
import { saveRecord } from '../../actions/records';
import { storedRecords } from '../../store/records';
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
const keepBase = (fields) =>
    saveRecord(OWN_BASES, { gameLink: layout.gameLink, title: 'Ring', ...fields });

test('a guest keeps a pasted base offline, and copies it in one tap without a count', async () => {
    const calls = openApp('bases/add');
    await type('Game link', layout.gameLink.slice(0, -4));
    await screen.findByText(/cut off or damaged/);
    await type('Game link', `From Mira: ${layout.gameLink}`);
    await type('Title', ' Ring ');
    await press('Keep');
    await press('Copy Ring');

    expect(openURL).toHaveBeenCalledWith(layout.gameLink);
    expect(storedRecords(OWN_BASES)).toMatchObject([{ title: 'Ring', gameLink: layout.gameLink }]);
    expect(calls.filter(({ route }) => route.endsWith('/copy'))).toEqual([]);
});

test('a link that is kept already is not kept twice, and an army goes on to its check', async () => {
    keepBase();
    openApp('bases/add');
    await type('Game link', layout.gameLink);
    await screen.findByText('Already in My bases: Ring');
    expect(screen.queryByRole('button', { name: 'Keep' })).toBeNull();

    await type('Game link', ARMY_LINK);
    await screen.findByText(/Can be trained from/);
});

test("an edit keeps another device's change beside it, and a deletion can be undone", async () => {
    const { id } = keepBase();
    openApp(`bases/${id}`);
    await type('Private note', 'Mine');
    act(() => void keepBase({ id, note: 'Theirs' }));
    await press('Save');
    const notes = () => storedRecords(OWN_BASES).map(({ note }) => note);
    expect(notes().sort()).toEqual(['Mine', 'Theirs']);

    await press('Delete');
    expect(notes()).toEqual(['Theirs']);
    await press('Undo');
    expect(notes().sort()).toEqual(['Mine', 'Theirs']);
});

test('a set takes ten bases in the order of picking, and no note', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({});
    const titles = [...'BCDEFGJKMPQRS'];
    for (const title of titles) keepBase({ title, gameLink: madeUpLayoutLink(title), note: 'Hid' });
    openApp('set/new');
    const pick = async (title) =>
        fireEvent.press(await screen.findByLabelText(`${title}, Town Hall 12`));
    for (const title of titles.slice(3)) await pick(title);
    await type('Search', 'b');
    await pick('B');
    await screen.findByText('A set holds from 1 to 10 bases.');
    await press('Share 10 bases');

    const [[{ message }]] = share.mock.calls;
    expect(message).not.toContain('Hid');
    const { entries } = readSet(findSetParameters(message));
    expect(entries.map(({ title }) => title)).toEqual(titles.slice(3));
});

test('offline, a set still copies the links that its address holds', async () => {
    const linkId = new URL(layout.gameLink).searchParams.get('id');
    openApp(`set?b1=${layout.id}&b2=${encodeURIComponent(linkId)}&t2=Ring&of=2`);
    await screen.findByText("You're offline.");
    expect(screen.queryByText('No longer available')).toBeNull();
    await press('Copy Ring');
    expect(openURL).toHaveBeenCalledWith(layout.gameLink);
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
    await press('Approve');
    await screen.findByText('Base b');
    const [approval] = callsTo(calls, 'POST /console/submissions/a/approve');
    expect(approval.body).toEqual({ category: 'farming' });

    await press('Decline: Duplicate');
    await screen.findByText('This one has already been published.');
    await screen.findByText('Nothing is waiting');
});
