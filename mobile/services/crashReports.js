import { ApiError } from './api';

const WITHHELD = 'The message is withheld, since it may quote a member.';

let client = null;

/** A report keeps the kind of error and where in the code it happened, and no free text. */
function withholdMembersData(event) {
  for (const error of event.errors) {
    const message = error.errorMessage;
    // A stack starts with the message, and a line such as "at the cafe 3:30" parses as a frame.
    error.stacktrace = error.stacktrace.filter(({ file }) => file && !message.includes(file));
    error.errorMessage = WITHHELD;
  }
  if (event.originalError instanceof ApiError) {
    event.errors[0].errorMessage = event.originalError.code;
  }
  // Whatever is thrown that is not an Error is attached whole.
  for (const section of Object.keys(event.toJSON().metaData)) event.clearMetadata(section);
}

/** Does nothing without a key: Bugsnag is not even loaded. */
export function startCrashReports() {
  const apiKey = process.env.EXPO_PUBLIC_BUGSNAG_API_KEY;
  const endpoint = process.env.EXPO_PUBLIC_BUGSNAG_ENDPOINT;
  if (!apiKey || client) return;

  // Left alone, Bugsnag's network check would call a Google address every minute.
  require('@react-native-community/netinfo').configure({ reachabilityShouldRun: () => false });
  client = require('@bugsnag/expo').start({
    apiKey,
    ...(endpoint && { endpoints: { notify: endpoint, sessions: endpoint } }),
    autoTrackSessions: false,
    // Breadcrumbs hold whole addresses, signed links among them, and whatever was logged.
    enabledBreadcrumbTypes: [],
    maxBreadcrumbs: 0,
    logger: null,
    onError: withholdMembersData,
  });
}

/** For an error that the app caught. Those that nothing catches are reported by themselves. */
export function reportCrash(error) {
  client?.notify(error, (event) => {
    event.severity = 'error';
  });
}
