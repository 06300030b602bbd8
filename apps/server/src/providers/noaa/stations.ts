/** The first three digits of each state's ZIP codes. */
const ZIP_PREFIXES = `
  MA 010-027 RI 028-029 NH 030-038 ME 039-049 VT 050-059 CT 060-069 NJ 070-089 NY 100-149 PA 150-196 DE 197-199
  DC 200-200 VA 201-201 DC 202-205 MD 206-219 VA 220-246 WV 247-268 NC 270-289 SC 290-299 GA 300-319 FL 320-349
  AL 350-369 TN 370-385 MS 386-397 GA 398-399 KY 400-427 OH 430-459 IN 460-479 MI 480-499 IA 500-528 WI 530-549
  MN 550-567 SD 570-577 ND 580-588 MT 590-599 IL 600-629 MO 630-658 KS 660-679 NE 680-693 LA 700-714 AR 716-729
  OK 730-749 TX 750-799 CO 800-816 WY 820-831 ID 832-838 UT 840-847 AZ 850-865 NM 870-884 TX 885-885 NV 889-898
  CA 900-961 HI 967-968 OR 970-979 WA 980-994 AK 995-999`;

const ZIP_RANGES = [...ZIP_PREFIXES.matchAll(/(\w\w) (\d+)-(\d+)/g)].map(([, state = '', from, to]) => ({
  state,
  from: Number(from),
  to: Number(to),
}));
const STATES = new Set(ZIP_RANGES.map(({ state }) => state));

/** Canada's volunteer, provincial and airport stations. Their names can end in "CA", as California's do. */
const CANADIAN_ID = /^(?:CAN-|[A-Z]{3}Q\w$|C[A-Z]{3}$)/;

export interface Station {
  id: string;
  name: string;
  zip: string;
  lat: number;
  lon: number;
}

/** A state's postal code, `foreign`, or null when nothing says: the reports have no state column. */
export function stateOf({ id, name, zip, lat, lon }: Station): string | null {
  const isNorthOfBorder = lat > 49.4 && lon > -130 && lon < 0;
  if (zip === '' && (isNorthOfBorder || CANADIAN_ID.test(id))) return 'foreign';
  if (id.startsWith('CAN-')) return 'foreign';
  const labelled = /^([A-Z]{2})-/.exec(id)?.[1] ?? /, ?([A-Z]{2})$/.exec(name)?.[1] ?? '';
  if (STATES.has(labelled)) return labelled;
  const prefix = Number(zip.padStart(5, '0').slice(0, 3));
  return ZIP_RANGES.find(({ from, to }) => prefix >= from && prefix <= to)?.state ?? null;
}
