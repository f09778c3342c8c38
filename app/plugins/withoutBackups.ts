// Keeps all of the app's data out of the phone's backups, and out of transfers to a new phone.
import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withAppDelegate,
  withDangerousMod,
  XML,
} from 'expo/config-plugins';

const rulesName = 'no_data_extraction';
const domains = [
  'root',
  'file',
  'database',
  'sharedpref',
  'external',
  'device_root',
  'device_file',
  'device_database',
  'device_sharedpref',
];

/** From Android 12, `allowBackup` no longer stops a transfer between phones. Only these rules do. */
const withExtractionRules: ConfigPlugin = (config) => {
  const named = withAndroidManifest(config, (mod) => {
    AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$['android:dataExtractionRules'] =
      `@xml/${rulesName}`;
    return mod;
  });
  return withDangerousMod(named, [
    'android',
    async (mod) => {
      const nothing = { exclude: domains.map((domain) => ({ $: { domain, path: '.' } })) };
      await XML.writeXMLAsync({
        path: `${mod.modRequest.platformProjectRoot}/app/src/main/res/xml/${rulesName}.xml`,
        xml: { 'data-extraction-rules': { 'cloud-backup': nothing, 'device-transfer': nothing } },
      });
      return mod;
    },
  ]);
};

const launch = /didFinishLaunchingWithOptions[^{]*\{\n/;
const flagFolders = `    for kind in [FileManager.SearchPathDirectory.documentDirectory, .applicationSupportDirectory] {
      var folder = try? FileManager.default.url(for: kind, in: .userDomainMask, appropriateFor: nil, create: true)
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      try? folder?.setResourceValues(values)
    }

`;

/** expo-file-system cannot set the flag. It covers all that a folder holds, and iOS never backs up caches. */
const withBackupFlag: ConfigPlugin = (config) =>
  withAppDelegate(config, (mod) => {
    const { contents } = mod.modResults;
    if (!launch.test(contents)) throw new Error('The app delegate has no launch method to set the backup flag in.');
    if (!contents.includes(flagFolders)) mod.modResults.contents = contents.replace(launch, `$&${flagFolders}`);
    return mod;
  });

const withoutBackups: ConfigPlugin = (config) => withBackupFlag(withExtractionRules(config));
export default withoutBackups;
