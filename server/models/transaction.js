// Runs a callback inside one PostgreSQL transaction.

export async function runTransaction(pool, callback, beginStatement = "BEGIN") {
  const client = await pool.connect();
  let rollbackError;
  try {
    await client.query(beginStatement);
    const result = await callback(client);
    await client.query("COMMIT");
    return result;
  } catch (error) {
    await client.query("ROLLBACK").catch((cause) => {
      rollbackError = cause;
    });
    throw error;
  } finally {
    // Passing an error makes the pool discard the connection.
    client.release(rollbackError);
  }
}
