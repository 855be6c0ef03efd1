// For Metro and for jest. NativeWind's rem is 14 on phones and 16 on the web unless it is told.
exports.NATIVEWIND_OPTIONS = { input: './global.css', inlineRem: 16 };
