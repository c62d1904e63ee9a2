const mockConstants = {};
jest.mock('expo-constants', () => mockConstants);

function serverUrlWith({ address = '', hostUri }) {
    jest.replaceProperty(process.env, 'EXPO_PUBLIC_API_URL', address);
    mockConstants.expoConfig = { hostUri };
    let url;
    jest.isolateModules(() => (url = require('./server').SERVER_URL));
    return url;
}

afterEach(() => jest.restoreAllMocks());

test("a phone takes the address that it was built with, or else its development computer's", () => {
    const hostUri = '192.0.2.7:8081';
    expect(serverUrlWith({ address: 'https://companion.example/ ', hostUri })).toBe(
        'https://companion.example',
    );
    expect(serverUrlWith({ hostUri })).toBe('http://192.0.2.7:3000');
});

test('with neither it fails with the reason', () => {
    expect(() => serverUrlWith({})).toThrow(/Set EXPO_PUBLIC_API_URL/);
});
