declare module 'osm-pbf-parser-node' {
  import { Transform } from 'node:stream';

  export class OSMTransform extends Transform {
    constructor(options: { withTags: boolean; withInfo: boolean });
  }
}
