const {once} = require('node:events');
const http = require('node:http');
const {text: readText} = require('node:stream/consumers');

const createError = (status, code, message, headers) => ({status, headers, body: {code, message}});

/** Responses of the Go server and of the networks in front of it. */
const RESPONSES = {
  noContent: {status: 204},
  unauthorized: createError(401, 'unauthorized', 'Sign in to continue.'),
  threadLocked: createError(403, 'thread_locked', 'This thread is locked and takes no new replies or edits.'),
  notFound: createError(404, 'not_found', 'This is no longer available.'),
  duplicateId: createError(409, 'duplicate_id', 'This could not be saved. Write it again as a new entry.'),
  unknownCursor: createError(410, 'unknown_cursor', 'This list has to be loaded again from the start.'),
  shareLinkExpired: createError(410, 'share_link_expired', 'This link has expired.'),
  invalidDisplayName: {
    status: 422,
    body: {
      code: 'invalid_request',
      message: 'Check the display name. Use at least 2 characters.',
      details: [{field: 'displayName', message: 'Use at least 2 characters.'}],
    },
  },
  rateLimited: createError(429, 'rate_limited', 'Too many attempts. Try again in 10 minutes.', {'Retry-After': '600'}),
  unavailable: createError(503, 'unavailable', 'Canthus is briefly unavailable. Try again in a moment.'),
  captivePortal: {html: '<!doctype html><title>Guest Wi-Fi</title>'},
  timeout: {fault: 'timeout'},
  truncated: {fault: 'truncated'},
};

function writeResponse(response, {status = 200, headers, body, html, fault}) {
  if (fault === 'timeout') {
    return;
  }
  response.writeHead(status, {'Content-Type': html ? 'text/html' : 'application/json', ...headers});
  if (fault === 'truncated') {
    response.write('{"contentItems":[', () => response.destroy());
  } else {
    response.end(html ?? JSON.stringify(body));
  }
}

/**
 * Starts a loopback server that replays `routes`, such as {'GET /sync': [RESPONSES.unknownCursor, {body: page}]}.
 * A route's responses are used in order and its last one repeats; an async function stands for the response that it
 * resolves to. Resolves to {url, routes, requests, stop}.
 */
async function startFakeServer(routes = {}) {
  const requests = [];
  const server = http.createServer(async (request, response) => {
    const {pathname, searchParams} = new URL(request.url, 'http://127.0.0.1');
    const route = `${request.method} ${pathname}`;
    const body = JSON.parse((await readText(request)) || 'null');
    requests.push({route, body, query: Object.fromEntries(searchParams), authorization: request.headers.authorization});
    const responses = routes[route] ?? [RESPONSES.notFound];
    const next = responses.length > 1 ? responses.shift() : responses[0];
    writeResponse(response, typeof next === 'function' ? await next() : next);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    routes,
    requests,
    stop() {
      server.close();
      server.closeAllConnections();
    },
  };
}

module.exports = {RESPONSES, startFakeServer};
