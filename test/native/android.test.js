import fs from 'node:fs';
import { name as appName } from '../../app.json';
import { version } from '../../package.json';
import { findCaptures, readProjectFile, resolveProjectPath } from './projectFiles';

const MAIN_DIRECTORY = 'android/app/src/main';
const buildScript = readProjectFile('android/app/build.gradle');
const manifest = readProjectFile(`${MAIN_DIRECTORY}/AndroidManifest.xml`);

describe('privacy', () => {
    test.each(['INTERNET', 'ACCESS_NETWORK_STATE', 'FOREGROUND_SERVICE'])('a release removes %s', name => {
        expect(readProjectFile('android/app/src/release/AndroidManifest.xml')).toContain(
            `<uses-permission android:name="android.permission.${name}" tools:node="remove" />`,
        );
    });

    test('the manifest disables backups', () => {
        expect(manifest).toContain('android:allowBackup="false"');
    });

    test('the manifest applies the data extraction rules', () => {
        expect(manifest).toContain('android:dataExtractionRules="@xml/data_extraction_rules"');
    });

    test.each(['cloud-backup', 'device-transfer'])('the %s rules exclude the app data', elementName => {
        const rules = readProjectFile(`${MAIN_DIRECTORY}/res/xml/data_extraction_rules.xml`);
        const [section] = findCaptures(rules, new RegExp(`<${elementName}>(.*)</${elementName}>`, 'gs'));

        const excludedDomains = findCaptures(section, /<exclude domain="(\w+)" path="\."/g);

        expect(excludedDomains).toEqual(['root', 'file', 'database', 'sharedpref', 'external']);
    });
});

test('requests the exact alarm permission that the user controls', () => {
    expect(findCaptures(manifest, /permission\.(\w+_EXACT_ALARM)/g)).toEqual(['SCHEDULE_EXACT_ALARM']);
});

test('uses the debug key for the debug build only', () => {
    const [releaseBuildType] = findCaptures(buildScript, /buildTypes \{.*release \{(.*?)\}/gs);

    expect(releaseBuildType).not.toContain('debug');
});

test('has the version of package.json', () => {
    expect(findCaptures(buildScript, /versionName "(.*)"/g)).toEqual([version]);
});

test('has the application id com.offerbound', () => {
    expect(findCaptures(buildScript, /applicationId "(.*)"/g)).toEqual(['com.offerbound']);
});

test('starts the registered component', () => {
    expect(readProjectFile(`${MAIN_DIRECTORY}/java/com/offerbound/MainActivity.kt`)).toContain(
        `getMainComponentName(): String = "${appName}"`,
    );
});

test('packages the font files under assets/fonts', () => {
    const [assetDirectory] = findCaptures(buildScript, /assets\.srcDir "(.*)"/g);

    expect(resolveProjectPath(`android/app/${assetDirectory}/fonts`)).toBe(
        resolveProjectPath('src/assets/fonts'),
    );
});

test('has the drawable that notifications use as their small icon', () => {
    expect(fs.readdirSync(resolveProjectPath(`${MAIN_DIRECTORY}/res/drawable`))).toContain(
        'ic_notification.xml',
    );
});
