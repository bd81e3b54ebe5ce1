// `npm run import:street -- DIR [--credit TEXT] [--publish]`: loads geotagged photos as street images.

import { statSync } from "node:fs";
import path from "node:path";

import { Command } from "commander";

import { STREET_UPLOAD_SCHEMA } from "../../utils/streetImageSchema.js";
import { formatCount } from "../../utils/text.js";
import { parseInput } from "../services/parseInput.js";
import {
  importPhotoFile,
  listPhotoPaths,
} from "../services/street/directoryImport.js";
import {
  resolvePathArgument,
  runCommand,
  runWithStorage,
} from "./importCommand.js";

const OUTCOME_LABELS = {
  created: "added",
  published: "published",
  credited: "credited",
  duplicate: "already imported",
  deleted: "skipped (deleted by an editor)",
  refused: "refused",
};

function printProgress(position, { fileName, outcome, reason, warnings = [] }) {
  console.log(
    `[${position}] ${fileName}: ${OUTCOME_LABELS[outcome]}. ${reason ?? ""}`.trimEnd(),
  );
  warnings.forEach((warning) => console.log(`  Warning: ${warning}`));
}

function printSummary(results) {
  const listResults = (outcome) =>
    results.filter((result) => result.outcome === outcome);
  const counts = Object.entries(OUTCOME_LABELS)
    .filter(([outcome]) => listResults(outcome).length > 0)
    .map(([outcome, label]) => `${listResults(outcome).length} ${label}`);
  console.log(
    `\n${formatCount(results.length, "file")}: ${counts.join(", ")}.`,
  );
  for (const { fileName, reason } of listResults("refused")) {
    console.log(`  ${fileName}: ${reason}`);
  }
  if (
    results.some(({ row }) => row?.status === "draft" && row.isUneditedImport)
  ) {
    console.log(
      "Visitors don't see drafts. Publish them in the editor, or run again with --publish.",
    );
  }
}

async function importStreet(directory, options) {
  const { credit } = parseInput(STREET_UPLOAD_SCHEMA, options);
  if (!statSync(directory, { throwIfNoEntry: false })?.isDirectory()) {
    throw new Error(`${directory} is not a directory.`);
  }
  const filePaths = await listPhotoPaths(directory);
  if (filePaths.length === 0) {
    throw new Error(`${directory} contains no files.`);
  }

  const results = [];
  await runWithStorage(async (dependencies) => {
    for (const filePath of filePaths) {
      const result = await importPhotoFile(dependencies, filePath, {
        credit,
        shouldPublish: options.publish,
      });
      // Control characters in a file name would be interpreted by the terminal.
      const fileName = path
        .relative(directory, filePath)
        .replace(/\p{Cc}/gu, "?");
      results.push({ ...result, fileName });
      printProgress(`${results.length}/${filePaths.length}`, results.at(-1));
    }
  });
  printSummary(results);
  if (results.some(({ outcome }) => outcome === "refused")) {
    process.exitCode = 1;
  }
}

await runCommand(
  new Command("npm run import:street --")
    .description("Imports geotagged panoramas and photos as street images.")
    .argument(
      "<directory>",
      "searched with its subdirectories",
      resolvePathArgument,
    )
    .option(
      "--credit <text>",
      "credit for the new images and the unedited ones of earlier imports",
    )
    .option(
      "--publish",
      "publish the new images and the unedited drafts of earlier imports",
    )
    .action(importStreet),
);
