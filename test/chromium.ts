import which from "which";

const NAMES = process.env.CHROMIUM_PATH
  ? [process.env.CHROMIUM_PATH]
  : ["chromium", "chromium-browser"];

export const chromiumOptions = () => {
  const executablePath = NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new Error("Chromium is missing: put it on PATH or set CHROMIUM_PATH.");
  return { executablePath, args: ["--disable-gpu", "--disable-quic"] };
};
