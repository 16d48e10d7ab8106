/** The browser settings that stand in for a phone. */
exports.PHONE = { viewport: { width: 390, height: 844 }, hasTouch: true, locale: 'en-GB', timezoneId: 'UTC' };
