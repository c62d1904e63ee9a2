// Android backs up 25 MB of an app at most, and nothing once it is past that. Favourites' pictures
// can be downloaded again, so they must not crowd out the plans.
const { mkdir, writeFile } = require('node:fs/promises');
const { join } = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

// The folder of src/lib/pictureVault.js.
const EXCLUDED = '<exclude domain="file" path="favourite-pictures/" />';

// Android 11 and older read the first, and later ones the second.
const RULES = {
    fullBackupContent: {
        name: 'backup_content',
        xml: `<full-backup-content>${EXCLUDED}</full-backup-content>`,
    },
    dataExtractionRules: {
        name: 'backup_extraction',
        xml: `<data-extraction-rules><cloud-backup>${EXCLUDED}</cloud-backup></data-extraction-rules>`,
    },
};

function nameRules(project) {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(project.modResults);
    for (const [attribute, { name }] of Object.entries(RULES)) {
        application.$[`android:${attribute}`] = `@xml/${name}`;
    }
    return project;
}

async function writeRules(project) {
    const folder = join(project.modRequest.platformProjectRoot, 'app/src/main/res/xml');
    await mkdir(folder, { recursive: true });
    for (const { name, xml } of Object.values(RULES)) {
        await writeFile(join(folder, `${name}.xml`), `${xml}\n`);
    }
    return project;
}

module.exports = (config) =>
    withDangerousMod(withAndroidManifest(config, nameRules), ['android', writeRules]);
