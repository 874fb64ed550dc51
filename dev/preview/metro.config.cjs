module.exports = require('@rung/mobile/metro.config.cjs');
