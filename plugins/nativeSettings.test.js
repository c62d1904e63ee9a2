// The native projects as Expo generates them from its own template. No platform's tools are needed.
import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { cpSync, readFileSync, readdirSync, symlinkSync } from 'node:fs';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { promisify } from 'node:util';

import { EXPO_CLI, OFFLINE, ROOT } from '../scripts/shell.js';
import { scratchFolder } from '../server/testing/cli.js';

const expo = (cwd, args, env) =>
    promisify(execFile)(process.execPath, [EXPO_CLI, ...args], {
        cwd,
        env: { ...process.env, ...OFFLINE, EXPO_PUBLIC_API_URL: '', ...env },
    });

const project = await scratchFolder({ after });
for (const path of ['app.json', 'package.json', 'plugins', 'src/assets']) {
    cpSync(join(ROOT, path), join(project, path), { recursive: true });
}
symlinkSync(join(ROOT, 'node_modules'), join(project, 'node_modules'));
const template = join(ROOT, 'node_modules/expo/template.tgz');
await expo(project, ['prebuild', '--no-install', '--template', template], {
    EXPO_PUBLIC_API_URL: 'https://companion.example/',
});

function generated(platform, ending) {
    const names = readdirSync(join(project, platform), { recursive: true });
    return readFileSync(
        join(
            project,
            platform,
            names.find((name) => name.endsWith(ending)),
        ),
        'utf8',
    );
}
const infoPlist = generated('ios', '/Info.plist');
const manifest = generated('android', 'main/AndroidManifest.xml');

test('the iPhone app has the scene life cycle', () => {
    assert.match(infoPlist, /UIApplicationSceneManifest[^]*EXExpoAppSceneDelegate/);
    assert.match(generated('ios', 'AppDelegate.swift'), /ExpoReactNativeFactoryProvider/);
});

test('both launch screens show our icon on our ground', () => {
    assert.match(generated('ios', 'SplashScreen.storyboard'), /image="SplashScreenLogo"/);
    assert.match(generated('android', 'values/colors.xml'), /splashscreen_background">#2c3e50/i);
    assert.match(
        generated('android', 'values/styles.xml'),
        /AnimatedIcon">@drawable\/splashscreen_logo/,
    );
});

test('they ask for the calendar and for photos, and for no permission that the app never uses', () => {
    assert.deepEqual(infoPlist.match(/NS\w+(?=UsageDescription)/g).sort(), [
        'NSCalendars',
        'NSCalendarsFullAccess',
        'NSPhotoLibrary',
    ]);
    assert.match(manifest, /WRITE_CALENDAR"\/>/);
    assert.doesNotMatch(manifest, /(POST_NOTIFICATIONS|CAMERA|RECORD_AUDIO|ALERT_WINDOW)"\/>/);
});

test("Android's backups leave out the favourites' pictures", () => {
    for (const attribute of ['fullBackupContent', 'dataExtractionRules']) {
        const [, name] = new RegExp(`${attribute}="@xml/(\\w+)"`).exec(manifest);
        assert.match(generated('android', `xml/${name}.xml`), /<exclude [^>]*favourite-pictures/);
    }
});

test("Android's storage has room for all that a player may keep", () => {
    assert.match(generated('android', 'gradle.properties'), /^AsyncStorage_db_size_in_MB=20$/m);
});

test('both can tell whether the game is installed', () => {
    assert.match(infoPlist, /LSApplicationQueriesSchemes[^]*clashofclans/);
    assert.match(manifest, /<queries>[^]*scheme="clashofclans"/);
});

test("the screens' addresses on an HTTPS server open the app, and those on another do not", async () => {
    assert.match(generated('ios', '.entitlements'), /applinks:companion\.example</);
    assert.match(
        manifest,
        /autoVerify="true"[^]*host="companion\.example" android:pathPrefix="\/app\/"/,
    );

    const { stdout } = await expo(project, ['config', '--type', 'prebuild', '--json'], {
        EXPO_PUBLIC_API_URL: 'http://192.0.2.1:3000',
    });
    assert.doesNotMatch(stdout, /applinks|autoVerify/);
});

test('a store build without an address for its server stops, and says why', async () => {
    const bundle = ['--platform', 'ios', '--dev', 'false', '--bundle-output', join(project, 'out')];
    await assert.rejects(expo(ROOT, ['export:embed', ...bundle]), /Set EXPO_PUBLIC_API_URL/);
});
