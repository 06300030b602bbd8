/** One end of a stretch, as in "Exit 180: East Vail (2 miles east of Vail)". */
interface End {
  landmark: string;
  town: string | null;
}

export interface Place {
  location: string;
  /** The cross streets or exits, where `location` leaves them out. */
  landmarks: string;
}

/** Close enough for a town to stand for a place. */
const NEAR_MILES = 3;
/** Up to this long, a stretch is near one town. Beyond it, the town belongs to one end and we aren't told which. */
const SHORT_MILES = 10;

const DISTANCE = /^(\d+)(?: to (\d+))? miles? (\w+) of (?:the )?(.+?)(?: area)?$/i;

function endOf(text: string): End {
  const [, landmark = text, town = null] = /^(.+) \(([^()]+)\)$/.exec(text) ?? [];
  return { landmark, town: town?.replace(/^near /i, '') ?? null };
}

/** "Exit 240: CO 103; Idaho Springs" is Idaho Springs. */
function shortName({ landmark }: End): string {
  return (landmark.split(/[:;] /).at(-1) ?? landmark).replace(/^the end of/i, 'the end of');
}

const isPass = (end: End): boolean => / Pass(?: Summit)?$/.test(shortName(end));

/** "Limon" for a mile west of it, but "12 miles west of Hugo", and "west of Walsenburg" for a wide range. */
function townWords(town: string): { words: string; isTown: boolean } {
  const [, from, to = from, side, name = town] = DISTANCE.exec(town) ?? [];
  if (from === undefined || Number(to) <= NEAR_MILES) return { words: name, isTown: true };
  const miles = Number(to) - Number(from) <= NEAR_MILES ? `${Number(from) > 1 ? from : to} miles ` : '';
  return { words: `${miles}${side} of ${name}`, isTown: false };
}

function around(town: string): string {
  const { words, isTown } = townWords(town);
  return isTown ? `near ${words}` : words;
}

function endName(end: End): string {
  return end.town && !isPass(end) ? townWords(end.town).words : shortName(end);
}

/** "Between 8 miles south of Fairplay and Alma" doesn't read, so a distance takes "from" and "to". */
function between(start: string, end: string): string {
  const hasDistance = [start, end].some((name) => /(?:north|south|east|west) of /.test(name));
  return hasDistance ? `from ${start} to ${end}` : `between ${start} and ${end}`;
}

function stretchWords(from: End, to: End, miles: number): string {
  const [start, end] = [endName(from), endName(to)];
  if (from.town && to.town) return start === end ? around(to.town) : between(start, end);
  // An exit that is named for a pass leads to it, and is not on it.
  const pass = [from, to].find((one) => isPass(one) && !/^exit /i.test(one.landmark));
  if (pass && miles <= SHORT_MILES) return shortName(pass);
  if (!to.town || from.town) return start === end ? `near ${start}` : between(start, end);
  if (miles <= SHORT_MILES || from.landmark === to.landmark || DISTANCE.exec(to.town)?.[2])
    return around(to.town);
  return `between ${start} and ${shortName(to)} (${townWords(to.town).words})`;
}

/** COtrip's opening words, without their mile points, as a few words that a traveller would use. */
export function placeOf(opening: string, miles: number): Place {
  const [, from, to] =
    /^between (.+?\)) and (.+)$/i.exec(opening) ?? /^between (.+?) and (.+)$/i.exec(opening) ?? [];
  if (from === undefined || to === undefined) {
    const spot = endOf(opening.replace(/^at /i, ''));
    return spot.town
      ? { location: around(spot.town), landmarks: `At ${spot.landmark}` }
      : {
          location: spot.landmark.replace(/; .*/, '').replace(/^E(?=xit \S+ ramp|ntrance ramp)/, 'the e'),
          landmarks: '',
        };
  }
  const ends = [endOf(from), endOf(to)] as const;
  const location = stretchWords(...ends, miles);
  const [start, end] = ends.map(({ landmark }) => landmark);
  const isTold = start === end || ends.every((one) => location.includes(shortName(one)));
  return { location, landmarks: isTold ? '' : `From ${start} to ${end}` };
}
