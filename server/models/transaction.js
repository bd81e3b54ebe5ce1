// Runs a callback inside one PostgreSQL transaction.

import { isDatabaseUnavailable } from "./databaseErrors.js";

export async function runTransaction(pool, callback, beginStatement = "BEGIN") {
  const client = await pool.connect();
  let connectionError;
  try {
    await client.query(beginStatement);
    const result = await callback(client);
    await client.query("COMMIT");
    return result;
  } catch (error) {
    if (isDatabaseUnavailable(error)) {
      // ROLLBACK would wait for a second timeout. Closing the connection rolls back too.
      connectionError = error;
    } else {
      await client.query("ROLLBACK").catch((rollbackError) => {
        connectionError = rollbackError;
      });
    }
    throw error;
  } finally {
    // Passing an error makes the pool discard the connection.
    client.release(connectionError);
  }
}
