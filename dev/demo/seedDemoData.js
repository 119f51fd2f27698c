const {seedDirectory} = require('./seedDirectory');
const {seedFeeds} = require('./seedFeeds');
const {seedThreads} = require('./seedThreads');

/** Adds the sample threads, directory entries and feeds. It runs at every `npm run dev`, and adds nothing twice. */
async function seedDemoData(context) {
  await Promise.all([seedThreads(context), seedDirectory(context), seedFeeds(context)]);
}

module.exports = {seedDemoData};
