const { existsSync, readFileSync } = require('node:fs');
const { join } = require('node:path');
const { releaseFault } = require('@election-tracker/core/map/release');
const { withDangerousMod } = require('expo/config-plugins');

const FILE = 'assets/federal-map.json';

function check(mod) {
  const path = join(mod.modRequest.projectRoot, FILE);
  const fault = releaseFault(existsSync(path) ? readFileSync(path, 'utf8') : undefined);
  if (fault)
    throw new Error(`${FILE} ${fault}. Write it from a live store: election-tracker map bundle app/${FILE}`);
  return mod;
}

/** Stops a build for the stores that lacks the authority's own federal map. */
module.exports = (config) => withDangerousMod(withDangerousMod(config, ['ios', check]), ['android', check]);
