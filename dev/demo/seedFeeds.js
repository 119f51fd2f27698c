const {startFeedServer} = require('./feedServer');

const STALE_FAILURE_COUNT = 3;

/** Starts the fixture server, and adds its feeds or updates their addresses. The unavailable one ends up stale. */
async function seedFeeds({callApi, editor: account}) {
  const {items: existingFeeds} = await callApi('GET', '/editor/feeds', {account});
  for (const feed of await startFeedServer()) {
    const existingId = existingFeeds.find(({title}) => title === feed.title)?.id;
    const [method, path] = existingId ? ['PUT', `/editor/feeds/${existingId}`] : ['POST', '/editor/feeds'];
    const {id, failureCount} = await callApi(method, path, {account, body: {...feed, active: true}});
    for (let count = failureCount; count > 0 && count < STALE_FAILURE_COUNT; count++) {
      await callApi('POST', `/editor/feeds/${id}/fetch`, {account});
    }
  }
}

module.exports = {seedFeeds};
