import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { PBXNativeTarget, XcodeProject } from '@bacons/xcode';
import { parse as parsePlist } from '@expo/plist/build/parse.js';
import { SaxesParser } from 'saxes';

/** A copy of apps/mobile in which `expo prebuild` has run. */
const APP = process.env.PREBUILT_APP ?? assert.fail('Run .ci/native, which sets PREBUILT_APP.');
const APP_ID = process.env.APP_ID ?? 'app.roadconditions';
const SCHEME = 'roadconditions';
const PACKAGE = 'app.roadconditions.widgets';
const MODULE = 'modules/camera-widgets';

const read = (...path: string[]): string => readFileSync(join(APP, ...path), 'utf8');
const readPlist = (path: unknown): Record<string, unknown> => parsePlist(read('ios', String(path)));

interface Tag {
  name: string;
  attributes: Record<string, string>;
  /** The `android:name` of each enclosing tag that has one. */
  within: string[];
}

function tagsOf(xml: string): Tag[] {
  const tags: Tag[] = [];
  const open: string[] = [];
  const parser = new SaxesParser({ xmlns: false });
  parser.on('opentag', ({ name, attributes }) => {
    tags.push({ name, attributes, within: open.filter(Boolean) });
    open.push(attributes['android:name'] ?? '');
  });
  parser.on('closetag', () => open.pop());
  parser.write(xml).close();
  return tags;
}

const valuesWithin = (tags: Tag[], owner: string): string[] =>
  tags.filter(({ within }) => within.includes(owner)).flatMap(({ attributes }) => Object.values(attributes));

function autolinking<T>(command: string, platform: string): T {
  const args = ['expo-modules-autolinking', command, '--platform', platform, '--json'];
  return JSON.parse(execFileSync('npx', args, { cwd: APP, encoding: 'utf8' })) as T;
}

const xcode = XcodeProject.open(join(APP, 'ios/RoadConditions.xcodeproj/project.pbxproj'));

function iosTarget(name: string): PBXNativeTarget {
  const target = xcode.rootObject.props.targets.find(({ props }) => props.name === name);
  assert.ok(PBXNativeTarget.is(target), `The Xcode project has no target ${name}`);
  return target;
}

function releaseSettings(name: string): Record<string, unknown> {
  const { buildConfigurations } = iosTarget(name).props.buildConfigurationList.props;
  return { ...buildConfigurations.find(({ props }) => props.name === 'Release')?.props.buildSettings };
}

void test('iOS: the app embeds a WidgetKit extension built from targets/widget', () => {
  const widget = iosTarget('CameraWidgetExtension');
  const embedded = iosTarget('RoadConditions').props.buildPhases.flatMap(({ props }) => props.files);
  assert.ok(embedded.some(({ props }) => props.fileRef === widget.props.productReference));
  assert.deepEqual(
    widget.props.fileSystemSynchronizedGroups?.map(({ props }) => props.path),
    ['widget'],
  );
  const settings = releaseSettings('CameraWidgetExtension');
  assert.equal(Number(settings.IPHONEOS_DEPLOYMENT_TARGET), 17);
  assert.deepEqual(readPlist(settings.INFOPLIST_FILE).NSExtension, {
    NSExtensionPointIdentifier: 'com.apple.widgetkit-extension',
  });
});

void test('iOS: both targets have the bundle ids and the App Group that the Swift derives', () => {
  for (const [name, id] of Object.entries({
    RoadConditions: APP_ID,
    CameraWidgetExtension: `${APP_ID}.widget`,
  })) {
    const settings = releaseSettings(name);
    assert.equal(settings.PRODUCT_BUNDLE_IDENTIFIER, id);
    const entitlements = readPlist(settings.CODE_SIGN_ENTITLEMENTS);
    assert.deepEqual(entitlements['com.apple.security.application-groups'], [`group.${APP_ID}`]);
  }
});

void test('iOS: the app opens its links, asks only for location in use, and allows no plain HTTP', () => {
  const info = readPlist(releaseSettings('RoadConditions').INFOPLIST_FILE);
  const urlTypes = info.CFBundleURLTypes as { CFBundleURLSchemes: string[] }[];
  assert.ok(urlTypes.some(({ CFBundleURLSchemes }) => CFBundleURLSchemes.includes(SCHEME)));
  assert.deepEqual(
    Object.keys(info).filter((key) => key.endsWith('UsageDescription')),
    ['NSLocationWhenInUseUsageDescription'],
  );
  const exceptions = Object.entries(info.NSAppTransportSecurity ?? {}).filter(([, value]) => value !== false);
  // A debug build loads its code from the local network, and shares this file.
  assert.deepEqual(exceptions, [['NSAllowsLocalNetworking', true]]);
});

void test('iOS: the widget module is autolinked', () => {
  type Linked = {
    modules: { packageName: string; pods: { podName: string }[]; modules: { class: string }[] }[];
  };
  const { modules } = autolinking<Linked>('resolve', 'apple');
  const ours = modules.find(({ packageName }) => packageName === 'camera-widgets');
  assert.equal(ours?.pods[0]?.podName, 'CameraWidgets');
  assert.match(read(MODULE, 'ios', `${ours.modules[0]?.class}.swift`), /Name\("CameraWidgets"\)/);
});

type AndroidProject = { sourceDir: string; name?: string; modules?: { classifier: string }[] };
type ExpoLinked = { modules: { projects?: AndroidProject[] }[] };
type NativeLinked = { dependencies: Record<string, { platforms: { android?: AndroidProject | null } }> };

const libraries = [
  ...autolinking<ExpoLinked>('resolve', 'android').modules.flatMap(({ projects }) => projects ?? []),
  ...Object.values(autolinking<NativeLinked>('react-native-config', 'android').dependencies).flatMap(
    ({ platforms }) => platforms.android ?? [],
  ),
];

/** Stands for Gradle's merged release manifest, less the libraries that Gradle itself downloads. */
const manifest = [join(APP, 'android/app'), ...libraries.map(({ sourceDir }) => sourceDir)]
  .flatMap((folder) => ['main', 'release'].map((set) => join(folder, 'src', set, 'AndroidManifest.xml')))
  .filter((file) => existsSync(file))
  .flatMap((file) => tagsOf(readFileSync(file, 'utf8')));

const kotlinOf = (className = ''): string =>
  read(MODULE, 'android/src/main/java', `${className.replaceAll('.', '/')}.kt`);

void test('Android: the widget module is autolinked', () => {
  const ours = libraries.find(({ name }) => name === 'camera-widgets');
  assert.match(kotlinOf(ours?.modules?.[0]?.classifier), /Name\("CameraWidgets"\)/);
});

void test('Android: the manifest has the widget and its picker', () => {
  const [provider, picker] = [`${PACKAGE}.CameraWidgetProvider`, `${PACKAGE}.CameraPickerActivity`];
  assert.deepEqual(valuesWithin(manifest, provider), [
    'android.appwidget.action.APPWIDGET_UPDATE',
    'android.appwidget.provider',
    '@xml/camera_widget_info',
  ]);
  assert.deepEqual(valuesWithin(manifest, picker), ['android.appwidget.action.APPWIDGET_CONFIGURE']);
  const [info] = tagsOf(read(MODULE, 'android/src/main/res/xml/camera_widget_info.xml'));
  assert.equal(info?.attributes['android:configure'], picker);
  assert.match(kotlinOf(provider), /class CameraWidgetProvider : AppWidgetProvider\(\)/);
  assert.match(kotlinOf(picker), /class CameraPickerActivity : Activity\(\)/);
});

void test('Android: the app has its id, opens its links, and allows no plain HTTP', () => {
  assert.equal(/applicationId '(.+)'/.exec(read('android/app/build.gradle'))?.[1], APP_ID);
  assert.ok(valuesWithin(manifest, '.MainActivity').includes(SCHEME));
  const loosened = manifest.filter(
    ({ attributes }) =>
      attributes['android:usesCleartextTraffic'] === 'true' || 'android:networkSecurityConfig' in attributes,
  );
  assert.deepEqual(loosened, []);
});

void test('Android: the app has only the permissions that it uses', () => {
  const permissions = (isRemoval: boolean): (string | undefined)[] =>
    manifest
      .filter(
        ({ name, attributes }) =>
          name === 'uses-permission' && (attributes['tools:node'] === 'remove') === isRemoval,
      )
      .map(({ attributes }) => attributes['android:name']?.replace('android.permission.', ''));
  const removed = permissions(true);
  assert.deepEqual([...new Set(permissions(false))].filter((name) => !removed.includes(name)).sort(), [
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'ACCESS_WIFI_STATE',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
  ]);
});
