// What a browser cannot show. Each library's own JavaScript runs, over its own mock of the native side.
import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { Linking, Platform, RefreshControl, TextInput } from 'react-native';

import { exportOf, kingAt, newHallLists } from '../core/testing/villages.js';
import { HOUR_MS } from '../core/time.js';
import { VILLAGES } from '../core/villages/villageKind.js';
import nativeClipboard from '../node_modules/expo-clipboard/build/ExpoClipboard';
import nativeDocuments from '../node_modules/expo-document-picker/build/ExpoDocumentPicker';
import nativePictures from '../node_modules/expo-image-picker/src/ExponentImagePicker';
import nativeSharing from '../node_modules/expo-sharing/build/SharingNativeModule';
import { signOut } from './actions/account';
import { fileExport } from './actions/fileExport';
import { addVillage } from './actions/villages';
import { storedRecords } from './store/records';
import { useSession } from './store/session';
import { layoutOf } from './testing/fixtures';
import { listOf, openApp, profileOf, refusal } from './testing/openApp';
import { moveApp, press, type } from './testing/player';

jest.mock('expo-clipboard', () => jest.requireActual('expo-clipboard'));
jest.mock('expo-linking', () => ({
    ...jest.requireActual('expo-linking'),
    createURL: (path) => `clashcompanion://${path}`,
}));
// The preset leaves these two out.
jest.mock('react-native/Libraries/Share/NativeShareModule', () => ({
    __esModule: true,
    default: { share: jest.fn() },
}));
jest.mock('react-native/Libraries/ActionSheetIOS/NativeActionSheetManager', () => ({
    __esModule: true,
    default: { showShareActionSheetWithOptions: jest.fn() },
}));
jest.useFakeTimers();

const layout = layoutOf();
const detail = { [`GET /layouts/${layout.id}`]: layout };
const signIn = (role = 'player') =>
    useSession.setState({ token: 'token', profile: profileOf({ role }) });
const settle = () => act(() => jest.advanceTimersByTimeAsync(100));

afterEach(settle);

/** Makes the platform's share sheet open or fail. Gives its mock. */
function shareSheet({ opens }) {
    const failure = new Error('No share sheet');
    if (Platform.OS === 'android') {
        const { share } = require('react-native/Libraries/Share/NativeShareModule').default;
        return share.mockImplementation(async () => (opens ? {} : Promise.reject(failure)));
    }
    const sheets =
        require('react-native/Libraries/ActionSheetIOS/NativeActionSheetManager').default;
    // It is closed without a choice.
    return sheets.showShareActionSheetWithOptions.mockImplementation((_content, fail, close) =>
        opens ? close(false) : fail(failure),
    );
}

test('Share hands both links to the share sheet, or to the clipboard if that fails', async () => {
    const links = expect.stringMatching(`/app/layouts/${layout.id}\n.*OpenLayout`);
    const sheet = shareSheet({ opens: true });
    openApp(`layouts/${layout.id}`, detail);
    await press('Share');
    await settle();
    expect(sheet.mock.calls[0][0].message).toEqual(links);
    expect(nativeClipboard.setStringAsync).not.toHaveBeenCalled();

    shareSheet({ opens: false });
    nativeClipboard.setStringAsync.mockResolvedValueOnce(true);
    await press('Share');
    await screen.findByText(/^Link copied/);
    expect(nativeClipboard.setStringAsync.mock.calls[0][0]).toEqual(links);
});

test.each([
    ['is installed', async () => true, false],
    ['is missing', async () => false, true],
    ['cannot be asked about', () => Promise.reject(new Error('Unable to open URL')), true],
])('Copy opens the link when the game %s', async (_case, canOpen, isAdvised) => {
    Linking.openURL.mockResolvedValue(true);
    Linking.canOpenURL.mockImplementation(canOpen);
    openApp('layouts', { 'GET /layouts': listOf([layout]) });
    await press('Copy Amber Falcon');
    await settle();

    expect(Linking.openURL.mock.calls).toEqual([[layout.gameLink]]);
    expect(Linking.canOpenURL.mock.calls).toEqual([['clashofclans://']]);
    expect(screen.queryByText('Install the game to paste this layout.') !== null).toBe(isAdvised);
});

function fileWith(name, text) {
    const file = new File(`file:///mock/cache/${name}`);
    file.write(text);
    return file;
}
const callsTo = (calls, route) => calls.filter((call) => call.route === route);

test('a HEIC picture is sent as JPEG, and a picker that fails or is closed loses nothing', async () => {
    // As each platform's native code chooses between the picture's own bytes and JPEG.
    async function pickHeic({ quality = 1, preferredAssetRepresentationMode: mode }) {
        const isConverted = Platform.OS === 'ios' ? mode === 'compatible' : quality < 1;
        const { uri } = fileWith('picture.jpeg', isConverted ? 'JPEG' : 'HEIC');
        return { canceled: false, assets: [{ uri, mimeType: 'image/heic' }] };
    }
    nativePictures.launchImageLibraryAsync
        .mockImplementationOnce(pickHeic)
        .mockResolvedValueOnce({ canceled: true, assets: null })
        .mockRejectedValueOnce(new Error('Failed to read picked image'));
    const appended = jest.spyOn(FormData.prototype, 'append').mockImplementation(() => {});
    signIn();
    const calls = openApp(`send?layoutId=${layout.id}`, detail);

    await press('Choose a screenshot');
    await press(/^Choose another/);
    await press(/^Choose another/);
    await screen.findByText(/^That file is not a picture/);
    await press('It may be shown to everyone', 'switch');
    await press('Send');
    await waitFor(() => expect(callsTo(calls, 'POST /submissions/screenshot')).toHaveLength(1));
    expect(await appended.mock.calls[0][1].text()).toBe('JPEG');
});

test("the document picker's file is sent whole", async () => {
    const { uri } = fileWith('layouts.csv', layout.gameLink);
    nativeDocuments.getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri }] });
    const appended = jest.spyOn(FormData.prototype, 'append').mockImplementation(() => {});
    signIn('curator');
    openApp('console/import');

    await press('Choose a file');
    await screen.findByText("You're offline.");
    expect(await appended.mock.calls[0][1].text()).toBe(layout.gameLink);
});

describe('a whole export', () => {
    const oneByOne = (row) => Array(Math.min(row.cnt, 10)).fill({ ...row, cnt: 1 });
    const text = () =>
        JSON.stringify(JSON.parse(exportOf(newHallLists(17, oneByOne), Date.now())), null, 1);

    test('is read from the clipboard', async () => {
        expect(text().length).toBeGreaterThan(12_000);
        nativeClipboard.getStringAsync.mockResolvedValueOnce('').mockResolvedValueOnce(text());
        openApp('tools/upgrades');
        await press('Paste');
        await screen.findByText(/clipboard/i);
        await press('Paste');
        await screen.findByText('To max Town Hall 17');
    });

    test("is not cut by Android's limit on a line", async () => {
        openApp('tools/upgrades');
        const { maxLength = 5000 } = (await screen.findByLabelText('Village export')).props;
        await type('Village export', text().slice(0, maxLength));
        await screen.findByText('To max Town Hall 17');
    });
});

test.each(['armies/check', 'bases/add', 'tools/translate'])(
    'no field of %s is left to that limit',
    async (path) => {
        openApp(path);
        await screen.findByRole('button', { name: 'Paste' });
        const fields = screen.UNSAFE_getAllByType(TextInput);
        expect(fields.filter(({ props }) => !props.maxLength)).toEqual([]);
    },
);

test('a pull refreshes the list, and offline it ends with the cards still there', async () => {
    const routes = { 'GET /layouts': listOf([layout]) };
    openApp('layouts', routes);
    await screen.findByText('Amber Falcon');
    const control = () => screen.UNSAFE_getByType(RefreshControl);
    const pull = () => fireEventAsync(control(), 'refresh');

    let answer;
    routes['GET /layouts'] = () => new Promise((resolve) => (answer = resolve));
    await act(async () => void control().props.onRefresh());
    expect(control().props.refreshing).toBe(true);
    await act(async () => answer(listOf([layoutOf({ id: 'new', title: 'Ring road' }), layout])));
    await screen.findByText('Ring road');
    expect(control().props.refreshing).toBe(false);

    delete routes['GET /layouts'];
    await pull();
    await screen.findByText(/You're offline/);
    expect(control().props.refreshing).toBe(false);
    expect(screen.getByText('Ring road')).toBeOnTheScreen();
});

test('countdowns are right at once after hours in the background, where no timer runs', async () => {
    fileExport(exportOf(kingAt({ lvl: 38, timer: 5 * 3600 }), Date.now()));
    openApp('tools/upgrades');
    await screen.findAllByText(/^(5 h|4 h 59 min)$/);

    async function stayAway(hours) {
        await moveApp('background');
        jest.setSystemTime(Date.now() + hours * HOUR_MS);
        await moveApp('active');
    }
    await stayAway(3);
    expect(screen.getByText(/^(2 h|1 h 59 min)$/)).toBeOnTheScreen();
    await stayAway(3);
    expect(screen.getByText('1 worker is free')).toBeOnTheScreen();
});

describe('Settings', () => {
    async function download() {
        await press('Download my data');
        await waitFor(() => expect(nativeSharing.shareAsync).toHaveBeenCalled());
        const [uri, { mimeType }] = nativeSharing.shareAsync.mock.lastCall;
        expect(mimeType).toBe('application/json');
        return new File(uri);
    }

    test("a guest's data goes to the share sheet, and the policy opens in their language", async () => {
        addVillage({ hall: 12 });
        openApp('settings');
        const { onThisDevice } = JSON.parse(await (await download()).text());
        expect(onThisDevice.villages).toMatchObject([{ hall: 12 }]);
        expect(screen.queryByText('Change password')).toBeNull();

        await press('Privacy policy', 'link');
        await press('Sign in');
        await press('Create account', 'tab');
        await press('Privacy policy');
        const address = 'http://localhost:3000/privacy?language=en';
        expect(Linking.openURL.mock.calls).toEqual([[address], [address]]);
    });

    test("a player's file has the account and what is unsent, and leaves at sign-out", async () => {
        const routes = {};
        signIn();
        openApp('settings', routes);
        await press('Download my data');
        await screen.findByText("You're offline.");
        expect(nativeSharing.shareAsync).not.toHaveBeenCalled();

        await act(async () => void addVillage({ hall: 14 }));
        routes['GET /account/data'] = { profile: profileOf(), follows: [{ tag: '#2PP' }] };
        const file = await download();
        const text = await file.text();
        expect(JSON.parse(text)).toMatchObject({
            follows: [{ tag: '#2PP' }],
            onThisDevice: { villages: [{ id: storedRecords(VILLAGES)[0].id }] },
        });
        expect(text).not.toContain('token');

        await act(async () => signOut());
        expect(file.exists).toBe(false);
    });

    test('a password is changed, after each way in which that can fail', async () => {
        const change = jest
            .fn(() => null)
            .mockReturnValueOnce(refusal(401, 'wrongCurrentPassword', { field: 'password' }))
            .mockRejectedValueOnce(new TypeError('Network request failed'));
        signIn();
        const calls = openApp('password', { 'PUT /account/password': change });
        await type('Current password', 'old one');
        await type('New password', 'short');
        await press('Change password');
        await screen.findByText(/at least 8/i);

        await type('New password', 'a longer one');
        await press('Change password');
        await screen.findByText('That is not your current password.');
        await press('Change password');
        await screen.findByText(/The password may have been changed/);
        await press('Change password');
        await screen.findByText('Your password is changed.');
        expect(callsTo(calls, 'PUT /account/password').map(({ body }) => body)).toEqual(
            Array(3).fill({ password: 'old one', newPassword: 'a longer one' }),
        );
        expect(useSession.getState().token).toBe('token');
    });
});
