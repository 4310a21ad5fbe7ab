import { execFileSync } from "node:child_process";
import { readFileSync, statSync } from "node:fs";
import { createRequire } from "node:module";
import { join, resolve } from "node:path";

const PLATFORMS = ["ios", "android"] as const;
const OUTPUT = resolve(".cache/export");

type Platform = (typeof PLATFORMS)[number];
type Metadata = { fileMetadata: Record<Platform, { bundle: string; assets: { path: string }[] }> };

export type PhoneExport = {
  platform: Platform;
  /** The Hermes bundle and its assets. */
  bytes: number;
  /** Every file that went into the bundle, from the project's root. */
  sources: string[];
};

/** Bundles the release entry for both phones. */
export function exportForPhones(): PhoneExport[] {
  const expo = createRequire(import.meta.url).resolve("expo/bin/cli");
  const platforms = PLATFORMS.flatMap((platform) => ["--platform", platform]);
  execFileSync(
    process.execPath,
    [expo, "export", ...platforms, "--source-maps", "--output-dir", OUTPUT],
    { cwd: "apps/expo" },
  );

  const { fileMetadata } = readJson<Metadata>("metadata.json");
  return PLATFORMS.map((platform) => {
    const { bundle, assets } = fileMetadata[platform];
    const files = [bundle, ...assets.map(({ path }) => path)];
    return {
      platform,
      bytes: files.reduce((total, file) => total + statSync(join(OUTPUT, file)).size, 0),
      sources: readJson<{ sources: string[] }>(`${bundle}.map`).sources,
    };
  });
}

function readJson<Content>(file: string): Content {
  return JSON.parse(readFileSync(join(OUTPUT, file), "utf8"));
}
