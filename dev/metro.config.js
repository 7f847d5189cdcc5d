const path = require('node:path');
const { createMetroConfig } = require('../config/createMetroConfig');

module.exports = { ...createMetroConfig(__dirname), watchFolders: [path.dirname(__dirname)] };
