// `npm run import:places -- FILE [--publish]`: loads listings and the gazetteer from OpenStreetMap.

import { Command } from "commander";

import { CITY_NAME } from "../../constants/city.js";
import { readExportFile } from "../services/osm/exportFile.js";
import { planImport } from "../services/osm/importPlan.js";
import {
  formatImportReport,
  formatSkips,
} from "../services/osm/importReport.js";
import { applyImportPlan } from "../services/osm/placeImport.js";
import {
  resolvePathArgument,
  runCommand,
  runWithStorage,
} from "./importCommand.js";

async function importPlaces(filePath, { publish: shouldPublish }) {
  const plan = planImport(await readExportFile(filePath));
  if (plan.gazetteerEntries.length === 0) {
    throw new Error(
      `The file has no named place, street or address in ${CITY_NAME}.\n${formatSkips(plan.skips)}`,
    );
  }
  const counts = await runWithStorage((dependencies) =>
    applyImportPlan(dependencies, plan, { shouldPublish }),
  );
  console.log(formatImportReport(plan, counts, { shouldPublish }));
}

await runCommand(
  new Command("npm run import:places --")
    .description(
      "Imports listings, places, streets and addresses from an OpenStreetMap export.",
    )
    .argument("<file>", "GeoJSON or Overpass JSON", resolvePathArgument)
    .option(
      "--publish",
      "publish the new listings and the unedited drafts of earlier imports",
    )
    .action(importPlaces),
);
