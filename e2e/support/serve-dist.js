const { serveFolder } = require('../../scripts/serve');

module.exports = async () => {
  const server = await serveFolder('dist');
  process.env.APP_URL = server.url;
  return server.close;
};
