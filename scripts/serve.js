const { createServer } = require('node:http');
const handler = require('serve-handler');

/** Serves a folder as plain static files on a free loopback port. */
exports.serveFolder = (folder) =>
  new Promise((resolve) => {
    const server = createServer((request, response) => handler(request, response, { public: folder }));
    server.listen(0, '127.0.0.1', () =>
      resolve({
        url: `http://127.0.0.1:${server.address().port}`,
        close: () => server.close().closeAllConnections(),
      }),
    );
  });
