function noop() {}

export const haptics = { select: noop, tap: noop, success: noop, error: noop };
