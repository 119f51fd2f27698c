const {startPreviewServer} = require('../../dev/servers/previewServer');

/** Starts the preview on a free port, unless PREVIEW_URL names a running one. */
module.exports = async function startServers() {
  if (process.env.PREVIEW_URL) {
    return undefined;
  }
  const {default: getPort} = await import('get-port');
  const preview = await startPreviewServer({port: await getPort(), apiUrl: `http://127.0.0.1:${await getPort()}`});
  process.env.PREVIEW_URL = preview.url;
  return preview.stop;
};
