import {withAppDelegate, type ConfigPlugin} from 'expo/config-plugins';

const LAUNCH_HANDLER = /didFinishLaunchingWithOptions[^{]*\{\n/;

// Documents holds the database, photos and MMKV; Application Support, the tile cache.
const EXCLUSION = `    // Walk records never leave the phone, not even in an iCloud backup.
    for folder in [FileManager.SearchPathDirectory.documentDirectory, .applicationSupportDirectory] {
      if var url = try? FileManager.default.url(for: folder, in: .userDomainMask, appropriateFor: nil, create: true) {
        var values = URLResourceValues()
        values.isExcludedFromBackup = true
        try? url.setResourceValues(values)
      }
    }

`;

export function excludeFromBackup(appDelegate: string): string {
  if (appDelegate.includes(EXCLUSION)) return appDelegate;
  if (!LAUNCH_HANDLER.test(appDelegate)) {
    throw new Error('Cannot turn off iCloud backup: no launch handler found.');
  }
  return appDelegate.replace(LAUNCH_HANDLER, handler => handler + EXCLUSION);
}

export const withoutCloudBackup: ConfigPlugin = config =>
  withAppDelegate(
    {...config, android: {...config.android, allowBackup: false}},
    mod => {
      mod.modResults.contents = excludeFromBackup(mod.modResults.contents);
      return mod;
    },
  );
