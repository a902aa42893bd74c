const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

// The flag covers everything inside the directory. File operations can reset it, so every launch sets it.
const SWIFT_SOURCE = `    do {
      var documentsURL = URL.documentsDirectory
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try documentsURL.setResourceValues(resourceValues)
    } catch {
      NSLog("Could not exclude Documents from backups: %@", error.localizedDescription)
    }`;

/** Excludes Documents from iCloud backup. AsyncStorage excludes its own directory. */
module.exports = (config) =>
  withAppDelegate(config, (modConfig) => {
    // This throws when the template no longer has the anchor line.
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: 'exclude-documents-from-backup',
      src: modConfig.modResults.contents,
      newSrc: SWIFT_SOURCE,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '    //',
    }).contents;
    return modConfig;
  });
