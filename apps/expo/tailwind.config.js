const path = require("node:path");
const { colours } = require("../../packages/ui/src/theme/colours.ts");

const sources = ["packages/ui/src", "packages/app/{components,features,provider}", "dev/panel"];

module.exports = {
  // Tailwind's default, "media", throws in the browser. The app never sets the class.
  darkMode: "class",
  presets: [require("nativewind/preset")],
  content: sources.map((folder) => path.join(__dirname, "../..", folder, "**/*.{ts,tsx}")),
  theme: { extend: { colors: colours } },
};
