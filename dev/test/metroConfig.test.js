// The Metro settings of both entry points, loaded from copies of the checkout.

import { execFileSync } from "node:child_process";
import { cpSync, mkdtempSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { expect } from "chai";

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, "../..");
const CONFIG_FILES = ["metro.config.cjs", "dev/metro.config.cjs"];
const APP_SETTINGS = {
  EXPO_PUBLIC_API_URL: "https://api.example.org",
  EXPO_PUBLIC_MAPBOX_TOKEN: "pk.example",
  EXPO_PUBLIC_WEB_URL: "https://guide.example.org",
};

function createCheckout() {
  const directory = mkdtempSync(path.join(tmpdir(), "paseo-checkout-"));
  for (const file of [...CONFIG_FILES, "package.json", "dev/package.json"]) {
    cpSync(path.join(ROOT_DIRECTORY, file), path.join(directory, file));
  }
  symlinkSync(
    path.join(ROOT_DIRECTORY, "node_modules"),
    path.join(directory, "node_modules"),
    "junction",
  );
  return directory;
}

function loadCacheVersion(checkout, configFile, settings = {}) {
  return execFileSync(
    process.execPath,
    ["--print", `require("./${configFile}").cacheVersion`],
    {
      cwd: checkout,
      env: { ...process.env, ...APP_SETTINGS, ...settings },
      encoding: "utf8",
      stdio: "pipe",
    },
  );
}

describe("Metro settings", () => {
  let checkout;
  let otherCheckout;

  before(() => {
    checkout = createCheckout();
    otherCheckout = createCheckout();
  });

  after(() => {
    rmSync(checkout, { recursive: true });
    rmSync(otherCheckout, { recursive: true });
  });

  for (const apiUrl of [undefined, "", "api.example.org", "localhost:4000"]) {
    it(`refuses to build with EXPO_PUBLIC_API_URL=${JSON.stringify(apiUrl)}`, () => {
      expect(() =>
        loadCacheVersion(checkout, "metro.config.cjs", {
          EXPO_PUBLIC_API_URL: apiUrl,
        }),
      ).to.throw("Error: EXPO_PUBLIC_API_URL must be");
    });
  }

  for (const configFile of CONFIG_FILES) {
    describe(configFile, () => {
      let cacheVersion;

      before(() => {
        cacheVersion = loadCacheVersion(checkout, configFile);
      });

      it("reuses the cache when nothing changed", () => {
        expect(loadCacheVersion(checkout, configFile)).to.equal(cacheVersion);
      });

      it("shares no cache entry with another checkout", () => {
        expect(loadCacheVersion(otherCheckout, configFile)).not.to.equal(
          cacheVersion,
        );
      });

      for (const [name, value] of Object.entries(APP_SETTINGS)) {
        it(`invalidates the cache when ${name} changes`, () => {
          expect(
            loadCacheVersion(checkout, configFile, { [name]: `${value}/v2` }),
          ).not.to.equal(cacheVersion);
        });
      }
    });
  }
});
