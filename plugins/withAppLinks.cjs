// With an HTTPS server, a shared address opens the app. The server vouches for it in /.well-known.
const SCREENS_PATH = '/app/';

module.exports = (config) => {
    const address = process.env.EXPO_PUBLIC_API_URL?.trim();
    if (!/^https:\/\//i.test(address)) return config;

    const { host, hostname, port } = new URL(address);
    const intentFilter = {
        action: 'VIEW',
        autoVerify: true,
        category: ['BROWSABLE', 'DEFAULT'],
        data: [
            { scheme: 'https', host: hostname, ...(port && { port }), pathPrefix: SCREENS_PATH },
        ],
    };
    config.ios = { ...config.ios, associatedDomains: [`applinks:${host}`] };
    config.android = { ...config.android, intentFilters: [intentFilter] };
    return config;
};
