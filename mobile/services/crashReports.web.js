// Bugsnag's Expo client needs a phone, and the web build is only the demo's.

export function startCrashReports() {}

export function reportCrash() {}
