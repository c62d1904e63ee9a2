/** Why a published layout needs a curator, most urgent first. */
export const ATTENTION_REASONS = ['reported', 'idle', 'noPicture'];

// The game drops a link after 90 days unopened, so this leaves curators 15 days.
export const IDLE_DAYS = 75;
