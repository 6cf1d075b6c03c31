const { cpSync } = require('node:fs');

// Expo reads the page's template only from inside the project.
cpSync(`${__dirname}/../app/public`, `${__dirname}/public`, { recursive: true });

module.exports = require('@fernhour/app/metro.base.config')(__dirname);
