/** Returns a Downloader on fetch. openForAppend(path) resolves to {write(chunk), close()}. */
export function createFetchDownloader(openForAppend) {
  return {
    async appendResponse({url, headers, path, signal, onResponse, onProgress}) {
      const response = await fetch(url, {headers, signal, cache: 'no-store'});
      const file = await openForAppend(path);
      try {
        onResponse({status: response.status, headers: Object.fromEntries(response.headers)});
        let byteCount = 0;
        for await (const chunk of response.body) {
          await file.write(chunk);
          byteCount += chunk.length;
          onProgress(byteCount);
        }
      } finally {
        await file.close();
      }
    },
  };
}
