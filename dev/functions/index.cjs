const { createAdminServices } = require('@ingle/functions/createAdminServices');
const { createFunctions } = require('@ingle/functions/createFunctions');
const { verifyDevReceipt } = require('../billing/devReceipts.js');

module.exports = createFunctions({ ...createAdminServices(), verifyReceipt: verifyDevReceipt });
