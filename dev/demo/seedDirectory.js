// The domains and phone numbers are reserved for examples.
const SAMPLE_ENTRIES = [
  ['Sample Cornea Clinic', 'cornea', 'Portland, Oregon, United States', 'https://example.com/cornea'],
  ['Sample Family Optometry', 'optometry', 'Austin, Texas, United States', 'tel:+15125550142'],
  ['Sample Glaucoma Service', 'glaucoma', 'Manchester, United Kingdom', 'mailto:glaucoma@example.com'],
  ['Sample Low Vision Center', 'lowVision', 'Toronto, Ontario, Canada', 'https://example.org/low-vision'],
  ['Sample Retina Associates', 'retina', 'Portland, Oregon, United States', 'tel:+15035550117'],
  ['Sample Retina Institute', 'retina', 'São Paulo, Brazil', 'mailto:retina@example.org'],
].map(([name, specialty, region, contactUrl]) => ({name, specialty, region, contactUrl}));

/** Creates and approves each sample entry whose owner has no account yet. */
async function seedDirectory({callApi, createAccount, runSql, editor}) {
  const existingEmails = new Set((await runSql('SELECT email FROM users')).map(({email}) => email));
  for (const [index, entry] of SAMPLE_ENTRIES.entries()) {
    const email = `sample-practice-${index + 1}@example.com`;
    if (!existingEmails.has(email)) {
      const account = await createAccount({email, displayName: entry.name});
      const {id, version} = await callApi('PUT', '/me/directory-entry', {account, body: entry});
      await callApi('POST', `/editor/directory/${id}/decision`, {account: editor, body: {state: 'listed', version}});
    }
  }
}

module.exports = {seedDirectory};
