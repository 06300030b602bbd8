import { LIFTED, R1, R2, REOPENED, SHUT, type Story } from './story';

/** The storm's backdrop: one slow story of each type, whose next run begins as the last ends. */
// prettier-ignore
export const LASTING: Story[] = [
  {
    name: 'emerald bay', type: 'closure', direction: 'both', ending: REOPENED,
    sites: [['SR-89', 'Emerald Bay', 'Bliss State Park'], ['SR-89', 'Little Truckee Summit', 'Sierraville']],
    beats: [
      { ...SHUT, description: 'Closed for avalanche danger. There is no detour nearby.', lasts: 150 },
      { description: 'Closed for avalanche danger. Crews found more snow on the slopes than expected.', lasts: 240 },
      { description: 'The slopes have been checked. Snowblowers are working in from both gates.', lasts: 210 },
    ],
  },
  {
    name: 'donner chains', type: 'chain_control', direction: 'both', ending: LIFTED,
    sites: [['I-80', 'Yuba Pass', 'Truckee'], ['I-80', 'Cisco Grove', 'Donner Lake']],
    beats: [
      { chainRule: R1, description: 'Snow over Donner Summit. The speed limit is 30 mph.' },
      { chainRule: R2, description: 'Heavy snow over Donner Summit. Trucks need chains on all drive axles.' },
      { description: 'Heavy snow over Donner Summit. Chain installers are working at both checkpoints.' },
      { chainRule: R1, description: 'Lighter snow over Donner Summit. The speed limit is 30 mph.' },
    ],
  },
  {
    name: 'truck screening', type: 'advisory', direction: 'EB',
    sites: [['I-80', 'Applegate'], ['US-50', 'Pollock Pines']],
    beats: [
      { description: 'All trucks are being screened. Drivers must carry a full set of chains.' },
      { description: 'Trucks without a full set of chains are being turned back. Permit loads are prohibited.' },
      { description: 'Trucks are being screened and released in groups of ten.' },
    ],
  },
  {
    name: 'rockfall', type: 'hazard', direction: 'WB',
    sites: [['US-50', 'White Hall'], ['US-50', 'Riverton']],
    beats: [
      { description: 'Rocks and mud have slid onto the road.', lanesAffected: 'Westbound lane blocked' },
      { description: 'A loader is clearing a rock slide.', lanesAffected: 'One-way traffic control', lasts: 210 },
      { description: 'A spotter is watching the slope for more rockfall.', lanesAffected: 'Shoulder blocked' },
    ],
  },
  {
    name: 'heavy snow', type: 'weather_advisory', direction: 'both',
    sites: [['SR-88', 'Peddler Hill', 'Kirkwood'], ['SR-88', 'Silver Lake', 'Carson Pass']],
    beats: [
      { description: 'Heavy snow. Carry chains, food, water and blankets.' },
      { description: 'Snow is falling at 3 inches an hour. The road may close at short notice.' },
      { description: 'Snow showers and drifting. Watch for snowblowers in the lane.' },
    ],
  },
  {
    name: 'high wind', type: 'wind_advisory', direction: 'both',
    sites: [['I-80', 'Floriston', 'Nevada state line'], ['SR-88', 'Picketts Junction', 'Woodfords']],
    beats: [
      { description: 'Gusts to 50 mph in the canyon. Campers and trailers are not advised.' },
      { description: 'Gusts to 65 mph in the canyon. High-profile vehicles are not advised.' },
      { description: 'Gusts to 45 mph in the canyon.' },
    ],
  },
  {
    name: 'backup', type: 'heavy_traffic', direction: 'WB',
    sites: [['US-50', 'South Lake Tahoe', 'Meyers'], ['US-50', 'Stateline', 'Meyers']],
    beats: [
      { description: 'Traffic leaving the Tahoe Basin is slow. Expect a delay of 30 minutes.' },
      { description: 'Traffic leaving the Tahoe Basin is barely moving. Expect a delay of 90 minutes.' },
      { description: 'Traffic leaving the Tahoe Basin is slow. Expect a delay of 45 minutes.' },
    ],
  },
  {
    name: 'ditched truck', type: 'collision', direction: 'WB',
    ending: { endReason: 'cleared', description: 'The truck has been towed.' },
    sites: [['I-80', 'Gold Run'], ['I-80', 'Alta']],
    beats: [
      { description: 'A box truck has slid into the ditch.', lanesAffected: 'Shoulder blocked' },
      { description: 'A box truck in the ditch is being unloaded before it can be towed.', lasts: 210 },
      { description: 'A tow crew is winching a box truck out of the ditch.', lanesAffected: 'Right lane blocked' },
    ],
  },
  {
    name: 'potholes', type: 'construction', direction: 'EB',
    sites: [['I-80', 'Weimar', 'Colfax'], ['SR-88', 'Pine Grove', 'Pioneer']],
    beats: [
      { description: 'Emergency repair of potholes opened by the storm.', lanesAffected: 'Right lane closed', lasts: 180 },
      { description: 'Emergency pothole repair is taking longer in the rain.', lasts: 240 },
      { description: 'Crews are patching the last potholes.', lasts: 210 },
    ],
  },
  {
    name: 'dark signals', type: 'other', direction: 'both',
    sites: [['SR-89', 'Tahoe City'], ['SR-267', 'Kings Beach']],
    beats: [
      { description: 'Traffic signals are dark in a power outage. Treat each as a four-way stop.' },
      { description: 'Traffic signals are flashing red on backup power.' },
      { description: 'Power is back. A technician is resetting the traffic signals.' },
    ],
  },
];
