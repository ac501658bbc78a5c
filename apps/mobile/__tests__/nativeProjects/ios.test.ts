import { readdirSync } from 'node:fs';
import { XcodeProject } from '@bacons/xcode';
import plist from '@expo/plist';
import {
  APP_SCHEME,
  MAX_FILE_MEGABYTES,
  MAX_TEXT_LENGTH,
} from '@tuckaway/contract';
import { darkPalette, lightPalette } from '../../src/theme/palette';
import {
  readProjectFile,
  readSwiftConstants,
  resolveProjectPath,
} from './readProjectFile';

const project = XcodeProject.open(
  resolveProjectPath('ios/Tuckaway.xcodeproj/project.pbxproj'),
);
const TARGET_NAMES = ['Tuckaway', 'ShareExtension'];

function getTarget(name) {
  return project.rootObject.props.targets.find(
    target => target.props.name === name,
  ).props;
}

function getReleaseSettings(targetName) {
  return getTarget(
    targetName,
  ).buildConfigurationList.props.buildConfigurations.find(
    configuration => configuration.props.name === 'Release',
  ).props.buildSettings;
}

function getBuildPhase(targetName, isa) {
  const { props } = getTarget(targetName).buildPhases.find(
    phase => phase.props.isa === isa,
  );
  return {
    ...props,
    fileNames: props.files.map(file => file.props.fileRef.getDisplayName()),
  };
}

/** Reads the property list at the path that a build setting holds. */
function readPlist(targetName, settingName = 'INFOPLIST_FILE') {
  return plist.parse(
    readProjectFile(`ios/${getReleaseSettings(targetName)[settingName]}`),
  );
}

describe.each(TARGET_NAMES)('the %s target', targetName => {
  it('compiles every Swift file in its directory', () => {
    const swiftFileNames = readdirSync(
      resolveProjectPath(`ios/${targetName}`),
    ).filter(name => name.endsWith('.swift'));

    expect(
      getBuildPhase(targetName, 'PBXSourcesBuildPhase').fileNames.sort(),
    ).toEqual(swiftFileNames.sort());
  });

  it('is entitled to the App Group', () => {
    expect(readPlist(targetName, 'CODE_SIGN_ENTITLEMENTS')).toMatchObject({
      'com.apple.security.application-groups': [readSwiftConstants().appGroup],
    });
  });

  it('takes its version from the project', () => {
    expect(readPlist(targetName)).toMatchObject({
      CFBundleShortVersionString: '$(MARKETING_VERSION)',
      CFBundleVersion: '$(CURRENT_PROJECT_VERSION)',
    });
  });

  it('permits no cleartext traffic in a release', () => {
    const lastPhase = getTarget(targetName).buildPhases.at(-1);

    expect(
      readPlist(targetName).NSAppTransportSecurity.NSAllowsArbitraryLoads,
    ).toBe(false);
    expect(lastPhase.props.shellScript).toContain('require-https.sh');
  });
});

describe('the app', () => {
  it('builds and embeds the share extension', () => {
    const [dependency] = getTarget('Tuckaway').dependencies;
    const { dstSubfolderSpec, fileNames } = getBuildPhase(
      'Tuckaway',
      'PBXCopyFilesBuildPhase',
    );
    const plugInsDirectory = 13;

    expect(dependency.props.target.props.name).toBe('ShareExtension');
    expect(dstSubfolderSpec).toBe(plugInsDirectory);
    expect(fileNames).toEqual(['ShareExtension.appex']);
  });

  it('opens its own scheme', () => {
    expect(readPlist('Tuckaway').CFBundleURLTypes).toMatchObject([
      { CFBundleURLSchemes: [APP_SCHEME] },
    ]);
  });

  it('opens the links of the configured host', () => {
    expect(readPlist('Tuckaway', 'CODE_SIGN_ENTITLEMENTS')).toMatchObject({
      'com.apple.developer.associated-domains': [
        'applinks:$(TUCKAWAY_LINK_HOST)',
      ],
    });
  });

  it.each([
    'Camera',
    'PhotoLibrary',
    'PhotoLibraryAdd',
    'Calendars',
    'CalendarsFullAccess',
  ])('explains its %s permission', permission => {
    expect(readPlist('Tuckaway')[`NS${permission}UsageDescription`]).toMatch(
      /^Tuckaway .+\.$/,
    );
  });

  it('ships a privacy manifest that declares no tracking', () => {
    const privacyManifest = plist.parse(
      readProjectFile('ios/Tuckaway/PrivacyInfo.xcprivacy'),
    );

    expect(
      getBuildPhase('Tuckaway', 'PBXResourcesBuildPhase').fileNames,
    ).toContain('PrivacyInfo.xcprivacy');
    expect(privacyManifest).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
    });
  });
});

describe('the share extension', () => {
  it('is an app extension under the app’s bundle id', () => {
    const bundleIds = TARGET_NAMES.map(
      name => getReleaseSettings(name).PRODUCT_BUNDLE_IDENTIFIER,
    );

    expect(getTarget('ShareExtension').productType).toBe(
      'com.apple.product-type.app-extension',
    );
    expect(bundleIds).toEqual(['app.tuckaway', 'app.tuckaway.ShareExtension']);
  });

  it('appears for text, links, images and files', () => {
    const { NSExtensionAttributes } = readPlist('ShareExtension').NSExtension;

    expect(NSExtensionAttributes.NSExtensionActivationRule).toMatchObject({
      NSExtensionActivationSupportsText: true,
      NSExtensionActivationSupportsWebURLWithMaxCount: 20,
      NSExtensionActivationSupportsImageWithMaxCount: 20,
      NSExtensionActivationSupportsFileWithMaxCount: 20,
    });
  });

  it('has the API’s limits', () => {
    expect(readSwiftConstants()).toMatchObject({
      maxFileMegabytes: MAX_FILE_MEGABYTES,
      maxTextLength: MAX_TEXT_LENGTH,
    });
  });

  it('has the theme’s colors', () => {
    const declarations = readProjectFile(
      'ios/ShareExtension/Palette.swift',
    ).matchAll(/let (\w+) = makeColor\(light: 0x(\w+), dark: 0x(\w+)\)/g);

    expect.hasAssertions();
    for (const [, name, light, dark] of declarations) {
      expect([`#${light}`, `#${dark}`]).toEqual([
        lightPalette[name],
        darkPalette[name],
      ]);
    }
  });
});
