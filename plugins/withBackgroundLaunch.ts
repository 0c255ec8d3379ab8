import {withAppDelegate, type ConfigPlugin} from 'expo/config-plugins';

const LAUNCH_RETURN =
  '    return super.application(application, didFinishLaunchingWithOptions:';

// With scenes, launch options do not tell why the app was started, so this runs
// at every launch. A scene that connects later shows its screens in this runtime.
// A development build is left to its launcher, which first picks the bundle.
const START_RUNTIME = `#if !DEBUG
    // A relaunch for location connects no scene, and its task needs JavaScript.
    factory.rootViewFactory.initializeReactHost(
      launchOptions: launchOptions,
      bundleConfiguration: factory.bundleConfiguration,
      devMenuConfiguration: factory.devMenuConfiguration ?? RCTDevMenuConfiguration.default())
#endif

`;

export function startRuntimeAtLaunch(appDelegate: string): string {
  if (appDelegate.includes(START_RUNTIME)) return appDelegate;
  if (!appDelegate.includes(LAUNCH_RETURN)) {
    throw new Error('Cannot record after a relaunch: no launch handler found.');
  }
  return appDelegate.replace(LAUNCH_RETURN, line => START_RUNTIME + line);
}

/** Expo's scene delegate starts React only once there is a window to show. */
export const withBackgroundLaunch: ConfigPlugin = config =>
  withAppDelegate(config, mod => {
    mod.modResults.contents = startRuntimeAtLaunch(mod.modResults.contents);
    return mod;
  });
