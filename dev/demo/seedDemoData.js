/** Prepares the test logins' data. It runs at every `npm run dev`, so a second run must change nothing. */
async function seedDemoData({callApi, clinician, editor}) {
  await Promise.all([clinician, editor].map((account) => callApi('PUT', '/me/rules-acceptance', {account})));
}

module.exports = {seedDemoData};
