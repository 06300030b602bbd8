import { LIFTED, R1, R2, REOPENED, SHUT, type Story } from './story';

/** Quick stories of six beats, which start one after another and lead the list while they run. */
// prettier-ignore
export const BREAKING: Story[] = [
  {
    name: 'big rig', type: 'collision', direction: 'EB', ending: REOPENED,
    sites: [['I-80', 'Kingvale'], ['I-80', 'Cisco Grove'], ['I-80', 'Soda Springs']],
    beats: [
      { description: 'A big rig has jackknifed on the grade. Officers are on the way.', lanesAffected: 'Right lane blocked' },
      { description: 'Two cars slid into a jackknifed big rig. Traffic is passing on the shoulder.', lanesAffected: 'Both lanes blocked' },
      { ...SHUT, description: 'Closed for a jackknifed big rig and several spinouts. Traffic is being turned around.', lasts: 30 },
      { description: 'Closed for a jackknifed big rig. The heavy tow truck is held up by snow.', lasts: 60 },
      { description: 'The big rig is on the hook. Plows will make a pass before traffic is released.', lasts: 30 },
      { isFullClosure: false, type: 'collision', description: 'Officers are leading traffic past the scene at 25 mph.', lanesAffected: 'Right lane blocked' },
    ],
  },
  {
    name: 'echo chains', type: 'chain_control', direction: 'both', ending: LIFTED,
    sites: [['US-50', 'Twin Bridges', 'Meyers'], ['US-50', 'Strawberry', 'Meyers']],
    beats: [
      { chainRule: R1, description: 'Snow is starting to stick over Echo Summit. The speed limit is 30 mph.' },
      { description: 'Checkpoints are open on both sides of Echo Summit. The speed limit is 30 mph.' },
      { chainRule: R2, description: 'Heavy snow over Echo Summit. The speed limit is 25 mph.' },
      { description: 'Heavy snow over Echo Summit. The wait at the checkpoints is about 20 minutes.' },
      { chainRule: R1, description: 'The snow has eased and plows are catching up. The speed limit is 30 mph.' },
      { description: 'Pavement is showing in the wheel tracks. Crews are checking the summit.' },
    ],
  },
  {
    name: 'fallen tree', type: 'hazard', direction: 'both',
    sites: [['SR-20', 'Washington Road'], ['SR-20', 'Bear Valley']],
    beats: [
      { description: 'A driver reports a tree across the road.' },
      { description: 'A pine has come down under the weight of snow.', lanesAffected: 'Eastbound lane blocked' },
      { description: 'The fallen pine brought down a power line. Stay in your vehicle.', lasts: 45 },
      { description: 'The power is off and a saw crew is at work.', lanesAffected: 'One-way traffic control' },
      { description: 'The trunk has been cut up. A loader is pushing it off the road.', lasts: 15 },
      { description: 'Crews are sweeping up branches.', lanesAffected: 'Shoulder blocked' },
    ],
  },
  {
    name: 'whiteout', type: 'weather_advisory', direction: 'WB', ending: REOPENED,
    sites: [['I-80', 'Truckee', 'Donner Summit'], ['I-80', 'Donner Lake', 'Kingvale']],
    beats: [
      { description: 'Blowing snow has cut visibility to 500 feet over Donner Summit.' },
      { description: 'Visibility is under 200 feet over Donner Summit. Trucks are being held.' },
      { ...SHUT, description: 'Closed for whiteout conditions over Donner Summit.', lasts: 45 },
      { description: 'Closed for whiteout conditions. Plow drivers cannot see the snow poles.', lasts: 90 },
      { description: 'The wind is dropping. Crews are digging out stranded cars.', lasts: 45 },
      { description: 'Plows are making a last pass. Cars will be released first, then trucks.', lasts: 15 },
    ],
  },
  {
    name: 'ski traffic', type: 'heavy_traffic', direction: 'SB',
    sites: [['SR-89', 'Truckee', 'Olympic Valley'], ['SR-267', 'Truckee', 'Northstar']],
    beats: [
      { description: 'Resort traffic is building. Expect a delay of 10 minutes.' },
      { description: 'Resort traffic is stop and go. Expect a delay of 25 minutes.' },
      { description: 'A bus is putting on chains in the lane. Expect a delay of 45 minutes.', lanesAffected: 'Lane partly blocked' },
      { description: 'The bus has moved on. Expect a delay of 35 minutes.', lanesAffected: null },
      { description: 'Resort traffic is moving again. Expect a delay of 20 minutes.' },
      { description: 'The backup is clearing. Expect a delay of 5 minutes.' },
    ],
  },
  {
    name: 'spinouts', type: 'collision', direction: 'WB', ending: REOPENED,
    sites: [['US-50', 'Echo Summit'], ['US-50', 'Twin Bridges'], ['US-50', 'Sierra-at-Tahoe']],
    beats: [
      { description: 'A pickup has spun into the snowbank. No injuries are reported.', lanesAffected: 'Lane partly blocked' },
      { description: 'Four vehicles have collided on ice.', lanesAffected: 'Westbound lane blocked' },
      { ...SHUT, description: 'Traffic is being held while tow trucks reach a four-vehicle crash.', lasts: 20 },
      { description: 'One of the tow trucks is stuck. Traffic is still being held.', lasts: 50 },
      { description: 'Three of the four vehicles have been towed.' },
      { description: 'The crash is cleared. A sander is treating the grade before traffic is released.', lasts: 20 },
    ],
  },
  {
    name: 'nyack chains', type: 'chain_control', direction: 'EB', ending: LIFTED,
    sites: [['I-80', 'Baxter', 'Yuba Pass'], ['I-80', 'Drum Forebay', 'Yuba Pass']],
    beats: [
      { chainRule: R1, description: 'The snow level has dropped to 4,000 feet. The speed limit is 30 mph.' },
      { chainRule: R2, description: 'Snow is falling at 2 inches an hour. The speed limit is 30 mph.' },
      { description: 'Traffic is being metered through the checkpoint. The wait is about 30 minutes.' },
      { description: 'A second checkpoint lane has opened. The wait is about 10 minutes.' },
      { chainRule: R1, description: 'The snow is turning to slush. The speed limit is 30 mph.' },
      { description: 'Plows have cleared both lanes. The checkpoint is about to move uphill.' },
    ],
  },
  {
    name: 'snow slide', type: 'hazard', direction: 'both', ending: REOPENED,
    sites: [['SR-88', 'Carson Spur'], ['SR-88', 'Carson Pass']],
    beats: [
      { description: 'A small snow slide has reached the road.', lanesAffected: 'Eastbound lane blocked' },
      { ...SHUT, description: 'Closed after a second slide covered both lanes. No vehicles were caught.', lasts: 60 },
      { description: 'Closed while crews bring down the rest of the slope.', lasts: 120 },
      { description: 'Blasting is done. A snowblower is cutting through 6 feet of debris.' },
      { description: 'A second snowblower has arrived from Caples Lake.', lasts: 45 },
      { isFullClosure: false, type: 'hazard', description: 'A pilot car is leading traffic through the slide.', lanesAffected: 'One-way traffic control' },
    ],
  },
  {
    name: 'gusts', type: 'wind_advisory', direction: 'both',
    sites: [['I-80', 'Hirschdale', 'Floriston'], ['SR-267', 'Brockway Summit', 'Northstar']],
    beats: [
      { description: 'Crosswinds are gusting to 45 mph.' },
      { description: 'Gusts have reached 60 mph. Campers and trailers are not advised.' },
      { description: 'Gusts have reached 75 mph. Vehicles over 9 feet tall are prohibited.', lasts: 60 },
      { description: 'An empty trailer has blown onto the shoulder. Vehicles over 9 feet tall are prohibited.', lasts: 90 },
      { description: 'Gusts are down to 50 mph. Campers and trailers are not advised.', lasts: 30 },
      { description: 'The wind is easing, with gusts to 35 mph.' },
    ],
  },
  {
    name: 'rollover', type: 'collision', direction: 'EB',
    ending: { endReason: 'cleared', description: 'The crash has been cleared.' },
    sites: [['US-50', 'Fresh Pond'], ['US-50', 'Camino']],
    beats: [
      { description: 'An SUV has rolled over in slush. Fire crews are on the way.', lanesAffected: 'Right lane blocked' },
      { description: 'Fire crews are at an overturned SUV. Traffic is passing in the median.', lanesAffected: 'Both lanes blocked', lasts: 30 },
      { description: 'The SUV is leaking fuel. Traffic is backed up for 2 miles.', lasts: 60 },
      { description: 'The spill is contained and a tow truck has arrived.', lanesAffected: 'Right lane blocked' },
      { description: 'The SUV is back on its wheels. Traffic is backed up for 1 mile.', lasts: 15 },
      { description: 'The SUV has been moved off the road.', lanesAffected: 'Shoulder blocked' },
    ],
  },
];
