// Runs in the page. Replaces a method of the database service until restoreDatabase is called.
function installFault({methodName, sqlFragment, faultName}) {
  const {database} = window.preview.services;
  const method = database[methodName];
  const faults = {
    hang: () => new Promise(() => {}),
    reject: () => Promise.reject(new Error('disk I/O error')),
  };
  window.originalDatabase ??= {...database};
  database[methodName] = (sqlOrStatements, parameters) =>
    String(sqlOrStatements).includes(sqlFragment) ? faults[faultName]() : method(sqlOrStatements, parameters);
}

/** Makes each query whose SQL contains sqlFragment 'hang' or 'reject'. */
function breakDatabaseReads(page, sqlFragment, faultName) {
  return page.evaluate(installFault, {methodName: 'queryRows', sqlFragment, faultName});
}

/** Makes each transaction whose SQL contains sqlFragment reject. */
function breakDatabaseWrites(page, sqlFragment) {
  return page.evaluate(installFault, {methodName: 'executeBatch', sqlFragment, faultName: 'reject'});
}

function restoreDatabase(page) {
  return page.evaluate(() => {
    Object.assign(window.preview.services.database, window.originalDatabase);
  });
}

module.exports = {breakDatabaseReads, breakDatabaseWrites, restoreDatabase};
