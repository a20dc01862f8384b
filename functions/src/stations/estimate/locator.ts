import { calculateDistanceMeters, type Coordinates } from "@evenway/core";
import { around } from "geokdbush";
import KDBush from "kdbush";

const METERS_PER_KM = 1000;

/** Spatial queries. Results are ordered nearest first. */
export interface Locator<Item> {
  findNearest(point: Coordinates, count: number): Item[];
  findWithinRadius(point: Coordinates, radiusMeters: number): Item[];
}

export function calculateDistanceKm(from: Coordinates, to: Coordinates): number {
  return calculateDistanceMeters(from, to) / METERS_PER_KM;
}

export function createLocator<Item extends Coordinates>(items: readonly Item[]): Locator<Item> {
  const tree = new KDBush(items.length);
  for (const { lat, lon } of items) tree.add(lon, lat);
  tree.finish();

  function findAround({ lat, lon }: Coordinates, count: number, radiusKm: number): Item[] {
    return around(tree, lon, lat, count, radiusKm).flatMap((index) => items[index] ?? []);
  }

  return {
    findNearest: (point, count) => findAround(point, count, Infinity),
    findWithinRadius: (point, radiusMeters) =>
      findAround(point, Infinity, radiusMeters / METERS_PER_KM),
  };
}
