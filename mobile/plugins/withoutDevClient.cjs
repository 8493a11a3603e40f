const { createRunOncePlugin } = require('expo/config-plugins');

/**
 * Prebuild applies expo-dev-client's plugin whenever the package resolves, and the dev workspace
 * installs it. That plugin runs once by name, so taking its name keeps the exp+thrum scheme and
 * the development server's Bonjour service out of a project that does not link it.
 */
module.exports = createRunOncePlugin((config) => config, 'expo-dev-client');
