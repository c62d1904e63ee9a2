export async function syncReminders() {}
export function forgetAccountReminders() {}
