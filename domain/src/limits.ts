export const LIMITS = {
  playlists: 50,
  playlistItems: 200,
  playlistName: 60,
  reminders: 10,
  reminderLabel: 40,
  shoppingEntries: 500,
  ingredientQty: 60,
  ingredientItem: 200,
  affirmationText: 200,
  workoutMinSec: 900,
  workoutMaxSec: 1800,
  sessionSec: 12 * 3600,
  sessionsPerPage: 50,
  codeMinutes: 10,
  codeTries: 5,
  /** How long a signed address outlasts its item's duration. */
  signedExtraSec: 15 * 60,
} as const;
