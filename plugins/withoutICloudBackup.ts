import { CodeGenerator, type ConfigPlugin, withAppDelegate } from 'expo/config-plugins';

/** The photos and the database are both under Documents. Apple advises setting the flag at each launch. */
const SWIFT_SOURCE = `    var documentsUrl = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var resourceValues = URLResourceValues()
    resourceValues.isExcludedFromBackup = true
    try? documentsUrl.setResourceValues(resourceValues)`;

const withoutICloudBackup: ConfigPlugin = (config) =>
  withAppDelegate(config, (modConfig) => {
    // This throws when the anchor is missing, so a template change cannot disable it unnoticed.
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: SWIFT_SOURCE,
      tag: 'plumbshot-backup-exclusion',
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return modConfig;
  });

export default withoutICloudBackup;
