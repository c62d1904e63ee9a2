const { basename, join } = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The web build sets this to a folder that holds only the icons in use.
const { CUT_ICONS } = process.env;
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
