import { cameraReport, parseRoad, type Reading, readRows, tidy } from '@roads/core';
import { z } from 'zod';
import type { Site } from '../provider';
import { maybeNumber } from '../shared/fields';
import { imageFile, imageUrl } from '../shared/images';
import { iowaText } from './fields';

const cameraFeature = z.object({
  properties: z.object({
    ImageURL: imageUrl,
    COMMON_ID: iowaText,
    Desc_: iowaText,
    ImageName: iowaText,
    Route: iowaText,
    latitude: maybeNumber,
    longitude: maybeNumber,
    linear_reference: maybeNumber,
  }),
});

/** The towns behind the codes that start a camera's name. Other codes name a program or a district. */
const TOWNS = new Map(
  Object.entries({
    AM: 'Ames',
    CB: 'Council Bluffs',
    CR: 'Cedar Rapids',
    DM: 'Des Moines',
    DQ: 'Dubuque',
    IC: 'Iowa City',
    QC: 'Quad Cities',
    SC: 'Sioux City',
    WL: 'Waterloo',
  }),
);
const LEADING_CODE = /^(?!US\b|IA\b)([A-Z\d]{2,4}) - /;
const UNIT_NUMBER = / ?\((?:[A-Z]+ ?)?[A-Z\d]*\d[A-Z\d ]*\)/g;
/** A weather station's views are named "R42: West View", with no place. */
const STATION_VIEW = /^R\d+: ?/;

function nameOf(siteName: string, viewName: string): string {
  const name = STATION_VIEW.test(viewName)
    ? `${siteName} - ${viewName.replace(STATION_VIEW, '')}`
    : viewName || siteName;
  const town = TOWNS.get(LEADING_CODE.exec(name)?.[1] ?? '');
  const words = name
    .replace(LEADING_CODE, '')
    .replace(UNIT_NUMBER, '')
    .replace(/ ?@ ?/g, ' at ')
    .replace(/\bMM\b/g, 'mile');
  return town && !words.includes(town) ? `${words} (${town})` : words;
}

export function readCameras(features: unknown[], site: Site): Reading {
  return readRows(features, {
    idOf: () => null,
    read(feature) {
      const row = cameraFeature.parse(feature).properties;
      const road = parseRoad(row.Route, site.naming);
      return cameraReport({
        ...road,
        // A site has up to eight views under one id, and two file names can differ only in case.
        id: `${site.id}:${row.COMMON_ID.trim()}-${imageFile(row.ImageURL)}`,
        name: nameOf(tidy(row.Desc_), tidy(row.ImageName)) || road.roadway,
        lat: row.latitude,
        lon: row.longitude,
        mile: row.linear_reference && Math.round(row.linear_reference * 10) / 10,
        imageUrl: row.ImageURL,
      });
    },
  });
}
