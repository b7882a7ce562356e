const { createAdminServices } = require('@ingle/functions/createAdminServices');
const { createFunctions } = require('@ingle/functions/createFunctions');
const { verifyDevReceipt } = require('../billing/devReceipts.js');
const { retryClosedTransactions } = require('./retryClosedTransactions.js');

const adminServices = createAdminServices();
retryClosedTransactions(adminServices.firestore);

module.exports = createFunctions({ ...adminServices, verifyReceipt: verifyDevReceipt });
