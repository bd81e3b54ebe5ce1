// Reads and validates the server's settings from the environment and the project's `.env` file.

import path from "node:path";

import dotenv from "dotenv";
import { z } from "zod";

import { getFieldErrors } from "../../utils/fieldErrors.js";

const PROJECT_DIRECTORY = path.resolve(import.meta.dirname, "../..");
const MIN_TOKEN_SECRET_LENGTH = 32;

export class SettingsError extends Error {
  name = "SettingsError";
}

function createListSchema(itemSchema) {
  return z
    .string()
    .transform((text) =>
      text
        .split(",")
        .map((item) => item.trim())
        .filter(Boolean),
    )
    .pipe(z.array(itemSchema).min(1, "must list at least one value"));
}

const HTTP_URL_SCHEMA = z.url({
  protocol: /^https?$/,
  error: "must be an http:// or https:// URL",
});

const STORAGE_SCHEMA = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, "must be a postgres:// URL"),
  MEDIA_DIR: z.string().default("media"),
});

const SERVER_SCHEMA = STORAGE_SCHEMA.extend({
  PUBLIC_URL: HTTP_URL_SCHEMA,
  TOKEN_SECRET: z
    .string()
    .min(
      MIN_TOKEN_SECRET_LENGTH,
      `must have at least ${MIN_TOKEN_SECRET_LENGTH} characters`,
    ),
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    error: "must be an smtp:// or smtps:// URL",
  }),
  MAIL_FROM: z.string().includes("@", "must contain an e-mail address"),
  EDITOR_EMAILS: createListSchema(
    z
      .email({
        pattern: z.regexes.html5Email,
        error: "must be e-mail addresses separated by commas",
      })
      .toLowerCase(),
  ),
  FORECAST_URL: HTTP_URL_SCHEMA,
  FORECAST_KEY: z.string().optional(),
  OVERPASS_URL: HTTP_URL_SCHEMA,
  PORT: z.coerce
    .number("must be an integer from 0 to 65535")
    .int()
    .min(0)
    .max(65535)
    .default(4000),
  HOST: z.string().optional(),
  WEB_ORIGINS: createListSchema(
    HTTP_URL_SCHEMA.transform((url) => new URL(url).origin),
  ).default([]),
  TRUST_PROXY: z.coerce
    .number("must be the number of proxies in front of the server")
    .int()
    .min(0)
    .default(0),
});

function loadEnvironment() {
  dotenv.config({ path: path.join(PROJECT_DIRECTORY, ".env"), quiet: true });
  return process.env;
}

/** Throws a SettingsError that names every missing or invalid variable. An empty variable counts as missing. */
function parseVariables(schema, environment) {
  const variables = Object.fromEntries(
    Object.keys(schema.shape).map((name) => [
      name,
      environment[name]?.trim() || undefined,
    ]),
  );
  const result = schema.safeParse(variables);
  if (result.success) {
    return result.data;
  }
  const problems = Object.entries(getFieldErrors(result.error)).map(
    ([name, message]) =>
      `  ${name} ${variables[name] ? message : "is missing"}`,
  );
  throw new SettingsError(
    [
      "Correct these settings in the environment or in .env (see .env.example):",
      ...problems,
    ].join("\n"),
  );
}

/** Returns `{ databaseUrl, mediaDirectory }`, which is all that the import commands need. */
export function readStorageSettings(environment = loadEnvironment()) {
  const variables = parseVariables(STORAGE_SCHEMA, environment);
  return {
    databaseUrl: variables.DATABASE_URL,
    mediaDirectory: path.resolve(PROJECT_DIRECTORY, variables.MEDIA_DIR),
  };
}

export function readServerSettings(environment = loadEnvironment()) {
  const variables = parseVariables(SERVER_SCHEMA, environment);
  return {
    ...readStorageSettings(environment),
    publicUrl: variables.PUBLIC_URL.replace(/\/+$/, ""),
    tokenSecret: variables.TOKEN_SECRET,
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
    editorEmails: variables.EDITOR_EMAILS,
    forecastUrl: variables.FORECAST_URL,
    forecastKey: variables.FORECAST_KEY,
    overpassUrl: variables.OVERPASS_URL,
    port: variables.PORT,
    host: variables.HOST,
    webOrigins: variables.WEB_ORIGINS,
    trustProxy: variables.TRUST_PROXY,
  };
}
