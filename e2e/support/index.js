module.exports = {
  ...require('./app'),
  ...require('./captureScreen'),
  ...require('./databaseFaults'),
  ...require('./fixtures'),
  ...require('./locators'),
  ...require('./server'),
};
