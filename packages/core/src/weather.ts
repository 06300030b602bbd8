const WINTER_WORDS =
  /\b(?:winter|snow|blizzard|ice|sleet|avalanche|cold|wind chill|lake effect|freezing (?:rain|drizzle|fog))\b/i;

/** Whether a weather alert's event is a winter one for drivers. Freezing spray is for boats, and frost for crops. */
export function isWinterAlert(event: string): boolean {
  return WINTER_WORDS.test(event.replace(/\s+/g, ' '));
}
