const path = require('node:path');
const webpack = require('webpack');
const WebpackDevServer = require('webpack-dev-server');
const webpackConfig = require('../webpack.config');

const INSTALLED_DATA_DIRECTORY = path.join(webpackConfig.context, 'build/installed');
const HASHED_ASSET_PATTERN = /^\/[\da-f]{20}\./;

function simulateAirplaneMode(request, response, next) {
  if (request.url.startsWith('/api/') && request.headers.cookie?.includes('connection=airplane')) {
    request.socket.destroy();
  } else {
    next();
  }
}

// Every page address opens the app, which reads the path as a link.
function serveAppPage({url, headers}, response, next) {
  if (url === '/' || (headers.accept?.includes('text/html') && !url.startsWith('/api/'))) {
    response.sendFile('index.html', {root: path.dirname(__dirname)});
  } else {
    next();
  }
}

/**
 * Serves the browser preview on port, forwards /api to apiUrl, and answers /mailbox with the result of getMailbox.
 * Resolves to {url, stop} after the first build.
 */
async function startPreviewServer({port, apiUrl, getMailbox, reloadsOnChange}) {
  const server = new WebpackDevServer(
    {
      host: '127.0.0.1',
      port,
      static: {directory: INSTALLED_DATA_DIRECTORY, publicPath: '/installed', watch: false},
      compress: false,
      hot: false,
      headers: ({url}) => (HASHED_ASSET_PATTERN.test(url) ? {'Cache-Control': 'max-age=31536000, immutable'} : {}),
      proxy: [{context: ['/api'], target: apiUrl, pathRewrite: {'^/api': ''}, ws: true, logLevel: 'silent'}],
      setupMiddlewares: (middlewares) => [
        simulateAirplaneMode,
        serveAppPage,
        {path: '/mailbox', middleware: (request, response) => response.json(getMailbox())},
        ...middlewares,
      ],
      setupExitSignals: false,
      ...(reloadsOnChange
        ? {client: {logging: 'warn', overlay: {runtimeErrors: false}}}
        : {client: false, webSocketServer: false}),
    },
    webpack(webpackConfig),
  );
  await server.start();
  await new Promise((resolve) => server.middleware.waitUntilValid(resolve));
  return {
    url: `http://127.0.0.1:${port}`,
    async stop() {
      await server.stop();
      // Closing the compiler writes its cache.
      await new Promise((resolve) => server.compiler.close(resolve));
    },
  };
}

module.exports = {INSTALLED_DATA_DIRECTORY, startPreviewServer};
