function stayStill() {}

export const haptics = { select: stayStill, tap: stayStill, success: stayStill, error: stayStill };
