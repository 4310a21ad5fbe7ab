import assert from "node:assert/strict";
import { exportForPhones } from "./phone-exports";

const NEVER_SHIPPED = /^\/(dev|test|tools|bench)\/|^\/(apps|packages)\/.*\.test\./;

for (const { platform, bytes, sources } of exportForPhones()) {
  assert.ok(
    sources.includes("/apps/expo/device/index.ts"),
    `The ${platform} bundle lacks the real services.`,
  );
  assert.deepEqual(
    sources.filter((source) => NEVER_SHIPPED.test(source)),
    [],
  );
  console.log(
    `${platform}: ${(bytes / 1e6).toFixed(1)} MB, with nothing from dev/, test/ or tools/`,
  );
}
