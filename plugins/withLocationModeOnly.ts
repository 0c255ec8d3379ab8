import {withInfoPlist, type ConfigPlugin} from 'expo/config-plugins';

/**
 * expo-task-manager adds background fetch, which the app never uses.
 * Apply this before the other plugins: the first one applied runs last.
 */
export const withLocationModeOnly: ConfigPlugin = config =>
  withInfoPlist(config, mod => {
    mod.modResults.UIBackgroundModes = ['location'];
    return mod;
  });
