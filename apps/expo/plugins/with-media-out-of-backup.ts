import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
  XML,
} from "expo/config-plugins";

/** The folder of `device/media-files.ts`, and the two files of the "catalogue" store. */
const DOWNLOADED_PATHS = ["media", "mmkv/catalogue", "mmkv/catalogue.crc"];

const rules = { exclude: DOWNLOADED_PATHS.map((path) => ({ $: { domain: "file", path } })) };

/** Android 11 and older read the first file, and later versions the second. */
const RULE_FILES = {
  backup_rules: { "full-backup-content": rules },
  data_extraction_rules: { "data-extraction-rules": { "cloud-backup": rules } },
};

const withRuleFiles: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    "android",
    async (mod) => {
      const folder = `${mod.modRequest.platformProjectRoot}/app/src/main/res/xml`;
      for (const [name, xml] of Object.entries(RULE_FILES)) {
        await XML.writeXMLAsync({ path: `${folder}/${name}.xml`, xml });
      }
      return mod;
    },
  ]);

/** Past 25 MB, Android skips an app's whole cloud backup, the cook's notes included. */
const withMediaOutOfBackup: ConfigPlugin = (config) =>
  withAndroidManifest(withRuleFiles(config), (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$["android:fullBackupContent"] = "@xml/backup_rules";
    application.$["android:dataExtractionRules"] = "@xml/data_extraction_rules";
    return mod;
  });

export default withMediaOutOfBackup;
