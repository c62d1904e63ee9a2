import { act, fireEvent, screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { Share } from 'react-native';

import { OWN_BASES } from '../../../core/bases/ownBaseKind.js';
import { findSetParameters, readSet } from '../../../core/bases/sets.js';
import { madeUpLayoutLink } from '../../../core/testing/links.js';
import { saveRecord } from '../../actions/records';
import { storedRecords } from '../../store/records';
import { layoutOf } from '../../testing/fixtures';
import { openApp } from '../../testing/openApp';
import { press, type } from '../../testing/player';

jest.useFakeTimers();

const layout = layoutOf();
const ARMY_LINK = 'https://link.clashofclans.com/en?action=CopyArmy&army=u10x8s6x0';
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
