const { basename, join } = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

// Xcode and Gradle bundle with this command, and what they build has no other way to its server.
if (process.argv.includes('export:embed') && !process.env.EXPO_PUBLIC_API_URL?.trim()) {
    throw new Error('This build cannot tell where its server is. Set EXPO_PUBLIC_API_URL.');
}

const config = getDefaultConfig(__dirname);

// The web build sets this to a folder that holds only the icons in use.
const CUT_ICONS = process.env.CUT_ICONS;
if (CUT_ICONS) {
    config.resolver.resolveRequest = (context, name, platform) => {
        const isIconFile = /\/Ionicons\.(ttf|json)$/.test(name);
        return context.resolveRequest(
            context,
            isIconFile ? join(CUT_ICONS, basename(name)) : name,
            platform,
        );
    };
}

module.exports = config;
