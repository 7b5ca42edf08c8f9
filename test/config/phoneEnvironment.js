const { testEnvironment } = require("jest-expo/jest-preset");
const addTimeZoneControl = require("./addTimeZoneControl");

module.exports = addTimeZoneControl(require(testEnvironment));
