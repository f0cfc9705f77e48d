import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { LOCALES } from '@iou/core';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { generateNativeProjects } from '../apps/mobile/scripts/generateNativeProjects.mjs';
import { ANDROID_WIDGET_NAMES, IOS_WIDGET_NAMES } from '../apps/mobile/src/widgets/widgetNames';

const PREBUILD_TIMEOUT_MS = 180_000;
const outputDirectory = mkdtempSync(join(tmpdir(), 'iou-prebuild-'));

const readOutput = (path) => readFileSync(join(outputDirectory, path), 'utf8');
const findMatches = (text, pattern) => [...text.matchAll(pattern)].map((match) => match[1]).sort();

beforeAll(
  () =>
    generateNativeProjects(outputDirectory, {
      APP_IDENTIFIER: 'org.sample.iou',
      EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: '123-abc.apps.googleusercontent.com',
    }),
  PREBUILD_TIMEOUT_MS,
);

afterAll(() => rmSync(outputDirectory, { recursive: true }));

describe('the iOS project', () => {
  const readXcodeProject = () => readOutput('ios/IOU.xcodeproj/project.pbxproj');
  const readInfoPlist = () => readOutput('ios/IOU/Info.plist');
  const findPromptKeys = (text) => findMatches(text, /(NS\w+UsageDescription)/g);
  const PROMPT_KEYS = [
    'NSCameraUsageDescription',
    'NSContactsUsageDescription',
    'NSMicrophoneUsageDescription',
    'NSPhotoLibraryAddUsageDescription',
    'NSPhotoLibraryUsageDescription',
    'NSSpeechRecognitionUsageDescription',
  ];

  test('has the app, share and widget targets under APP_IDENTIFIER', () => {
    const identifiers = findMatches(readXcodeProject(), /PRODUCT_BUNDLE_IDENTIFIER = "?([\w.]+)/g);

    expect(new Set(identifiers)).toEqual(
      new Set(['org.sample.iou', 'org.sample.iou.share', 'org.sample.iou.widgets']),
    );
  });

  test.each(['IOU', 'ExpoWidgetsTarget', 'expo-sharing-extension'])(
    'puts the %s target in the app group',
    (target) => {
      expect(readOutput(`ios/${target}/${target}.entitlements`)).toContain('group.org.sample.iou');
    },
  );

  test.each(['com.apple.developer.applesignin', 'aps-environment'])(
    'has the %s entitlement',
    (entitlement) => {
      expect(readOutput('ios/IOU/IOU.entitlements')).toContain(entitlement);
    },
  );

  test.each(Object.values(IOS_WIDGET_NAMES))('registers %s', (widgetName) => {
    expect(readOutput('ios/ExpoWidgetsTarget/index.swift')).toContain(`${widgetName}()`);
  });

  test.each(['SupportsText', 'SupportsImageWithMaxCount'])('has the share rule %s', (rule) => {
    expect(readOutput('ios/expo-sharing-extension/Info.plist')).toContain(rule);
  });

  test("shows the app's name in the share sheet", () => {
    expect(readOutput('ios/expo-sharing-extension/Info.plist')).toMatch(
      /CFBundleDisplayName<\/key>\s*<string>IOU</,
    );
  });

  test('compiles the directory of the App Intent', () => {
    expect(readXcodeProject()).toContain('path = ../native/ios;');
  });

  test.each(['iou', 'com.googleusercontent.apps.123-abc'])('opens %s URLs', (scheme) => {
    expect(readInfoPlist()).toContain(`<string>${scheme}</string>`);
  });

  test('receives push notifications in the background', () => {
    expect(readInfoPlist()).toContain('<string>remote-notification</string>');
  });

  test('declares only the permissions in use', () => {
    // expo-dev-launcher removes its local network prompt from release builds.
    const expectedKeys = [...PROMPT_KEYS, 'NSLocalNetworkUsageDescription'].sort();

    expect(findPromptKeys(readInfoPlist())).toEqual(expectedKeys);
  });

  test.each(LOCALES)('has every permission prompt in %s', (locale) => {
    const strings = readOutput(`ios/IOU/Supporting/${locale}.lproj/InfoPlist.strings`);

    expect(findPromptKeys(strings)).toEqual(PROMPT_KEYS);
  });

  test.each(LOCALES)('has every string of the App Intent in %s', (locale) => {
    const keyPattern = /\b(addItemIntent\w+)/g;
    const strings = readOutput(`ios/IOU/Supporting/${locale}.lproj/Localizable.strings`);
    const expectedKeys = findMatches(readOutput('native/ios/AddItemIntent.swift'), keyPattern);

    expect(new Set(findMatches(strings, keyPattern))).toEqual(new Set(expectedKeys));
  });
});

describe('the Android project', () => {
  const readManifest = () => readOutput('android/app/src/main/AndroidManifest.xml');

  test('takes its package name from APP_IDENTIFIER', () => {
    expect(readOutput('android/app/build.gradle')).toContain("applicationId 'org.sample.iou'");
  });

  test('declares only the permissions in use', () => {
    expect(findMatches(readManifest(), /<uses-permission android:name="([\w.]+)"\/>/g)).toEqual([
      'android.permission.INTERNET',
      'android.permission.READ_CONTACTS',
      'android.permission.RECORD_AUDIO',
      'android.permission.VIBRATE',
      'com.android.vending.BILLING',
    ]);
  });

  test('accepts shared text and images', () => {
    const [filter] = /action\.SEND".*?<\/intent-filter>/s.exec(readManifest());

    expect(findMatches(filter, /mimeType="(.+?)"/g)).toEqual(['image/*', 'text/plain']);
  });

  test('opens iou URLs', () => {
    expect(readManifest()).toContain('<data android:scheme="iou"/>');
  });

  test.each(Object.values(ANDROID_WIDGET_NAMES))('registers %s', (widgetName) => {
    expect(readManifest()).toContain(`<receiver android:name=".widget.${widgetName}"`);
  });

  test('declares the shortcuts resource', () => {
    expect(readManifest()).toContain('"android.app.shortcuts" android:resource="@xml/shortcuts"');
  });

  test('sends the spoken sentence to Quick Add', () => {
    const shortcuts = readOutput('android/app/src/main/res/xml/shortcuts.xml');

    expect(shortcuts).toContain('iou://quick-add{?text}');
  });

  test('raises the AsyncStorage size limit', () => {
    expect(readOutput('android/gradle.properties')).toContain('AsyncStorage_db_size_in_MB=200');
  });
});
