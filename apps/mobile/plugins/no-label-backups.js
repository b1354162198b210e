const { withAppDelegate } = require('expo/config-plugins');

const LAUNCH = /didFinishLaunchingWithOptions[^{]*\{\n/;

// The folder is the one in src/device/label-shelf.ts.
const EXCLUDE_LABELS = `    // Saved labels carry home addresses, so they stay out of backups.
    if var labels = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask).first?.appendingPathComponent("labels") {
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      try? FileManager.default.createDirectory(at: labels, withIntermediateDirectories: true)
      try? labels.setResourceValues(values)
    }

`;

/** iOS backs up the documents folder, and expo-file-system cannot mark a file to be left out. */
module.exports = (config) =>
  withAppDelegate(config, (mod) => {
    const { contents } = mod.modResults;
    if (!LAUNCH.test(contents))
      throw new Error('AppDelegate has no launch method to keep labels out of backups');
    if (!contents.includes(EXCLUDE_LABELS))
      mod.modResults.contents = contents.replace(LAUNCH, `$&${EXCLUDE_LABELS}`);
    return mod;
  });
