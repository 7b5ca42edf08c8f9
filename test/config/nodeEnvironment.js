const { TestEnvironment } = require("jest-environment-node");
const addTimeZoneControl = require("./addTimeZoneControl");

module.exports = addTimeZoneControl(TestEnvironment);
