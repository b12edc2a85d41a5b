module.exports = { PRINTER_PORT: 8197 };
