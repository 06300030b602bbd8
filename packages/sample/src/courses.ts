export type Waypoint = [lat: number, lon: number, place?: string];

/** Each road's course, west to east or south to north, from its first milepost. Close, but no survey. */
// prettier-ignore
export const COURSES = {
  'I-80': { firstMile: 119, waypoints: [
    [38.905, -121.072, 'Auburn'], [38.942, -121.048], [38.97, -121.018], [39.001, -120.99, 'Applegate'],
    [39.038, -120.973, 'Weimar'], [39.097, -120.95, 'Colfax'], [39.136, -120.922], [39.158, -120.877],
    [39.178, -120.856, 'Gold Run'], [39.2, -120.808, 'Alta'], [39.213, -120.778, 'Baxter'],
    [39.24, -120.748, 'Drum Forebay'], [39.283, -120.705, 'Blue Canyon'], [39.292, -120.683, 'Nyack'],
    [39.301, -120.668, 'Emigrant Gap'], [39.316, -120.617], [39.324, -120.6, 'Yuba Pass'], [39.327, -120.57],
    [39.31, -120.545, 'Cisco Grove'], [39.31, -120.5, 'Rainbow'], [39.317, -120.438, 'Kingvale'],
    [39.327, -120.39, 'Soda Springs'], [39.341, -120.34, 'Donner Summit'], [39.339, -120.305],
    [39.331, -120.285, 'Donner Lake'], [39.328, -120.24], [39.323, -120.208, 'Truckee'], [39.33, -120.185],
    [39.342, -120.165], [39.364, -120.12], [39.372, -120.085, 'Hirschdale'], [39.366, -120.045],
    [39.395, -120.023, 'Floriston'], [39.421, -120.033], [39.46, -120.003, 'Nevada state line'],
  ] },
  'US-50': { firstMile: 47, waypoints: [
    [38.731, -120.802, 'Placerville'], [38.733, -120.755], [38.742, -120.715], [38.735, -120.675, 'Camino'],
    [38.745, -120.62], [38.757, -120.58, 'Pollock Pines'], [38.761, -120.53, 'Fresh Pond'], [38.76, -120.507],
    [38.77, -120.449, 'Riverton'], [38.775, -120.405, 'White Hall'], [38.765, -120.35],
    [38.775, -120.297, 'Kyburz'], [38.785, -120.215], [38.797, -120.145, 'Strawberry'],
    [38.811, -120.124, 'Twin Bridges'], [38.803, -120.112], [38.813, -120.075, 'Sierra-at-Tahoe'],
    [38.813, -120.03, 'Echo Summit'], [38.84, -120.038], [38.85, -120.023, 'Meyers'], [38.885, -119.999],
    [38.913, -120.004, 'South Lake Tahoe'], [38.944, -119.976], [38.959, -119.942, 'Stateline'],
  ] },
  'SR-20': { firstMile: 12, waypoints: [
    [39.216, -121.06, 'Grass Valley'], [39.266, -121.015, 'Nevada City'], [39.285, -120.95], [39.31, -120.88],
    [39.317, -120.813, 'Washington Road'], [39.318, -120.75], [39.307, -120.675, 'Bear Valley'],
    [39.322, -120.64], [39.324, -120.6, 'Yuba Pass'],
  ] },
  'SR-88': { firstMile: 14, waypoints: [
    [38.349, -120.774, 'Jackson'], [38.385, -120.715], [38.413, -120.659, 'Pine Grove'],
    [38.432, -120.572, 'Pioneer'], [38.455, -120.53], [38.526, -120.432, 'Cooks Station'], [38.545, -120.378],
    [38.545, -120.3], [38.58, -120.255, 'Peddler Hill'], [38.625, -120.21], [38.639, -120.147],
    [38.67, -120.121, 'Silver Lake'], [38.705, -120.104, 'Carson Spur'], [38.703, -120.072, 'Kirkwood'],
    [38.708, -120.043], [38.694, -119.989, 'Carson Pass'], [38.705, -119.965], [38.75, -119.938],
    [38.777, -119.919, 'Picketts Junction'], [38.765, -119.85], [38.777, -119.822, 'Woodfords'],
  ] },
  'SR-89': { firstMile: 21, waypoints: [
    [38.777, -119.919, 'Picketts Junction'], [38.787, -119.946, 'Luther Pass'], [38.795, -120.005],
    [38.82, -120.015], [38.85, -120.023, 'Meyers'], [38.885, -119.999], [38.913, -120.004, 'South Lake Tahoe'],
    [38.934, -120.04, 'Camp Richardson'], [38.938, -120.075], [38.952, -120.111, 'Emerald Bay'],
    [38.978, -120.103, 'Bliss State Park'], [39.036, -120.124, 'Meeks Bay'], [39.067, -120.128],
    [39.087, -120.161, 'Homewood'], [39.143, -120.154], [39.168, -120.145, 'Tahoe City'], [39.163, -120.18],
    [39.185, -120.196, 'Alpine Meadows'], [39.206, -120.2, 'Olympic Valley'], [39.26, -120.208],
    [39.323, -120.208, 'Truckee'], [39.342, -120.165], [39.4, -120.19, 'Hobart Mills'], [39.45, -120.21],
    [39.505, -120.283, 'Little Truckee Summit'], [39.55, -120.325], [39.589, -120.367, 'Sierraville'],
  ] },
  'SR-267': { firstMile: 0, waypoints: [
    [39.238, -120.031, 'Kings Beach'], [39.25, -120.05], [39.26, -120.072, 'Brockway Summit'],
    [39.287, -120.104, 'Northstar'], [39.318, -120.15], [39.342, -120.165, 'Truckee'],
  ] },
} satisfies Record<string, { firstMile: number; waypoints: Waypoint[] }>;

export type RoadKey = keyof typeof COURSES;
