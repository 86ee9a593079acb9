import { WordIndex, distanceM, foldWords, type LatLng, type Place } from '@truck-nav/core';
import { setImmediate } from 'node:timers/promises';
import type { NamedPlace, Places } from '../../db/Places';
import { locate } from '../../geo/locate';
import { spellOut } from './abbreviations';
import { parseAddress, parseCoordinates } from './parseQuery';
import { Suburbs } from './Suburbs';

const RESULTS = 8;
const STREETS_TRIED_FOR_NUMBER = 150;
const ROWS_PER_TURN = 2000;
// One step of penalty outweighs any distance in Australia.
const PENALTY_M = 5_000_000;

interface Entry extends NamedPlace {
  /** The stored rows that make up this street in this suburb. */
  rowIds: number[];
  nameWords: string[];
}

const wordsOf = (text?: string | null): string[] => foldWords(text ?? '').map(spellOut);

function toPlace({ name, suburb, postcode, kind, lat, lng }: NamedPlace): Place {
  const region = [kind === 'locality' ? name : suburb, locate({ lat, lng })?.state, postcode]
    .filter(Boolean)
    .join(' ');
  return {
    label: kind === 'locality' ? region : [name, region].filter(Boolean).join(', '),
    lat,
    lng,
    kind,
  };
}

export class Geocoder {
  private readonly entries: Entry[] = [];
  private readonly index = new WordIndex();

  private constructor(private readonly places: Places) {}

  /** Builds the word index a little at a time, so that a running server keeps answering. */
  static async open(places: Places, localities: NamedPlace[]): Promise<Geocoder> {
    const geocoder = new Geocoder(places);
    const suburbs = new Suburbs([...localities, ...places.localities()]);
    for (const locality of suburbs.all) geocoder.add(locality, []);
    const streets = new Map<string, Entry>();
    for (const { id, ...row } of places.streetsAndPlaces()) {
      const nearest = suburbs.nearest(row);
      const suburb = row.suburb ?? nearest?.name;
      const postcode = row.postcode ?? (suburb === nearest?.name ? nearest?.postcode : undefined);
      const key = `${row.kind}|${row.name}|${suburb}|${Math.round(row.lat)},${Math.round(row.lng)}`;
      if (!streets.get(key)?.rowIds.push(id))
        streets.set(key, geocoder.add({ ...row, suburb, postcode }, [id]));
      if (id % ROWS_PER_TURN === 0) await setImmediate();
    }
    geocoder.index.prepare();
    return geocoder;
  }

  search(text: string, near?: LatLng): Place[] {
    const point = parseCoordinates(text);
    if (point) return [{ label: `${point.lat}, ${point.lng}`, ...point, kind: 'coordinates' }];

    const { houseNumber, words } = parseAddress(text);
    const ranked = this.rank(words, near, houseNumber ? STREETS_TRIED_FOR_NUMBER : RESULTS);
    const addresses = houseNumber ? this.addressesOn(ranked, houseNumber) : [];
    // "7 Eleven" is a name, not a house number.
    const named = houseNumber
      ? this.rank(foldWords(text), near, 2).filter(
          ({ entry }) => entry.nameWords[0] === houseNumber,
        )
      : [];
    const found = [
      ...addresses,
      ...[...named, ...ranked].slice(0, RESULTS).map(({ entry }) => toPlace(entry)),
    ];
    return [...new Map(found.map(place => [place.label, place])).values()].slice(0, RESULTS);
  }

  private add(place: NamedPlace, rowIds: number[]): Entry {
    const entry = { ...place, rowIds, nameWords: wordsOf(place.name) };
    this.entries.push(entry);
    this.index.add([...entry.nameWords, ...wordsOf(place.suburb), ...wordsOf(place.postcode)]);
    return entry;
  }

  private rank(words: string[], near: LatLng | undefined, count: number) {
    let hits = this.index.search(words, spellOut);
    // The map may lack the postcode, or put the street in the next suburb.
    for (let kept = words.length - 1; hits.items.length === 0 && kept >= 2; kept--) {
      hits = this.index.search(words.slice(0, kept), spellOut);
    }
    let best: { entry: Entry; penalty: number; cost: number }[] = [];
    let worstCost = Infinity;
    const trim = () => (best = best.sort((a, b) => a.cost - b.cost).slice(0, count));
    for (const item of hits.items) {
      const penalty = hits.penalties[item];
      if (penalty * PENALTY_M > worstCost) continue;
      const entry = this.entries[item];
      // What was typed in full comes before what only holds it, and that before a match on the suburb alone.
      const matchedWords = entry.nameWords.filter(word => hits.matched.has(word)).length;
      const fit =
        matchedWords === entry.nameWords.length
          ? 0
          : matchedWords > 0
            ? 1
            : entry.kind === 'locality'
              ? 0
              : 3;
      const cost =
        (penalty + fit) * PENALTY_M + (near ? distanceM(near, entry) : entry.name.length);
      if (cost < worstCost && best.push({ entry, penalty, cost }) > count * 2)
        worstCost = trim()[count - 1].cost;
    }
    return trim();
  }

  private addressesOn(streets: { entry: Entry; penalty: number }[], houseNumber: string): Place[] {
    const found: Place[] = [];
    for (const { entry, penalty } of streets) {
      // A house on a misspelt street must not push aside the street that was typed right.
      if (found.length === RESULTS || penalty > streets[0].penalty + 1) break;
      if (entry.kind !== 'street') continue;
      const houses = entry.rowIds.flatMap(id =>
        this.places.numbered(id, parseInt(houseNumber, 10)),
      );
      const house = houses.find(({ number }) => number.toLowerCase() === houseNumber) ?? houses[0];
      if (house)
        found.push({
          ...toPlace({ ...entry, ...house, name: `${house.number} ${entry.name}` }),
          kind: 'address',
        });
    }
    return found;
  }
}
