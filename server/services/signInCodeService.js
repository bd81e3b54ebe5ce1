// Emails single-use sign-in codes and verifies them.

import { randomInt, randomUUID, timingSafeEqual } from "node:crypto";

import {
  MAX_SIGN_IN_CODE_ATTEMPTS,
  MAX_SIGN_IN_CODES_PER_HOUR,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
} from "../../constants/account.js";
import { HOUR_MS, MINUTE_MS } from "../../constants/time.js";
import { hashSecret } from "./hashSecret.js";
import { HttpError } from "./httpError.js";

const CODE_LIFETIME_MS = SIGN_IN_CODE_LIFETIME_MINUTES * MINUTE_MS;
const EXPIRED_MESSAGE =
  "That code has expired or was already used. Ask for a new one.";
const LOCKED_MESSAGE = `A code allows ${MAX_SIGN_IN_CODE_ATTEMPTS} tries. Ask for a new one.`;

function generateCode() {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(
    SIGN_IN_CODE_LENGTH,
    "0",
  );
}

function buildMessage(email, code) {
  return {
    to: email,
    subject: "Your Paseo sign-in code",
    text: [
      `Your Paseo sign-in code is ${code}`,
      `It works once, for the next ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes. Never share it.`,
      "If you did not ask for it, you can ignore this email.",
    ].join("\n\n"),
  };
}

export function createSignInCodeService({ models, settings, mailer, logger }) {
  const { codes } = models.accounts;

  /** Including `codeChallenge` binds the code to the authorization request that asked for it. */
  function hashCode({ codeId, codeChallenge, code }) {
    return hashSecret(settings.tokenSecret, [codeId, codeChallenge, code]);
  }

  /** Returns 32 hex digits, which PostgreSQL accepts as a uuid. */
  function deriveCodeId(email, idempotencyKey) {
    return hashSecret(settings.tokenSecret, [email, idempotencyKey]).slice(
      0,
      32,
    );
  }

  /** Returns the id that `verifyCode` needs. A reload repeats `idempotencyKey` and sends nothing. */
  async function sendCode({
    email,
    codeChallenge,
    idempotencyKey = randomUUID(),
  }) {
    const codeId = deriveCodeId(email, idempotencyKey);
    const code = generateCode();
    const codeHash = hashCode({ codeId, codeChallenge, code });

    await codes.deleteSignInCodesBefore(new Date(Date.now() - HOUR_MS));
    const isInserted = await codes.insertSignInCode(
      { id: codeId, email, codeHash, createdAt: new Date() },
      MAX_SIGN_IN_CODES_PER_HOUR,
    );
    if (!isInserted && (await codes.hasSignInCode(codeId))) {
      return codeId;
    }
    if (!isInserted) {
      throw new HttpError(
        429,
        `We send up to ${MAX_SIGN_IN_CODES_PER_HOUR} codes an hour to one address. Try again later.`,
      );
    }

    try {
      await mailer.sendMessage(buildMessage(email, code));
    } catch (error) {
      // error.message is omitted because SMTP replies quote the recipient.
      logger.warn(
        { code: error.code, responseCode: error.responseCode },
        "Sign-in email failed",
      );
      await codes.deleteSignInCode(codeId);
      throw new HttpError(
        502,
        "We couldn't send the email just now. Please try again in a few minutes.",
      );
    }
    return codeId;
  }

  /** Consumes the code and returns the address that it was sent to. */
  async function verifyCode({ codeId, codeChallenge, code }) {
    // Counting before comparing keeps parallel guesses within the limit.
    const row = await codes.incrementAttemptCount(codeId);
    if (!row || Date.now() - row.createdAt.getTime() >= CODE_LIFETIME_MS) {
      throw new HttpError(422, EXPIRED_MESSAGE);
    }
    if (row.attemptCount > MAX_SIGN_IN_CODE_ATTEMPTS) {
      throw new HttpError(429, LOCKED_MESSAGE);
    }
    const codeHash = hashCode({ codeId, codeChallenge, code });
    if (!timingSafeEqual(Buffer.from(codeHash), Buffer.from(row.codeHash))) {
      const isLastAttempt = row.attemptCount === MAX_SIGN_IN_CODE_ATTEMPTS;
      throw new HttpError(
        422,
        isLastAttempt
          ? LOCKED_MESSAGE
          : "That code isn't right. Check the newest email and try again.",
      );
    }
    if (!(await codes.markSignInCodeUsed(codeId))) {
      throw new HttpError(422, EXPIRED_MESSAGE);
    }
    return row.email;
  }

  return { sendCode, verifyCode };
}
