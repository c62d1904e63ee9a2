// Android hides other apps unless the manifest asks after them, and Copy asks if the game is there.
const { withAndroidManifest } = require('expo/config-plugins');

const GAME_QUERY = {
    intent: [
        {
            action: [{ $: { 'android:name': 'android.intent.action.VIEW' } }],
            data: [{ $: { 'android:scheme': 'clashofclans' } }],
        },
    ],
};

module.exports = (config) =>
    withAndroidManifest(config, (project) => {
        const { manifest } = project.modResults;
        const others = (manifest.queries ?? []).filter(
            (query) => !JSON.stringify(query).includes('clashofclans'),
        );
        manifest.queries = [...others, GAME_QUERY];
        return project;
    });
