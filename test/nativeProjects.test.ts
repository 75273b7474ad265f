import { readFileSync } from 'node:fs';
import { DomUtils, parseDocument } from 'htmlparser2';

const { getElementsByTagName, nextElementSibling, textContent } = DomUtils;

const tagsIn = (path, name) =>
  getElementsByTagName(name, parseDocument(readFileSync(path, 'utf8'), { xmlMode: true }));

test('Android declares the local network for release builds', () => {
  const permissions = tagsIn('android/app/src/main/AndroidManifest.xml', 'uses-permission');
  expect(permissions.map(({ attribs }) => attribs)).toContainEqual({
    'android:name': 'android.permission.ACCESS_LOCAL_NETWORK',
  });
});

test.each(['main', 'debug'])('Android trusts the authorities that the user added: %s', build => {
  const path = `android/app/src/${build}/res/xml/network_security_config.xml`;
  const anchors = getElementsByTagName('certificates', tagsIn(path, 'base-config'));
  expect(anchors.map(({ attribs }) => attribs.src)).toEqual(['system', 'user']);
});

test.each([
  ['NSLocalNetworkUsageDescription', /server/],
  ['NSCameraUsageDescription', /photo/],
  ['NSPhotoLibraryUsageDescription', /photos/],
])('iOS can say why it asks: %s', (name, reason) => {
  const keys = tagsIn('ios/NotesQuizLearning/Info.plist', 'key');
  const key = keys.find(each => textContent(each) === name);
  expect(textContent(nextElementSibling(key))).toMatch(reason);
});

test('Android declares no camera, as the system’s own could then be used only after asking', () => {
  const permissions = tagsIn('android/app/src/main/AndroidManifest.xml', 'uses-permission');
  const names = permissions.map(({ attribs }) => attribs['android:name']);
  expect(names).not.toContain('android.permission.CAMERA');
});

test('Android compiles the speech library as Kotlin 2.1, for as long as it needs that', () => {
  const source = readFileSync(
    'node_modules/@mhpdev/react-native-speech/android/src/main/java/com/speech/RNSpeechModule.kt',
    'utf8',
  );
  const build = readFileSync('android/build.gradle', 'utf8');
  expect(/:mhpdev_react-native-speech[^}]*KOTLIN_2_1/.test(build)).toBe(
    /[^.]currentActivity/.test(source),
  );
});
