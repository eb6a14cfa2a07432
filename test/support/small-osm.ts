/** A street and a café in Porto, after `padding` bytes of white space. */
export function smallOsm(padding = 0) {
  return Buffer.from(`<?xml version="1.0" encoding="UTF-8"?>
<osm version="0.6">${`${' '.repeat(99)}\n`.repeat(padding / 100)}
  <node id="1" lat="41.1456" lon="-8.6109"/>
  <node id="2" lat="41.1466" lon="-8.6099"/>
  <node id="3" lat="41.146" lon="-8.6104"><tag k="amenity" v="cafe"/><tag k="name" v="Test café"/></node>
  <way id="1"><nd ref="1"/><nd ref="2"/><tag k="highway" v="residential"/><tag k="name" v="Test street"/></way>
</osm>`);
}
