import { writeFileSync } from 'node:fs';

import { compileGrammar, PARSER_FILE } from './lib/grammar';

writeFileSync(PARSER_FILE, compileGrammar());
