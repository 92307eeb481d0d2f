import { runCli } from '@election-tracker/server/cli/program';
import { buildWeb, builtWeb } from '../scripts/build-web.ts';
import { SAVED_FOLDER } from './folder.ts';
import { importSaved } from './import-saved.ts';
import { replay } from './replay/replay.ts';

await runCli({
  prepareWeb: buildWeb,
  builtWeb,
  saved: { folder: SAVED_FOLDER, importAll: importSaved, replay },
});
