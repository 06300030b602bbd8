import { scatter } from '../rhythm';
import { line, samplePicture, shape } from './svg';

export type Weather = 'rain' | 'snow' | 'whiteout';

export interface Scene {
  /** Fixes the landscape. */
  camera: number;
  /** Moves the traffic and the snowflakes. */
  frame: number;
  weather: Weather;
  dark: boolean;
}

const PAINTS = {
  rain: { sky: '#9aa7b1', ridge: '#71838a', ground: '#5d6650', road: '#3f454b', trees: '#263b30' },
  snow: { sky: '#b9c6d3', ridge: '#94a5b6', ground: '#eef2f6', road: '#8d97a1', trees: '#33493f' },
  whiteout: { sky: '#d5dbe1', ridge: '#c3ccd5', ground: '#f3f5f8', road: '#c2c9d0', trees: '#71847f' },
};
const HORIZON = 104;
const { round } = Math;
const times = (count: number, draw: (index: number) => string): string =>
  Array.from({ length: count }, (_, index) => draw(index)).join('');

export function roadPicture({ camera, frame, weather, dark }: Scene): string {
  const paint = PAINTS[weather];
  const fixed = (salt: number): number => scatter(camera + 1, salt);
  const moving = (salt: number): number => scatter((frame % 997) + camera, salt);
  const far = round(90 + fixed(1) * 140);
  const bend = round((fixed(2) - 0.5) * 110);
  /** A line along the road, from the horizon to `side` of the middle at the foot of the picture. */
  const along = (side: number): string =>
    `M${far} ${HORIZON}Q${round(160 + bend + side * 0.35)} 150 ${160 + side} 240`;
  const at = (side: number, t: number): [x: number, y: number] => [
    round((1 - t) ** 2 * far + 2 * t * (1 - t) * (160 + bend + side * 0.35) + t ** 2 * (160 + side)),
    round((1 - t) ** 2 * HORIZON + 2 * t * (1 - t) * 150 + t ** 2 * 240),
  ];

  const ridge = times(9, (peak) => `L${peak * 40} ${round(38 + fixed(10 + peak) * 48)}`);
  const trees = times(14, (tree) => {
    const t = 0.1 + tree * 0.04;
    const side = tree % 2 ? 1 : -1;
    const [x, y] = at(side * (250 + fixed(30 + tree) * 260), t);
    const size = round(4 + t * 22 + fixed(50 + tree) * 4);
    const tier = (rise: number): string =>
      `M${x + side * 14 - size} ${y - rise}l${size} ${-size * 2} ${size} ${size * 2}z`;
    return tier(0) + tier(size);
  });
  const cars = [0, 1, 2].map((car) => {
    const t = 0.2 + car * 0.2 + moving(car) * 0.12;
    const oncoming = moving(car + 5) < 0.5;
    const [x, y] = at(oncoming ? -56 : 56, t);
    const half = round(3 + t * 17);
    const body = `M${x - half} ${y}v${-half * 0.75}l${half / 4} ${-half * 0.75}h${half * 1.5}l${half / 4} ${half * 0.75}V${y}z`;
    const lights = `M${x - round(half * 0.6)} ${y - half / 2}h1M${x + round(half * 0.6)} ${y - half / 2}h-1`;
    return { body, lights: line(lights, oncoming ? '#fff6c9' : '#ff4b3e', round(half / 3) + 1) };
  });
  const fall = times(weather === 'whiteout' ? 46 : 28, (flake) => {
    const start = `M${round(moving(100 + flake) * 320)} ${round(moving(200 + flake) * 240)}`;
    return start + (weather === 'rain' ? 'l-3 10' : 'l-1 1');
  });

  return samplePicture([
    shape('M0 0h320v240H0z', paint.sky),
    shape(`M0 ${HORIZON}${ridge}V${HORIZON}z`, paint.ridge),
    shape(`M0 ${HORIZON}h320V240H0z`, paint.ground),
    shape(`${along(-125)}H285Q${round(160 + bend + 125 * 0.35)} 150 ${far} ${HORIZON}z`, paint.road),
    line(along(-112) + along(112), '#f4f6f8', 1.5),
    line(along(0), '#e8bd4a', 2, '9 8'),
    shape(trees, paint.trees),
    shape(cars.map(({ body }) => body).join(''), '#272d35'),
    dark ? shape('M0 0h320v240H0z', '#0a1430', 0.55) : '',
    ...cars.map(({ lights }) => lights),
    line(fall, weather === 'rain' ? '#c9d4dc' : '#fff', weather === 'rain' ? 0.8 : 2.2),
  ]);
}
