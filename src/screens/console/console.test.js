import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { AccessibilityInfo } from 'react-native';

import { askToConfirm } from '../../lib/dialogs';
import { useSession } from '../../store/session';
import { layoutOf } from '../../testing/fixtures';
import { listOf, openApp, profileOf, refusal } from '../../testing/openApp';
import { press } from '../../testing/player';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('../../lib/dialogs', () => ({
    ...jest.requireActual('../../lib/dialogs'),
    askToConfirm: jest.fn(),
}));
jest.mock('../../lib/fileOfAsset', () => ({
    fileOfAsset: ({ size }) => new Blob([new Uint8Array(size)]),
}));

// A list's own timers then fire only while a test waits, not in between.
jest.useFakeTimers();

const layout = layoutOf();
const picked = (size) => ({ canceled: false, assets: [{ size }] });
const sent = (calls, route) => calls.filter((call) => call.route === route);

function openAsCurator(path, routes) {
    useSession.setState({ token: 'token', profile: profileOf({ role: 'curator' }) });
    return openApp(`console/${path}`, routes);
}

test('a layout is published from its link, a screenshot and a category', async () => {
    const imageUrl = `/pictures/${'a'.repeat(32)}/large.webp`;
    const calls = openAsCurator('layout', {
        'POST /pictures': { imageUrl },
        'POST /layouts': layout,
    });
    fireEvent.changeText(await screen.findByLabelText('Layout link'), `See ${layout.gameLink} !`);
    await screen.findByText('Town Hall 12');

    launchImageLibraryAsync.mockResolvedValueOnce(picked(21 * 1024 * 1024));
    await press('Pick a screenshot');
    await screen.findByText('That file is too large. The limit is 20 MB.');
    launchImageLibraryAsync.mockResolvedValueOnce(picked(100));
    await press('Pick a screenshot');
    await screen.findByText('Change');
    await press('War', 'radio');
    await press('Publish');

    await screen.findByText('Published.');
    expect(sent(calls, 'POST /pictures')).toHaveLength(1);
    expect(sent(calls, 'POST /layouts')[0].body).toMatchObject({
        gameLink: layout.gameLink,
        imageUrl,
        category: 'war',
        state: 'published',
    });
});

test("a screen reader is told of a field's error and of a refused save", async () => {
    const spoken = AccessibilityInfo.announceForAccessibility;
    openAsCurator('layout', { 'POST /layouts': refusal(500, 'serverFault') });
    await press('Publish');
    await screen.findByText(/^No layout link found/);
    expect(spoken).toHaveBeenCalledWith(expect.stringMatching(/^No layout link found/));

    fireEvent.changeText(screen.getByLabelText('Layout link'), layout.gameLink);
    await press('War', 'radio');
    await press('Publish');
    await screen.findByText(/^The server had a problem/);
    expect(spoken).toHaveBeenLastCalledWith(expect.stringMatching(/^The server had a problem/));
});

test('an editor retires as a list does, under the version that it shows', async () => {
    const route = 'POST /console/layouts/state';
    const calls = openAsCurator(`layout/${layout.id}`, {
        [`GET /layouts/${layout.id}`]: layout,
        [route]: refusal(409, 'staleEdit'),
    });
    await press('Retire');

    await screen.findByText('Load newer version');
    expect(sent(calls, route)[0].body).toEqual({ ids: [layout.id], state: 'retired', version: 1 });
});

test('Publish after a lost answer sends the same id', async () => {
    const calls = openAsCurator('layout', { 'POST /layouts': refusal(502, 'serverFault') });
    fireEvent.changeText(await screen.findByLabelText('Layout link'), layout.gameLink);
    await press('War', 'radio');
    await press('Publish');
    await screen.findByText(/^The server had a problem/);
    await press('Publish');

    await waitFor(() => expect(sent(calls, 'POST /layouts')).toHaveLength(2));
    const [first, again] = sent(calls, 'POST /layouts').map(({ body }) => body.newId);
    expect(first).toHaveLength(36);
    expect(again).toBe(first);
});

test('a link for another hall moves the layout only after a yes', async () => {
    const route = `PATCH /layouts/${layout.id}`;
    const calls = openAsCurator(`layout/${layout.id}`, {
        [`GET /layouts/${layout.id}`]: layout,
        [route]: layout,
    });
    const link = await screen.findByLabelText('Layout link');
    fireEvent.changeText(link, layout.gameLink.replace('TH12', 'TH13'));
    fireEvent.changeText(screen.getByLabelText('Note'), 'Rebuilt');

    askToConfirm.mockResolvedValueOnce(false).mockResolvedValueOnce(true);
    await press('Save');
    expect(askToConfirm.mock.lastCall[0].title).toBe('Move it to Town Hall 13?');
    expect(sent(calls, route)).toEqual([]);
    await press('Save');
    await screen.findByText('Saved.');
    expect(sent(calls, route)[0].body.note).toBe('Rebuilt');
});

test('a selection of any size is sent in parts, under the filters of the address', async () => {
    const ids = [layout.id, ...Array.from({ length: 1500 }, (_, index) => `id ${index}`)];
    const calls = openAsCurator(
        'shelf/layout?state=draft&village=main&level=12&category=nonsense',
        {
            'GET /console/layouts': ({ query }) =>
                query.cursor
                    ? refusal(500, 'serverFault')
                    : { items: [{ ...layout, state: 'draft' }], next: 'more' },
            'GET /console/layouts/ids': ({ query }) =>
                query.cursor
                    ? listOf(ids.slice(1200))
                    : { items: ids.slice(0, 1200), next: 'more' },
            'POST /console/layouts/state': ({ body }) => ({
                count: body.ids.length,
                refused: 0,
                undoId: 'u',
            }),
        },
    );
    await press(`Select ${layout.title}`, 'checkbox');
    await press('Select all');
    await screen.findByText('1,501 selected');
    askToConfirm.mockResolvedValueOnce(true);
    await press('Publish: 1,501 selected');

    await screen.findByText('1,501 published.');
    expect(sent(calls, 'GET /console/layouts/ids')[0].query).toEqual({
        state: 'draft',
        village: 'main',
        level: '12',
    });
    expect(sent(calls, 'POST /console/layouts/state').flatMap(({ body }) => body.ids)).toEqual(ids);
});

test('the list of armies gives the level and difficulty', async () => {
    const army = {
        id: 'a',
        name: 'Dragon rush',
        level: 9,
        difficulty: 'easy',
        state: 'draft',
        copyCount: 0,
    };
    openAsCurator('shelf/army', { 'GET /console/armies': listOf([army]) });

    await screen.findByRole('button', { name: 'Publish: Dragon rush' });
    expect(screen.getByText('Town Hall 9 · Easy')).toBeOnTheScreen();
});

test('a chosen file is previewed, and a failed import can be tried again', async () => {
    const report = {
        added: 1,
        duplicate: 0,
        refused: 0,
        titlesSupplied: 0,
        categories: [],
        rows: [],
    };
    openAsCurator('import', {
        'POST /console/layouts/import': ({ query }) =>
            query.preview ? report : refusal(500, 'serverFault'),
    });
    getDocumentAsync.mockResolvedValueOnce(picked(100));
    await press('Choose a file');
    await screen.findByText('1 to add');
    await press('Import');

    await screen.findByText('The server had a problem. Try again in a moment.');
    expect(screen.getByRole('button', { name: 'Import' })).toBeEnabled();
});

test.each(['tables/nonsense/1', 'shelf/nonsense'])(
    'the address %s leads nowhere, and says so',
    async (path) => {
        openAsCurator(path);
        expect(await screen.findByText('Nothing was found at that address.')).toBeOnTheScreen();
    },
);
