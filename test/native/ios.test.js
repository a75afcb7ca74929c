import fs from 'node:fs';
import { name as appName } from '../../app.json';
import { version } from '../../package.json';
import { findCaptures, listFontFiles, readProjectFile, resolveProjectPath } from './projectFiles';

const PNG_COLOR_TYPE_OFFSET = 25;
const PNG_COLOR_TYPE_RGB = 2;

const infoPlist = readProjectFile('ios/Offerbound/Info.plist');
const xcodeProject = readProjectFile('ios/Offerbound.xcodeproj/project.pbxproj');
const sceneDelegate = readProjectFile('ios/Offerbound/SceneDelegate.swift');

function listBuildPhaseFiles(phaseName) {
    return findCaptures(xcodeProject, new RegExp(`/\\* (\\S+) in ${phaseName} \\*/,`, 'g'));
}

/** Returns the distinct values of a build setting across the build configurations. */
function getBuildSettingValues(settingName) {
    return [...new Set(findCaptures(xcodeProject, new RegExp(`${settingName} = (.*);`, 'g')))];
}

describe('privacy', () => {
    test('the storage directory is excluded from backups at launch', () => {
        const appDelegate = readProjectFile('ios/Offerbound/AppDelegate.swift');

        expect(appDelegate).toMatch(/didFinishLaunchingWithOptions[^}]*excludeStorageFromBackup\(\)/);
        expect(appDelegate).toContain('isExcludedFromBackup = true');
    });

    test('Info.plist requests no protected resource', () => {
        expect(infoPlist).not.toContain('UsageDescription');
    });

    test('the privacy manifest declares no collected data', () => {
        expect(readProjectFile('ios/Offerbound/PrivacyInfo.xcprivacy')).toMatch(
            /NSPrivacyCollectedDataTypes<\/key>\s*<array\/>/,
        );
    });

    test('the privacy manifest is bundled', () => {
        expect(listBuildPhaseFiles('Resources')).toContain('PrivacyInfo.xcprivacy');
    });

    test('react-native-file-access is compiled without restricted APIs', () => {
        expect(readProjectFile('ios/Podfile')).toMatch(/^\$RNFANoPrivacyAPI = true$/m);
    });
});

describe('SceneDelegate', () => {
    test('is named in the scene manifest', () => {
        expect(findCaptures(infoPlist, /UISceneDelegateClassName<\/key>\s*<string>(.*)</g)).toEqual([
            '$(PRODUCT_MODULE_NAME).SceneDelegate',
        ]);
    });

    test('is compiled', () => {
        expect(listBuildPhaseFiles('Sources')).toContain('SceneDelegate.swift');
    });

    test('starts the registered component', () => {
        expect(sceneDelegate).toContain(`withModuleName: "${appName}"`);
    });
});

describe('fonts', () => {
    test('UIAppFonts lists the icon font and every font file', () => {
        const registeredFonts = findCaptures(infoPlist, /<string>(.*\.ttf)<\/string>/g);

        expect(registeredFonts.sort()).toEqual(['Feather.ttf', ...listFontFiles()].sort());
    });

    test('every font file is bundled', () => {
        const bundledFonts = listBuildPhaseFiles('Resources').filter(name => name.endsWith('.ttf'));

        expect(bundledFonts.sort()).toEqual(listFontFiles().sort());
    });
});

test('has the version of package.json', () => {
    expect(getBuildSettingValues('MARKETING_VERSION')).toEqual([version]);
});

test('has the bundle id com.offerbound', () => {
    expect(getBuildSettingValues('PRODUCT_BUNDLE_IDENTIFIER')).toEqual(['com.offerbound']);
});

test('has an app icon without an alpha channel', () => {
    const iconPath = resolveProjectPath('ios/Offerbound/Images.xcassets/AppIcon.appiconset/AppIcon.png');

    expect(fs.readFileSync(iconPath)[PNG_COLOR_TYPE_OFFSET]).toBe(PNG_COLOR_TYPE_RGB);
});
