module.exports = {...require('./app'), ...require('./captureScreen'), ...require('./fixtures'), ...require('./server')};
