// Import this first in a script that runs under tsx. It loads `.sql` imports as text, which
// babel-plugin-inline-import does in the app and in Jest.
import { readFileSync } from 'node:fs';

require.extensions['.sql'] = (module, fileName) => {
  module.exports = readFileSync(fileName, 'utf8');
};
