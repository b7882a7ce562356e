// Firebase deploys each export under its name. An ES module cannot export the entries of an object; CommonJS can.
const { createAdminServices } = require('./createAdminServices.js');
const { createFunctions } = require('./createFunctions.js');
const { rejectReceipt } = require('./plans/rejectReceipt.js');

module.exports = createFunctions({ ...createAdminServices(), verifyReceipt: rejectReceipt });
