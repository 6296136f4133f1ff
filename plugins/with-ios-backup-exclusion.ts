import { CodeGenerator, withAppDelegate, type ConfigPlugin } from 'expo/config-plugins';

const SWIFT_SOURCE = `    var documentsURL = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var backupValues = URLResourceValues()
    backupValues.isExcludedFromBackup = true
    try? documentsURL.setResourceValues(backupValues)`;

/**
 * Keeps the Documents directory, which holds the database and thumbnails, out of iCloud backups.
 * iOS has no manifest key for this: the flag is set at launch.
 */
const withIosBackupExclusion: ConfigPlugin = (config) =>
  withAppDelegate(config, (delegateConfig) => {
    delegateConfig.modResults.contents = CodeGenerator.mergeContents({
      src: delegateConfig.modResults.contents,
      newSrc: SWIFT_SOURCE,
      tag: 'backup-exclusion',
      anchor: /return super\.application\(application, didFinishLaunchingWithOptions/,
      offset: 0,
      comment: '    //',
    }).contents;
    return delegateConfig;
  });

export default withIosBackupExclusion;
