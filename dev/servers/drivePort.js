module.exports = { DRIVE_PORT: 8195 };
