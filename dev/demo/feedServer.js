const {once} = require('node:events');
const http = require('node:http');

const HOUR_MS = 3_600_000;

function renderRss(title, items) {
  const entries = items.map(
    (item) =>
      `<item><title><![CDATA[${item.title}]]></title><link>${item.link}</link>
      <pubDate>${item.date.toUTCString()}</pubDate></item>`,
  );
  return `<rss version="2.0"><channel><title>${title}</title>${entries.join('')}</channel></rss>`;
}

function renderAtom(title, items) {
  const entries = items.map(
    (item) =>
      `<entry><id>${item.link}</id><title>${item.title}</title><link href="${item.link}"/>
      <updated>${item.date.toISOString()}</updated></entry>`,
  );
  return `<feed xmlns="http://www.w3.org/2005/Atom"><title>${title}</title>${entries.join('')}</feed>`;
}

/** Each headline is [age in hours, title]. A feed without `render` answers 503. */
const SAMPLE_FEEDS = [
  {
    path: '/journal',
    title: 'Sample Journal',
    category: 'journal',
    render: renderRss,
    headlines: [
      [2, 'Sample headline: a randomized trial with a title that runs to a second line'],
      [26, 'Sample headline: a review of <em>Acanthamoeba</em> keratitis'],
      [200, 'Sample headline: a case series'],
    ],
  },
  {
    path: '/news',
    title: 'Sample News',
    category: 'news',
    render: renderAtom,
    headlines: [
      [1, 'Sample headline: a conference report'],
      [5, 'Sample headline: a coding update'],
      [30, 'Sample headline: an interview'],
    ],
  },
  {path: '/unavailable', title: 'Sample Unavailable Journal', category: 'journal'},
];

function respondWithFeed(request, response) {
  const feed = SAMPLE_FEEDS.find(({path}) => path === request.url);
  if (!feed?.render) {
    response.writeHead(feed ? 503 : 404).end();
    return;
  }
  const items = feed.headlines.map(([ageHours, title], index) => ({
    title,
    link: `https://example.com${feed.path}/${index + 1}`,
    date: new Date(Date.now() - ageHours * HOUR_MS),
  }));
  response.writeHead(200, {'Content-Type': 'application/xml'}).end(feed.render(feed.title, items));
}

/** Serves the sample feeds on a free loopback port until the process ends. Resolves to {title, category, url}[]. */
async function startFeedServer() {
  const server = http.createServer(respondWithFeed).listen(0, '127.0.0.1').unref();
  await once(server, 'listening');
  const origin = `http://127.0.0.1:${server.address().port}`;
  return SAMPLE_FEEDS.map(({path, title, category}) => ({title, category, url: origin + path}));
}

module.exports = {startFeedServer};
