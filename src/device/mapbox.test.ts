import fs from 'node:fs';

// Native code cannot run here, so these read the sources that a phone build compiles.

const ANDROID = 'android/src/main/java/com/rnmapbox/rnmbx';
const source = file =>
  fs.readFileSync(`node_modules/@rnmapbox/maps/${file}`, 'utf8');

test('Android turns telemetry off without building a map view', () => {
  const module = source(`${ANDROID}/modules/RNMBXModule.kt`);
  expect(module).toContain('setEventsCollectionState(telemetryEnabled)');
  expect(module).not.toContain('MapView(');
});

test('an iOS map starts with no style', () => {
  expect(
    source('ios/RNMBX/RNMBXMapView.swift').match(/MapInitOptions\(.*?\)/g),
  ).toEqual(['MapInitOptions(styleURI: nil)']);
});

test('names take no touches on iOS, and report no positions on Android', () => {
  expect(source('ios/RNMBX/RNMBXMarkerView.swift')).toContain(
    'isUserInteractionEnabled = false',
  );
  expect(
    source(`${ANDROID}/components/annotation/RNMBXMarkerViewContent.kt`),
  ).toMatch(/PositionEvent\(\) \{\n.*\n.*PointerEvents.NONE\) return\n/);
});
