// The saved screen, and the detail that it and shared addresses lead to.
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Share } from 'react-native';

import { useFavourites } from '../../store/favourites';
import { layoutOf } from '../../testing/fixtures';
import { listOf, openApp, refusal } from '../../testing/openApp';
import { press } from '../../testing/player';

jest.useFakeTimers();

const layout = layoutOf({ note: 'Pulls the Queen away.' });
const other = layoutOf({ id: 'other', title: 'Ring road', level: 13 });
const entryOf = (item) => ({ itemType: 'layout', itemId: item.id, item, isSynced: false });

test('an address with a full stop after it opens its layout, and Share sends both links', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({});
    openApp(`layouts/${layout.id}.`, { [`GET /layouts/${layout.id}`]: layout });
    await screen.findByText('Pulls the Queen away.');
    expect(screen.getByText('Added')).toBeOnTheScreen();

    await press('Share');
    const [{ message }] = share.mock.calls[0];
    expect(message.match(/http\S+/g)).toEqual([
        expect.stringMatching(`/app/layouts/${layout.id}$`),
        layout.gameLink,
    ]);
});

test.each([
    ['retired', 'No longer available'],
    ['unknown', 'Nothing at this address'],
])('an address that is %s says so', async (reason, title) => {
    openApp('layouts/6f1c', { 'GET /layouts/6f1c': refusal(404, 'itemNotFound', { reason }) });
    expect(await screen.findByText(title)).toBeOnTheScreen();
});

test('a retired favourite can be removed', async () => {
    useFavourites.setState({ entries: [entryOf(layout)] });
    openApp('favourites', {
        'POST /favourites/lookup': listOf([{ ...entryOf(layout), item: null }]),
    });

    await screen.findByText('No longer available');
    await press('Remove');
    await screen.findByText('No favourites yet');
});

test('offline, favourites filter by hall, and what is copied joins Recently copied', async () => {
    useFavourites.setState({ entries: [layout, other].map(entryOf) });
    openApp('favourites');
    await press('Town Hall 13', 'radio');
    expect(screen.queryByText('Amber Falcon')).toBeNull();

    await press('Recently copied', 'tab');
    await screen.findByText('Nothing copied yet');
    await press('Favourites', 'tab');
    await press('Copy Ring road');
    await press('Recently copied', 'tab');
    expect(screen.getAllByTestId('layout-card')).toHaveLength(1);
    expect(screen.getByText('Ring road')).toBeOnTheScreen();
});

test('a hall chip gives way to a new entry that it would hide', async () => {
    const entries = [layout, other].map(entryOf);
    useFavourites.setState({ entries });
    openApp('favourites');
    await press('Town Hall 13', 'radio');

    const added = entryOf(layoutOf({ id: 'added', title: 'Sky guard', level: 15 }));
    await act(async () => useFavourites.setState({ entries: [added, ...entries] }));
    expect(screen.getByText('Sky guard')).toBeOnTheScreen();
});

test('a swipe in the detail leads to the next layout of the list', async () => {
    useFavourites.setState({ entries: [layout, other].map(entryOf) });
    openApp('favourites');
    await press(/Amber Falcon/, 'link');
    const page = await screen.findByTestId('swipeable');

    const at = (pageX) => ({ nativeEvent: { pageX, pageY: 300 } });
    page.props.onStartShouldSetResponderCapture(at(300));
    expect(page.props.onMoveShouldSetResponderCapture(at(270))).toBe(true);
    fireEvent(page, 'responderRelease', at(150));
    await screen.findByText('2 / 2');
    expect(screen.getByRole('heading', { name: 'Ring road' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Next layout' })).toBeDisabled();
});
